import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SleepTimer } from '../lib/speech/sleepTimer';
import type { Voice } from '../lib/speech/types';

/** One value, so that two of these features can never run at once. */
export type ListeningMode = 'idle' | 'readAloud' | 'readAlong' | 'autoTurn';

export type PlaybackStatus = 'playing' | 'paused' | 'timerExpired' | 'failed';

/** A sheet that explains why a mode has not started, or has ended. */
export type ListeningPrompt = 'voice' | 'denied' | 'languageMissing' | 'failed';

interface ListeningState {
  mode: ListeningMode;
  prompt: ListeningPrompt | null;
  playbackStatus: PlaybackStatus;
  sleepTimer: SleepTimer | null;
  /** Best first; null until loaded. */
  voices: Voice[] | null;
  isRecognitionAvailable: boolean;
  /** A single word or a voice preview is being spoken. */
  isSampleSpeaking: boolean;
  /** Ambient sound was stopped by the sleep timer, a call or disconnected headphones. */
  isAmbientSuspended: boolean;
}

const initialState: ListeningState = {
  mode: 'idle',
  prompt: null,
  playbackStatus: 'paused',
  sleepTimer: null,
  voices: null,
  isRecognitionAvailable: false,
  isSampleSpeaking: false,
  isAmbientSuspended: false,
};

export const listeningSlice = createSlice({
  name: 'listening',
  initialState,
  reducers: {
    setListeningMode(state, action: PayloadAction<ListeningMode>) {
      if (state.mode !== action.payload) {
        state.mode = action.payload;
        state.playbackStatus = 'paused';
        state.sleepTimer = null;
      }
      state.prompt = null;
    },
    setListeningPrompt(state, action: PayloadAction<ListeningPrompt | null>) {
      state.prompt = action.payload;
    },
    setPlaybackStatus(state, action: PayloadAction<PlaybackStatus>) {
      state.playbackStatus = action.payload;
      if (action.payload === 'playing' || action.payload === 'timerExpired') {
        state.isAmbientSuspended = action.payload === 'timerExpired';
      }
    },
    setSleepTimer(state, action: PayloadAction<SleepTimer | null>) {
      state.sleepTimer = action.payload;
    },
    setVoices(state, action: PayloadAction<Voice[]>) {
      state.voices = action.payload;
    },
    setIsRecognitionAvailable(state, action: PayloadAction<boolean>) {
      state.isRecognitionAvailable = action.payload;
    },
    setIsSampleSpeaking(state, action: PayloadAction<boolean>) {
      state.isSampleSpeaking = action.payload;
    },
    setIsAmbientSuspended(state, action: PayloadAction<boolean>) {
      state.isAmbientSuspended = action.payload;
    },
  },
  selectors: {
    selectListening: state => state,
    selectIsListeningBarVisible: state => state.mode !== 'idle',
    selectIsSpeaking: state => state.mode === 'readAloud' && state.playbackStatus === 'playing',
  },
});

export const {
  setListeningMode,
  setListeningPrompt,
  setPlaybackStatus,
  setSleepTimer,
  setVoices,
  setIsRecognitionAvailable,
  setIsSampleSpeaking,
  setIsAmbientSuspended,
} = listeningSlice.actions;

export const { selectListening, selectIsListeningBarVisible, selectIsSpeaking } =
  listeningSlice.selectors;
