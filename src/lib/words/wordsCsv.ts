import moment from 'moment';
import type { SavedWord } from './types';

/** Excel reads a file without it as Shift_JIS or Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = 'headword,reading,count,books,firstMetAt';
/** Local time, in the form that Excel parses as a date in every locale. */
const TIME_FORMAT = 'YYYY-MM-DD HH:mm:ss';
/** Japanese Excel also starts a formula at the full-width signs. */
const FORMULA_START_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Quoting every text cell also keeps it whole where the list separator is a semicolon. */
function formatTextCell(text: string): string {
  const inertText = FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
  return `"${inertText.replace(/"/g, '""')}"`;
}

function formatRow({ headword, reading, occurrenceCount, bookCount, firstMetAt }: SavedWord) {
  return [
    formatTextCell(headword),
    formatTextCell(reading),
    occurrenceCount,
    bookCount,
    moment(firstMetAt).format(TIME_FORMAT),
  ].join(',');
}

export function formatWordsCsv(words: SavedWord[]): string {
  return BYTE_ORDER_MARK + [HEADER, ...words.map(formatRow), ''].join('\r\n');
}
