import type { Dictionary } from '../dictionary/types';
import { readParagraphs } from '../document/readWork';
import type { StoredWork, TextRange } from '../document/types';
import { alignTranscript } from './alignTranscript';
import {
  convertToPhoneticWords,
  createTranscriptConverter,
  joinKana,
  type PhoneticWord,
} from './phoneticText';
import { splitPassage } from './splitPassage';
import { getSpokenRubies } from './spokenRubies';

/** Text before the page, which the transcript still holds just after a turn. */
const LEADING_CONTEXT_LENGTH = 60;
/** The user cannot see past the page, and recognition lags, so the page turns this many kana early. */
const PAGE_TURN_LEAD = 4;

interface ReadAlongPosition {
  sentence: TextRange;
  isPageComplete: boolean;
}

interface PhoneticSentence {
  range: TextRange;
  words: PhoneticWord[];
}

/** Follows a growing transcript through one page, by reading. */
export class PageAligner {
  /** The kana of the leading context and the page. */
  private readonly kana: string;
  /** endIndex, like the other indexes, is into kana. */
  private readonly sentences: { range: TextRange; endIndex: number }[] = [];
  private readonly pageStartIndex: number;
  private currentIndex: number;
  private readonly convertTranscript: (transcript: string) => Promise<string>;

  constructor(dictionary: Dictionary, sentences: PhoneticSentence[], page: TextRange) {
    let kana = '';
    for (const { range, words } of sentences) {
      kana += joinKana(words.filter(word => word.end <= page.end));
      this.sentences.push({ range, endIndex: kana.length });
    }
    const allWords = sentences.flatMap(sentence => sentence.words);
    this.kana = kana;
    this.pageStartIndex = joinKana(allWords.filter(word => word.start < page.start)).length;
    this.currentIndex = this.pageStartIndex;
    this.convertTranscript = createTranscriptConverter(dictionary);
  }

  /** Returns null, and does not move, unless the end of the transcript is clearly on this page. */
  async followTranscript(transcript: string): Promise<ReadAlongPosition | null> {
    const transcriptKana = await this.convertTranscript(transcript);
    const alignment = alignTranscript(this.kana, transcriptKana, this.currentIndex);
    if (!alignment || alignment.endIndex <= this.pageStartIndex) {
      return null;
    }
    const { endIndex, unmatchedLength } = alignment;
    this.currentIndex = endIndex;
    const sentenceIndex = this.sentences.findIndex(sentence => sentence.endIndex >= endIndex);
    return {
      sentence: this.sentences[sentenceIndex].range,
      isPageComplete: endIndex + unmatchedLength + PAGE_TURN_LEAD >= this.kana.length,
    };
  }
}

export async function loadPageAligner(
  dictionary: Dictionary,
  work: StoredWork,
  page: TextRange,
): Promise<PageAligner> {
  const contextStart = Math.max(0, page.start - LEADING_CONTEXT_LENGTH);
  const sentences: PhoneticSentence[] = [];
  for (const paragraph of await readParagraphs(work, { start: contextStart, end: page.end })) {
    for (const sentence of splitPassage(paragraph.text, getSpokenRubies(paragraph))) {
      const range = {
        start: paragraph.start + sentence.start,
        end: paragraph.start + sentence.end,
      };
      if (range.end > contextStart && range.start < page.end) {
        sentences.push({
          range,
          words: await convertToPhoneticWords(dictionary, sentence, range.start),
        });
      }
    }
  }
  return new PageAligner(dictionary, sentences, page);
}
