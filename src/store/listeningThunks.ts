import { convertToKatakana } from '../lib/japanese/kana';
import type { Voice } from '../lib/speech/types';
import { resolveVoice, sortVoices } from '../lib/speech/voices';
import type { SpeechOutcome } from '../services/SpeechSynthesizer';
import type { AppThunk, RootState } from './createStore';
import {
  selectListening,
  setIsRecognitionAvailable,
  setIsSampleSpeaking,
  setListeningMode,
  setListeningPrompt,
  setVoices,
} from './listeningSlice';
import { selectPreferences } from './preferencesSlice';

export function selectVoice(state: RootState): Voice | undefined {
  return resolveVoice(selectListening(state).voices ?? [], selectPreferences(state).voiceId);
}

/** An engine that cannot list its voices counts as having none. */
export function loadVoices(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { speechSynthesizer }) => {
    dispatch(setVoices(sortVoices(await speechSynthesizer.listVoices().catch(() => []))));
  };
}

/** Opens the voice sheet instead if there is no voice, and on first use if a better one may exist. */
export function startReadAloud(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadVoices());
    const voice = selectVoice(getState());
    const { hasSeenVoiceOffer } = selectPreferences(getState());
    const isReady = voice && (hasSeenVoiceOffer || voice.quality === 'premium');
    dispatch(isReady ? setListeningMode('readAloud') : setListeningPrompt('voice'));
  };
}

export function checkRecognitionSupport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { speechRecognizer }) => {
    dispatch(setIsRecognitionAvailable(await speechRecognizer.isAvailable()));
  };
}

export function startReadAlong(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { speechRecognizer }) => {
    const isAllowed = await speechRecognizer.requestPermission().catch(() => false);
    dispatch(isAllowed ? setListeningMode('readAlong') : setListeningPrompt('denied'));
  };
}

/** Speaks a short text at once, pausing read-aloud. Resolves when it ends, unless it is replaced. */
function speakSample(text: string): AppThunk<Promise<SpeechOutcome | 'noVoice'>> {
  return async (dispatch, getState, { speechSynthesizer }) => {
    await dispatch(loadVoices());
    const voice = selectVoice(getState());
    if (!voice) {
      return 'noVoice';
    }
    dispatch(setIsSampleSpeaking(true));
    speechSynthesizer.stopSpeaking();
    return new Promise(resolve =>
      speechSynthesizer.enqueueSpeech({
        text,
        voiceId: voice.id,
        rate: 1,
        onEnd(outcome) {
          dispatch(setIsSampleSpeaking(false));
          resolve(outcome);
        },
      }),
    );
  };
}

/** Katakana keeps a reading such as はは from being taken for particles. */
export function speakWord(reading: string): ReturnType<typeof speakSample> {
  return speakSample(/^[ぁ-ゖー]+$/.test(reading) ? convertToKatakana(reading) : reading);
}
