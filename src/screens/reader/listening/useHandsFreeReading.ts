import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsSheetOpen } from '../../../components/SheetHost';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useServices } from '../../../hooks/useServices';
import { setListeningMode } from '../../../store/listeningSlice';
import { selectIsPro } from '../../../store/planSlice';
import { useNavigatorState } from '../ReaderContext';

/**
 * What read-along and auto turn share: they run only while the page can be seen, keep the screen
 * on meanwhile, and end with the book or with Pro. Returns whether the mode may run now.
 */
export function useHandsFreeReading(isPaused: boolean): boolean {
  const dispatch = useAppDispatch();
  const { wakeLock } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const isFinished = useNavigatorState(state => state.current?.kind === 'finished');
  const isSheetOpen = useIsSheetOpen();
  const isFocused = useIsFocused();
  const isRunning = useIsAppActive() && isFocused && !isSheetOpen && !isPaused;

  useEffect(() => (isRunning ? wakeLock.acquireLock() : undefined), [isRunning, wakeLock]);
  useEffect(() => {
    if (isFinished || !isPro) {
      dispatch(setListeningMode('idle'));
    }
  }, [dispatch, isFinished, isPro]);

  return isRunning;
}
