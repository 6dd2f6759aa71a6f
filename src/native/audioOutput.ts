// The one audio session and context that speech, ambient sound and recognition share.
import { AudioContext, AudioManager } from 'react-native-audio-api';
import { LOOP_SAMPLE_RATE } from '../lib/ambient/types';
import { createTaskQueue } from '../lib/async/createTaskQueue';

/** 'suspended' keeps the audio focus, without which the end of a call is not reported. */
type OutputState = 'running' | 'suspended' | 'released';

const requestedStates: Record<'speech' | 'ambient', OutputState> = {
  speech: 'released',
  ambient: 'released',
};
let outputState: OutputState = 'released';
let audioContext: AudioContext | undefined;

/** Orders every change of the audio session, so that a late deactivation cannot cut off new audio. */
export const enqueueAudioTask = createTaskQueue();

export function getAudioContext(): AudioContext {
  // The library does not resample a buffer to the context's rate.
  audioContext ??= new AudioContext({ sampleRate: LOOP_SAMPLE_RATE });
  return audioContext;
}

export function isAudioOutputReleased(): boolean {
  return outputState === 'released';
}

async function applyRequestedStates(): Promise<void> {
  const states = Object.values(requestedStates);
  const targetState =
    states.find(state => state === 'running') ??
    states.find(state => state === 'suspended') ??
    'released';
  if (targetState === outputState) {
    return;
  }
  if (targetState === 'running') {
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' });
    await AudioManager.setAudioSessionActivity(true);
    AudioManager.observeAudioInterruptions(true);
    // The context runs under speech too: its silence keeps iOS awake between utterances, and
    // makes Android send headset buttons to this app instead of the speech engine.
    await getAudioContext().resume();
  } else {
    await getAudioContext().suspend();
  }
  outputState = targetState;
  if (targetState === 'released') {
    AudioManager.observeAudioInterruptions(false);
    // iOS refuses while a word is still being spoken; the session then ends with the app's audio.
    await AudioManager.setAudioSessionActivity(false).catch(() => undefined);
  }
}

export function requestOutputState(
  client: keyof typeof requestedStates,
  state: OutputState,
): Promise<void> {
  requestedStates[client] = state;
  return enqueueAudioTask(applyRequestedStates);
}
