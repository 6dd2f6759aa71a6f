import type { SpeechScript } from '../../lib/speech/SpeechScript';
import type { Utterance } from '../../lib/speech/types';
import type {
  SpeechOutcome,
  SpeechRequest,
  SpeechSynthesizer,
} from '../../services/SpeechSynthesizer';

export interface UtteranceListener {
  onUtteranceStart(utterance: Utterance): void;
  /** Reports the estimated offset of the word being spoken. */
  onProgress(offset: number): void;
  /** It may call stop, and then no further utterance starts. */
  onUtteranceEnd(utterance: Utterance, next: Utterance | null): void;
  /** Speech has ended by itself; 'finished' is the end of the work. */
  onEnd(outcome: SpeechOutcome): void;
  /** False holds the utterance back until the one before it has ended. */
  canPrefetch(utterance: Utterance): boolean;
}

type VoiceSettings = Pick<SpeechRequest, 'voiceId' | 'rate'>;

/** Speaks a script from an offset, keeping the next utterance queued so that there is no gap. */
export class UtteranceQueue {
  private readonly script: SpeechScript;
  private readonly synthesizer: SpeechSynthesizer;
  private readonly listener: UtteranceListener;
  /** Identifies the current run; a run that finds another value here has been stopped. */
  private activeRun: VoiceSettings | null = null;

  constructor(script: SpeechScript, synthesizer: SpeechSynthesizer, listener: UtteranceListener) {
    this.script = script;
    this.synthesizer = synthesizer;
    this.listener = listener;
  }

  start(offset: number, settings: VoiceSettings): void {
    const run = { ...settings };
    this.activeRun = run;
    this.synthesizer.stopSpeaking();
    void this.speakFrom(offset, run)
      .catch((): SpeechOutcome => 'failed')
      .then(outcome => {
        if (this.activeRun === run) {
          this.stop();
          this.listener.onEnd(outcome);
        }
      });
  }

  stop(): void {
    if (this.activeRun) {
      this.activeRun = null;
      this.synthesizer.stopSpeaking();
    }
  }

  private async speakFrom(offset: number, run: VoiceSettings): Promise<SpeechOutcome> {
    let utterance = await this.script.findUtterance(offset);
    let prefetchedOutcome: Promise<SpeechOutcome> | null = null;
    while (utterance && this.activeRun === run) {
      const pendingOutcome = prefetchedOutcome ?? this.enqueueUtterance(utterance, run);
      this.listener.onUtteranceStart(utterance);
      const next: Utterance | null = await this.script.findUtterance(utterance.end);
      prefetchedOutcome =
        next && this.activeRun === run && this.listener.canPrefetch(next)
          ? this.enqueueUtterance(next, run)
          : null;
      const outcome = await pendingOutcome;
      if (outcome !== 'finished' || this.activeRun !== run) {
        return outcome;
      }
      this.listener.onUtteranceEnd(utterance, next);
      utterance = next;
    }
    return 'finished';
  }

  private enqueueUtterance(
    { start, end, text }: Utterance,
    run: VoiceSettings,
  ): Promise<SpeechOutcome> {
    return new Promise(resolve =>
      this.synthesizer.enqueueSpeech({
        ...run,
        text,
        onProgress: textIndex =>
          this.listener.onProgress(start + Math.floor(((end - start) * textIndex) / text.length)),
        onEnd: resolve,
      }),
    );
  }
}
