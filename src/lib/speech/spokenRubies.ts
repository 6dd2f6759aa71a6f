import type { Ruby } from '../dictionary/types';
import { getReadings } from '../document/documentText';
import type { Paragraph } from '../document/types';
import { containsKanji } from '../japanese/scripts';

const BRACKETS = /[（）〔〕［］()[\]]/g;
const LETTER = /[ぁ-ゖァ-ヺA-Za-zＡ-Ｚａ-ｚ]/;
/** An editor's "sic", which is also how 母 may be read. */
const SIC_MARK = 'ママ';

function isReading(reading: string, base: string): boolean {
  const isSicMark = reading === SIC_MARK && !base.includes('母');
  // Ruby without a letter is emphasis or a note number; ruby in kanji is a gloss.
  return LETTER.test(reading) && !containsKanji(reading) && !isSicMark;
}

/** Returns the ruby that gives a pronunciation, with indexes into paragraph.text. */
export function getSpokenRubies(paragraph: Paragraph): Ruby[] {
  return getReadings([paragraph])
    .map(({ start, end, text }) => ({
      start: start - paragraph.start,
      end: end - paragraph.start,
      reading: text.replace(BRACKETS, ''),
    }))
    .filter(({ start, end, reading }) => isReading(reading, paragraph.text.slice(start, end)));
}
