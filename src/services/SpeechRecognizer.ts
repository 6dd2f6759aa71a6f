/** 'completed' is the platform's normal end of a session, after a pause or at its time limit. */
export type RecognitionOutcome = 'completed' | 'denied' | 'languageMissing' | 'failed';

export interface RecognitionListener {
  /** Reports the session's transcript so far; a later call may revise earlier words. */
  onTranscript(transcript: string): void;
  onEnd(outcome: RecognitionOutcome): void;
}

/** Japanese speech recognition that never sends audio off the device. */
export interface SpeechRecognizer {
  /** Shows no permission prompt. */
  isAvailable(): Promise<boolean>;
  /** Prompts if the user has not decided yet. Resolves to whether recognition is allowed. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Starts one session. Returns the cancel function, after which the listener is not called. */
  startRecognition(listener: RecognitionListener): () => void;
}
