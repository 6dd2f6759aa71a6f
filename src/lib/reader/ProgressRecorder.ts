import type { NavigationEvent } from './PageNavigator';
import { countPageCharacters } from './pageText';

export interface ProgressOutput {
  recordPosition(offset: number): void;
  recordPageRead(reading: { charCount: number; durationMs: number }): void;
  recordFinished(): void;
}

/** Decides what each navigation adds to the reading position and the sessions. */
export class ProgressRecorder {
  /** Reading time on the current slide before activeSince. */
  private elapsedMs = 0;
  private activeSince: number | null = null;

  /** isVisiting is true while a saved or found passage is shown and the user has not read on. */
  constructor(
    private readonly output: ProgressOutput,
    private isVisiting: boolean,
  ) {}

  /** Time counts only while the page is in front of the user. */
  setIsActive(isActive: boolean, now: number): void {
    this.elapsedMs += now - (this.activeSince ?? now);
    this.activeSince = isActive ? now : null;
  }

  handleEvent({ cause, source, target, offset }: NavigationEvent, now: number): void {
    this.setIsActive(this.activeSince !== null, now);
    const durationMs = this.elapsedMs;
    this.elapsedMs = 0;
    if (cause !== 'previous' && cause !== 'follow') {
      this.isVisiting = cause === 'visit';
    }
    if (cause === 'next' && source?.kind === 'text') {
      this.output.recordPageRead({ charCount: countPageCharacters(source.page), durationMs });
    }
    if (target.kind === 'finished') {
      this.output.recordFinished();
    } else if (cause !== 'follow' && !this.isVisiting) {
      this.output.recordPosition(Math.max(0, offset));
    }
  }
}
