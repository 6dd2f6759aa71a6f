import type { Dictionary } from '../dictionary/types';
import { readParagraphs } from '../document/readWork';
import type { StoredWork, TextRange } from '../document/types';
import { alignTranscript } from './alignTranscript';
import { createPhoneticText } from './phoneticText';
import { splitPassage } from './splitPassage';
import { getSpokenRubies } from './spokenRubies';

/** Text before the page, which the transcript still holds just after a turn. */
const LEADING_CONTEXT_LENGTH = 60;
/** Enough characters to fill the kana that alignTranscript compares. */
const TRANSCRIPT_TAIL_LENGTH = 40;
/** The reader cannot see past the page, and recognition lags, so the page turns this many kana early. */
const PAGE_TURN_LEAD = 3;

export interface ReadAlongPosition {
  sentence: TextRange;
  isPageComplete: boolean;
}

/** Follows a growing transcript through one page, by reading. */
export class PageAligner {
  private readonly dictionary: Dictionary;
  private readonly sentences: (TextRange & { kanaEnd: number })[] = [];
  private kana = '';
  private pageStartIndex = 0;
  private currentIndex = 0;

  private constructor(dictionary: Dictionary) {
    this.dictionary = dictionary;
  }

  static async loadPage(dictionary: Dictionary, work: StoredWork, page: TextRange) {
    const aligner = new PageAligner(dictionary);
    const range = { start: Math.max(0, page.start - LEADING_CONTEXT_LENGTH), end: page.end };
    for (const paragraph of await readParagraphs(work, range)) {
      for (const sentence of splitPassage(paragraph.text, getSpokenRubies(paragraph))) {
        const start = paragraph.start + sentence.start;
        const end = paragraph.start + sentence.end;
        if (end > range.start && start < range.end) {
          const { kana, sourceIndexes } = await createPhoneticText(dictionary, sentence);
          const countKanaBefore = (offset: number) =>
            sourceIndexes.filter(index => start + index < offset).length;
          aligner.pageStartIndex += countKanaBefore(page.start);
          aligner.kana += kana.slice(0, countKanaBefore(page.end));
          aligner.sentences.push({ start, end, kanaEnd: aligner.kana.length });
        }
      }
    }
    aligner.currentIndex = aligner.pageStartIndex;
    return aligner;
  }

  /** Returns null, and does not move, unless the end of the transcript is clearly on this page. */
  async followTranscript(transcript: string): Promise<ReadAlongPosition | null> {
    const text = transcript.slice(-TRANSCRIPT_TAIL_LENGTH);
    const { kana } = await createPhoneticText(this.dictionary, { text });
    const alignment = alignTranscript(this.kana, kana, this.currentIndex);
    if (!alignment || alignment.endIndex <= this.pageStartIndex) {
      return null;
    }
    const { endIndex, unmatchedLength } = alignment;
    this.currentIndex = endIndex;
    const [{ start, end }] = this.sentences.filter(sentence => sentence.kanaEnd >= endIndex);
    return {
      sentence: { start, end },
      isPageComplete: endIndex + unmatchedLength + PAGE_TURN_LEAD >= this.kana.length,
    };
  }
}
