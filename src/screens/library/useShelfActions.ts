import type { IconName } from '../../components/iconPaths';
import type { RowAction } from '../../components/SwipeRow';
import { useShelfChange } from '../../hooks/useShelfChange';
import { useStrings } from '../../hooks/useStrings';
import { libraryStrings } from '../../i18n/library';
import type { Shelf } from '../../lib/reading/types';
import { moveToShelf, removeFromLibrary } from '../../store/librarySlice';

interface ShelfMove {
  labelKey: keyof (typeof libraryStrings)['en']['actions'];
  icon: IconName;
  shelf: Shelf;
}

const SET_ASIDE: ShelfMove = { labelKey: 'setAside', icon: 'archive', shelf: 'setAside' };
const READ_DAILY: ShelfMove = { labelKey: 'daily', icon: 'calendar', shelf: 'daily' };

/** The first move of each shelf is also its swipe action. */
const MOVES_BY_SHELF: Record<Shelf, ShelfMove[]> = {
  reading: [SET_ASIDE, READ_DAILY],
  daily: [SET_ASIDE, { labelKey: 'stopDaily', icon: 'book', shelf: 'reading' }],
  setAside: [{ labelKey: 'reading', icon: 'book', shelf: 'reading' }, READ_DAILY],
  finished: [{ labelKey: 'readAgain', icon: 'undo', shelf: 'reading' }],
};

/** A work's shelf moves and its removal, each with undo. A work that is on no shelf has none. */
export function useShelfActions(workId: string, currentShelf: Shelf | undefined): RowAction[] {
  const strings = useStrings(libraryStrings);
  const applyChange = useShelfChange(workId);
  if (currentShelf === undefined) {
    return [];
  }
  return [
    ...MOVES_BY_SHELF[currentShelf].map(({ labelKey, icon, shelf }) => ({
      label: strings.actions[labelKey],
      icon,
      onPress: () =>
        applyChange(moveToShelf(workId, shelf), strings.formatMoved(strings.segments[shelf])),
    })),
    {
      label: strings.actions.remove,
      icon: 'closeCircle',
      onPress: () => applyChange(removeFromLibrary(workId), strings.removed),
    },
  ];
}
