import type { StoredWork, TextRange } from '../../lib/document/types';
import type { AppServices } from '../appServices';
import type { AppStore } from '../createStore';
import { recordPosition } from '../readerThunks';
import { recordReading } from '../sessionThunks';

export interface SpeechPositionOptions {
  store: AppStore;
  services: AppServices;
  work: { id: string };
  storedWork: StoredWork;
  startOffset: number;
  onSentence(sentence: TextRange | null): void;
  /** Reports the offset that the page must show. */
  onOffset(offset: number): void;
}

/** Where speech is in a work. It tells the page, and saves the reading position and session. */
export class SpeechPosition {
  private readonly options: SpeechPositionOptions;
  private offset: number;
  private sentence: TextRange | null = null;
  private sentenceStartTime = 0;

  constructor(options: SpeechPositionOptions) {
    this.options = options;
    this.offset = options.startOffset;
  }

  getOffset(): number {
    return this.offset;
  }

  /** Leaves the current sentence. The page and the saved position stay as they are. */
  resetTo(offset: number): void {
    this.offset = offset;
    this.sentence = null;
    this.options.onSentence(null);
  }

  enterSentence(sentence: TextRange): void {
    const { store, services, work, storedWork, onSentence } = this.options;
    this.sentence = sentence;
    this.sentenceStartTime = services.clock.getTime();
    onSentence(sentence);
    this.advanceTo(sentence.start);
    void store.dispatch(recordPosition({ workId: work.id, storedWork, offset: this.offset }));
  }

  /** Never moves back: a sentence may have begun on the page before the one that the user chose. */
  advanceTo(offset: number): void {
    if (this.sentence) {
      this.offset = Math.max(this.offset, Math.min(offset, this.sentence.end - 1));
      this.options.onOffset(this.offset);
    }
  }

  completeSentence({ start, end }: TextRange): void {
    const { store, services, work } = this.options;
    const durationMs = services.clock.getTime() - this.sentenceStartTime;
    void store.dispatch(
      recordReading({ workId: work.id, source: 'speech', charCount: end - start, durationMs }),
    );
  }
}
