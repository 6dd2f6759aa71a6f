import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useShowNotice } from '../../../components/Snackbar';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { discoverStrings } from '../../../i18n/discover';
import type { AppThunk } from '../../../store/createStore';
import {
  moveToShelf,
  removeFromLibrary,
  selectReadingState,
  updateReadingState,
} from '../../../store/librarySlice';

const SHELF_ICONS = { daily: 'calendar', setAside: 'archive' } as const;
const SHELVES = ['daily', 'setAside'] as const;

/** Each button puts the work on its shelf, or takes it off again. */
export function ShelfActions({ workId }: { workId: string }) {
  const dispatch = useAppDispatch();
  const strings = useStrings(discoverStrings).shelves;
  const { undo } = useStrings(commonStrings);
  const showNotice = useShowNotice();
  const readingState = useAppSelector(state => selectReadingState(state, workId));

  async function applyChange(change: AppThunk<Promise<boolean>>, message: string) {
    const revert = readingState
      ? updateReadingState(workId, readingState)
      : removeFromLibrary(workId);
    if (await dispatch(change)) {
      showNotice({ message, action: { label: undo, onPress: () => dispatch(revert) } });
    }
  }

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
