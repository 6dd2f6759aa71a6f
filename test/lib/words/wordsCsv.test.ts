import type { SavedWord } from '../../../src/lib/words/types';
import { formatWordsCsv } from '../../../src/lib/words/wordsCsv';

const WORD: SavedWord = {
  id: 'word',
  headword: '下人',
  reading: 'げにん',
  meaning: 'servant',
  synonyms: '',
  firstMetAt: new Date('2030-04-10T09:05:00').getTime(),
  lastMetAt: new Date('2030-05-01T10:00:00').getTime(),
  occurrenceCount: 3,
  bookCount: 2,
};

function formatRow(headword: string): string {
  return formatWordsCsv([{ ...WORD, headword }]).replace(/^.*\r\n/, '');
}

describe('formatWordsCsv', () => {
  it('writes a byte order mark, five columns and CRLF line ends', () => {
    expect(formatWordsCsv([WORD])).toBe(
      '\uFEFFheadword,reading,count,books,firstMetAt\r\n"下人","げにん",3,2,2030-04-10 09:05:00\r\n',
    );
  });

  it('keeps commas, quotation marks and line feeds inside one cell', () => {
    expect(formatRow('a,"b"\nc')).toMatch(/^"a,""b""\nc","げにん",/);
  });

  it.each(['=1+1', '+1', '-1', '@A1', '＝1', '－1', '\t1', '\r1', ' =1'])(
    'makes %j text instead of a formula',
    headword => expect(formatRow(headword).startsWith(`"'${headword}",`)).toBe(true),
  );
});
