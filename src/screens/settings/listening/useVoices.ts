import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import type { Voice } from '../../../lib/speech/types';
import { selectListening } from '../../../store/listeningSlice';
import { loadVoices, selectVoice } from '../../../store/listeningThunks';

/** Reloads the voices when the user returns to the app, who may have downloaded one meanwhile. */
export function useVoices() {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings).voice;
  const isAppActive = useIsAppActive();
  const voices = useAppSelector(state => selectListening(state).voices);

  useEffect(() => {
    if (isAppActive) {
      void dispatch(loadVoices());
    }
  }, [dispatch, isAppActive]);

  return {
    voices,
    currentVoice: useAppSelector(selectVoice),
    getVoiceName: (voice: Voice) =>
      voice.name ?? strings.formatName((voices ?? []).indexOf(voice) + 1),
  };
}
