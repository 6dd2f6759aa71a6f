import { synthesizeLoop } from '../../lib/ambient/synthesizeLoop';
import type { AmbientSound, AudioLoop } from '../../lib/ambient/types';
import { createTaskQueue } from '../../lib/async/createTaskQueue';
import { runTaskInSlices } from '../../lib/async/task';
import type { AppServices } from '../appServices';
import type { AppStore, RootState } from '../createStore';
import { selectIsSpeaking, selectListening, setIsAmbientSuspended } from '../listeningSlice';
import { selectIsPro } from '../planSlice';
import { selectPreferences } from '../preferencesSlice';

const GAIN_FACTOR_UNDER_SPEECH = 0.35;

export interface AmbientPlayback {
  setIsAppActive(isAppActive: boolean): void;
  dispose(): void;
}

/** Shared, so that a disposed playback's stop cannot overtake its successor's start. */
const enqueueTask = createTaskQueue();

/** The sound that the user has chosen and that nothing has stopped. */
export function selectAmbientSound(state: RootState): AmbientSound | null {
  const isEnabled = selectIsPro(state) && !selectListening(state).isAmbientSuspended;
  return isEnabled ? selectPreferences(state).ambientSound : null;
}

function selectAudibleSound(state: RootState, isAppActive: boolean): AmbientSound | null {
  // The microphone would pick the sound up during read-along.
  const isAudible =
    selectListening(state).mode !== 'readAlong' && (isAppActive || selectIsSpeaking(state));
  return isAudible ? selectAmbientSound(state) : null;
}

function selectGain(state: RootState): number {
  const isUnderSpeech = selectIsSpeaking(state) || selectListening(state).isSampleSpeaking;
  // Squared, because loudness is not linear in gain.
  return (
    selectPreferences(state).ambientVolume ** 2 * (isUnderSpeech ? GAIN_FACTOR_UNDER_SPEECH : 1)
  );
}

/** Keeps the audio player in step with the store until dispose, without any rendering. */
export function startAmbientPlayback(store: AppStore, services: AppServices): AmbientPlayback {
  const { audioPlayer, mediaSession } = services;
  let isAppActive = true;
  let targetSound: AmbientSound | null = null;
  let gain: number | null = null;
  let cachedLoop: { sound: AmbientSound; loop: AudioLoop } | null = null;

  async function applySound(sound: AmbientSound | null): Promise<void> {
    if (sound === null) {
      return audioPlayer.stopLoop();
    }
    if (cachedLoop?.sound !== sound && sound === targetSound) {
      cachedLoop = { sound, loop: await runTaskInSlices(synthesizeLoop(sound), {}) };
    }
    if (cachedLoop && sound === targetSound) {
      await audioPlayer.playLoop(cachedLoop.loop);
    }
  }

  function setTargetSound(sound: AmbientSound | null): void {
    if (sound !== targetSound) {
      targetSound = sound;
      // The output is unavailable during a call; the sound then shows as off.
      enqueueTask(() => applySound(sound)).catch(() => store.dispatch(setIsAmbientSuspended(true)));
    }
  }

  function applyState(): void {
    const state = store.getState();
    if (selectGain(state) !== gain) {
      gain = selectGain(state);
      audioPlayer.setGain(gain);
    }
    setTargetSound(selectAudibleSound(state, isAppActive));
  }

  store.dispatch(setIsAmbientSuspended(false));
  const unsubscribeFromStore = store.subscribe(applyState);
  const unsubscribeFromMedia = mediaSession.subscribe(event => {
    if (event === 'interruptionBegan' || event === 'headphonesDisconnected') {
      store.dispatch(setIsAmbientSuspended(true));
    }
  });
  applyState();

  return {
    setIsAppActive(isActive) {
      isAppActive = isActive;
      applyState();
    },
    dispose() {
      unsubscribeFromStore();
      unsubscribeFromMedia();
      setTargetSound(null);
    },
  };
}
