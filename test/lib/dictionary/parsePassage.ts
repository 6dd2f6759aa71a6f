import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import type { Passage } from '../../../src/lib/dictionary/types';
import { getReadings } from '../../../src/lib/document/documentText';

/** Parses one line in the archive's notation, such as 剥《は》げた. */
export function parsePassage(markup: string): Passage {
  const [paragraph] = parseMarkup(markup).paragraphs;
  const rubies = getReadings([paragraph]).map(({ start, end, text }) => ({
    start,
    end,
    reading: text,
  }));
  return { text: paragraph.text, rubies };
}
