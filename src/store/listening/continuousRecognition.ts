import type { Clock } from '../../services/Clock';
import type { RecognitionOutcome, SpeechRecognizer } from '../../services/SpeechRecognizer';

const RESTART_DELAY_MS = 100;
const RETRY_DELAY_MS = 1000;
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

interface ContinuousRecognitionOptions {
  speechRecognizer: SpeechRecognizer;
  clock: Clock;
  /** Reports everything heard so far, across the platform's sessions. */
  onTranscript(transcript: string): void;
  /** Recognition has stopped for good. */
  onFailure(outcome: Exclude<RecognitionOutcome, 'completed'>): void;
}

/** Starts a new session whenever the platform ends one. Returns the stop function. */
export function startContinuousRecognition(options: ContinuousRecognitionOptions): () => void {
  const { speechRecognizer, clock, onTranscript, onFailure } = options;
  let transcript = '';
  let failureCount = 0;
  let cancelCurrentStep: () => void;

  function handleEnd(outcome: RecognitionOutcome): void {
    failureCount = outcome === 'completed' ? 0 : failureCount + 1;
    if (outcome === 'completed') {
      cancelCurrentStep = clock.startTimer(startSession, RESTART_DELAY_MS);
    } else if (outcome === 'failed' && failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
      cancelCurrentStep = clock.startTimer(startSession, RETRY_DELAY_MS);
    } else {
      onFailure(outcome);
    }
  }

  function startSession(): void {
    const earlierTranscript = transcript;
    cancelCurrentStep = speechRecognizer.startRecognition({
      onTranscript(sessionTranscript) {
        failureCount = 0;
        transcript = earlierTranscript + sessionTranscript;
        onTranscript(transcript);
      },
      onEnd: handleEnd,
    });
  }

  startSession();
  return () => cancelCurrentStep();
}
