import type { IconName } from '../../components/iconPaths';
import { useShowNotice } from '../../components/Snackbar';
import type { RowAction } from '../../components/SwipeRow';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { libraryStrings } from '../../i18n/library';
import type { ReadingState, Shelf } from '../../lib/reading/types';
import type { AppThunk } from '../../store/createStore';
import { moveToShelf, removeFromLibrary, updateReadingState } from '../../store/librarySlice';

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

/** Returns a function that lists a work's shelf moves and its removal, each with undo. */
export function useShelfActions(): (readingState: ReadingState) => RowAction[] {
  const dispatch = useAppDispatch();
  const showNotice = useShowNotice();
  const strings = useStrings(libraryStrings);
  const { undo } = useStrings(commonStrings);

  return readingState => {
    const { workId } = readingState;

    async function applyChange(change: AppThunk<Promise<boolean>>, message: string) {
      if (await dispatch(change)) {
        const restoreState = () => dispatch(updateReadingState(workId, readingState));
        showNotice({ message, action: { label: undo, onPress: restoreState } });
      }
    }

    return [
      ...MOVES_BY_SHELF[readingState.shelf].map(({ labelKey, icon, shelf }) => ({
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
  };
}
