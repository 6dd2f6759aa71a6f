import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { ProgressRecorder, type ProgressOutput } from '../../lib/reader/ProgressRecorder';
import { moveToShelf } from '../../store/librarySlice';
import { selectIsSpeaking } from '../../store/listeningSlice';
import { recordPosition } from '../../store/readerThunks';
import { recordReading } from '../../store/sessionThunks';
import { useReader } from './ReaderContext';

/** Saves the position on each turn, reports pages read to the sessions, and marks the work finished. */
export function useProgressRecording(): void {
  const { work, storedWork, navigator, isOpenedAtPassage } = useReader();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  // Read-aloud reports its own sentences.
  const isSpeaking = useAppSelector(selectIsSpeaking);
  const isActive = isFocused && isAppActive && !isSpeaking;

  const recorder = useMemo(() => {
    const workId = work.id;
    const output: ProgressOutput = {
      recordPosition: offset => dispatch(recordPosition({ workId, storedWork, offset })),
      recordPageRead: reading => dispatch(recordReading({ workId, source: 'page', ...reading })),
      recordFinished: () => dispatch(moveToShelf(workId, 'finished')),
    };
    return new ProgressRecorder(output, isOpenedAtPassage);
  }, [dispatch, isOpenedAtPassage, storedWork, work.id]);

  useEffect(() => recorder.setIsActive(isActive, clock.getTime()), [clock, isActive, recorder]);
  useEffect(
    () => navigator.subscribeToEvents(event => recorder.handleEvent(event, clock.getTime())),
    [clock, navigator, recorder],
  );
}
