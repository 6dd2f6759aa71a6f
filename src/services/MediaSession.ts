export interface NowPlaying {
  title: string;
  author: string;
  isPlaying: boolean;
}

export type MediaEvent =
  | 'play'
  | 'pause'
  | 'stop'
  | 'next'
  | 'previous'
  /** A call or another app has taken the audio output. */
  | 'interruptionBegan'
  /** Sent only when the system allows playback to resume. */
  | 'interruptionEnded'
  | 'headphonesDisconnected';

/** Lock-screen controls, and the audio focus that lets speech continue in the background. */
export interface MediaSession {
  /** Null removes the controls. Rejects if the audio output is not available, as during a call. */
  setNowPlaying(nowPlaying: NowPlaying | null): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: MediaEvent) => void): () => void;
}
