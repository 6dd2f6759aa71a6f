import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useShelfChange } from '../../../hooks/useShelfChange';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import { moveToShelf, removeFromLibrary, selectReadingState } from '../../../store/librarySlice';

const SHELF_ICONS = { daily: 'calendar', setAside: 'archive' } as const;
const SHELVES = ['daily', 'setAside'] as const;

/** Each button puts the work on its shelf, or takes it off again. */
export function ShelfActions({ workId }: { workId: string }) {
  const strings = useStrings(discoverStrings).shelves;
  const applyChange = useShelfChange(workId);
  const readingState = useAppSelector(state => selectReadingState(state, workId));

  function toggleShelf(shelf: (typeof SHELVES)[number]) {
    if (readingState?.shelf !== shelf) {
      return applyChange(moveToShelf(workId, shelf), strings[shelf].notice);
    }
    return readingState.position > 0
      ? applyChange(moveToShelf(workId, 'reading'), strings.movedToReading)
      : applyChange(removeFromLibrary(workId), strings.removed);
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {SHELVES.map(shelf => {
        const isOnShelf = readingState?.shelf === shelf;
        return (
          <ActionButton
            key={shelf}
            variant="secondary"
            isCompact
            icon={isOnShelf ? 'check' : SHELF_ICONS[shelf]}
            label={isOnShelf ? strings[shelf].added : strings[shelf].add}
            onPress={() => toggleShelf(shelf)}
            className="min-w-[47%] grow"
          />
        );
      })}
    </View>
  );
}
