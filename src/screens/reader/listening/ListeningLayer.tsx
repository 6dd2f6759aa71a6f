import { useNavigationState, useRoute } from '@react-navigation/native';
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
function ActiveLayer() {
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

/** A reader stays mounted under other screens, even another reader; only Pro leaves it playing. */
export function ListeningLayer() {
  const { key } = useRoute();
  const isActive = useNavigationState(
    ({ routes }) => routes.filter(route => route.name !== 'Pro').at(-1)?.key === key,
  );
  return isActive ? <ActiveLayer /> : null;
}
