import type { Ruby } from '../dictionary/types';
import type { Paragraph } from '../document/types';
import { devoiceFirstKana } from '../japanese/kana';
import { containsKanji, isKanji, KANJI_CHARACTERS } from '../japanese/scripts';
import { isHeteronym } from './heteronyms';
import { getSpokenRubies } from './spokenRubies';

const KANJI_RUN = new RegExp(`[${KANJI_CHARACTERS}]+`, 'gu');
const NAME_SUFFIX = /(?:[様樣君氏達等殿嬢孃]|先生|夫人|自身)$/;

// What follows a noun. After one kanji, が in 上がる and は in 思はず are okurigana instead.
const AFTER_SINGLE_KANJI_NOUN =
  /^(?:[^ぁ-ゖゝゞ]|$|[をのにともで]|さん|さま|ちゃん|から|が(?![らりるれろっつ])|は(?![ずぬれせ]|ない)|へ(?![たてるば]))/;
const AFTER_COMPOUND_NOUN = /^(?:[^ぁ-ゖゝゞ]|$|[はがをのにともへでだやかなよさ]|ちゃん|たち)/;

interface KnownReading {
  reading: string;
  /** The offset of the ruby that gives the reading. */
  validFrom: number;
  /** The offset of the first ruby that reads the word differently. */
  validUntil: number;
}

/** Keys a stem by its okurigana, so that 彷徨《さまよ》う says nothing about the noun 彷徨. */
function getWordKey(text: string, start: number, end: number): string {
  const nounContext = end - start === 1 ? AFTER_SINGLE_KANJI_NOUN : AFTER_COMPOUND_NOUN;
  const isNoun = nounContext.test(text.slice(end, end + 3));
  return text.slice(start, isNoun ? end : end + 1);
}

/** A reading inside a longer word may hold only there, as がいしゃ does in 株式会社. */
function isReusable(text: string, { start, end, reading }: Ruby): boolean {
  const base = text.slice(start, end);
  const followsKanji = containsKanji(text.charAt(start - 1));
  const isWordPart =
    base.length === 1
      ? followsKanji || containsKanji(text.charAt(end))
      : followsKanji && devoiceFirstKana(reading) !== reading;
  return isKanji(base) && !isWordPart && !isHeteronym(base);
}

/** The readings that a work has given, for words that occur again without ruby. */
export class ReadingIndex {
  private readonly readingsByKey = new Map<string, KnownReading>();

  /** Paragraphs must be added in the order of the work. */
  addParagraph(paragraph: Paragraph): void {
    for (const ruby of getSpokenRubies(paragraph)) {
      if (isReusable(paragraph.text, ruby)) {
        const key = getWordKey(paragraph.text, ruby.start, ruby.end);
        this.addReading(key, ruby.reading, paragraph.start + ruby.start);
      }
    }
  }

  /** Returns the paragraph's own ruby and the reused readings, sorted, with indexes into its text. */
  getRubies(paragraph: Paragraph): Ruby[] {
    const ownRubies = getSpokenRubies(paragraph);
    const hasRuby = new Uint8Array(paragraph.text.length);
    ownRubies.forEach(({ start, end }) => hasRuby.fill(1, start, end));
    const reusedRubies = [...paragraph.text.matchAll(KANJI_RUN)]
      .filter(run => !hasRuby.subarray(run.index, run.index + run[0].length).includes(1))
      .flatMap(run => this.findRunRubies(paragraph, run.index, run[0]));
    return [...ownRubies, ...reusedRubies].sort((left, right) => left.start - right.start);
  }

  private addReading(key: string, reading: string, offset: number): void {
    const known = this.readingsByKey.get(key);
    if (!known) {
      this.readingsByKey.set(key, { reading, validFrom: offset, validUntil: Infinity });
    } else if (known.reading !== reading) {
      known.validUntil = Math.min(known.validUntil, offset);
    }
  }

  /** Only a whole run of kanji takes a reading, or a name before a suffix such as 様. */
  private findRunRubies(paragraph: Paragraph, start: number, run: string): Ruby[] {
    const nameLength = run.replace(NAME_SUFFIX, '').length;
    const ruby =
      this.findRuby(paragraph, start, start + run.length) ??
      (nameLength > 1 ? this.findRuby(paragraph, start, start + nameLength) : null);
    return ruby ? [ruby] : [];
  }

  private findRuby(paragraph: Paragraph, start: number, end: number): Ruby | null {
    const known = this.readingsByKey.get(getWordKey(paragraph.text, start, end));
    const offset = paragraph.start + start;
    const isValid = known && known.validFrom < offset && offset < known.validUntil;
    return isValid ? { start, end, reading: known.reading } : null;
  }
}
