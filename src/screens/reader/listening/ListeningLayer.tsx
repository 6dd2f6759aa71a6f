import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useAmbientPlayback } from '../../../hooks/useAmbientPlayback';
import { selectListening, setListeningMode } from '../../../store/listeningSlice';
import { checkRecognitionSupport } from '../../../store/listeningThunks';
import { AutoTurnBar } from './AutoTurnBar';
import { ReadAlongBar } from './ReadAlongBar';
import { ReadAlongPrompts } from './ReadAlongPrompts';
import { ReadAloudBar } from './ReadAloudBar';
import { VoicePrompt } from './VoicePrompt';

/** Each mode runs for as long as its bar is mounted, so leaving the reader ends it. */
export function ListeningLayer() {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(state => selectListening(state).mode);

  useAmbientPlayback();
  useEffect(() => {
    // A start that was still loading when the last reader closed must not carry over.
    dispatch(setListeningMode('idle'));
    void dispatch(checkRecognitionSupport());
    return () => {
      dispatch(setListeningMode('idle'));
    };
  }, [dispatch]);

  return (
    <>
      {mode === 'readAloud' && <ReadAloudBar />}
      {mode === 'readAlong' && <ReadAlongBar />}
      {mode === 'autoTurn' && <AutoTurnBar />}
      <VoicePrompt />
      <ReadAlongPrompts />
    </>
  );
}
