// Converts the archive's bibliography, which has one row per contributor of a work.
import type { AuthorEntry, WorkEntry } from '../../src/lib/catalogue/encodeSnapshot';
import { getCategory, getPublicationYear } from './classification';

export type TableRow = Record<string, string>;

const KATAKANA_NAME = /^[ァ-ヿＡ-Ｚ．＝]+$/;

export function removeZeroPadding(id: string): string {
  return String(Number(id));
}

function parseLifeYear(date: string): number | null {
  const match = /^\d{3,4}/.exec(date);
  return match ? Number(match[0]) : null;
}

/** A Western name is shown with the given name first: フランツ・カフカ. */
function formatName(row: TableRow, familyName: string, givenName: string, separator: string) {
  const isWesternName = KATAKANA_NAME.test(row['姓']) && KATAKANA_NAME.test(row['名']);
  return isWesternName
    ? `${givenName}・${familyName}`
    : [familyName, givenName].filter(Boolean).join(separator);
}

function createAuthor(row: TableRow): AuthorEntry {
  return {
    id: removeZeroPadding(row['人物ID']),
    name: formatName(row, row['姓'], row['名'], ''),
    nameKana: formatName(row, row['姓読み'], row['名読み'], ' '),
    born: parseLifeYear(row['生年月日']),
    died: parseLifeYear(row['没年月日']),
    aliases: [`${row['姓']} ${row['名']}`, `${row['姓ローマ字']} ${row['名ローマ字']}`],
  };
}

function joinNames(rows: TableRow[]): string {
  return rows.map(row => createAuthor(row).name).join('、');
}

export function formatEdition(title: string, details: string[]): string {
  const detailText = details.filter(Boolean).join('、');
  return detailText === '' ? title : `${title}（${detailText}）`;
}

function createWork(rows: TableRow[]): WorkEntry {
  const [row] = rows;
  const getRowsInRole = (role: string) => rows.filter(other => other['役割フラグ'] === role);
  // The work is filed in the directory of its principal author.
  const isPrincipal = (other: TableRow) => row['図書カードURL'].includes(`/${other['人物ID']}/`);
  const authorRows = getRowsInRole('著者').sort(
    (left, right) => Number(isPrincipal(right)) - Number(isPrincipal(left)),
  );
  return {
    id: removeZeroPadding(row['作品ID']),
    title: row['作品名'],
    titleKana: row['作品名読み'],
    subtitle: row['副題'],
    subtitleKana: row['副題読み'],
    authorId: removeZeroPadding((authorRows[0] ?? row)['人物ID']),
    authorName: joinNames(authorRows),
    contributorIds: rows.map(other => removeZeroPadding(other['人物ID'])),
    translator: joinNames(getRowsInRole('翻訳者')),
    category: getCategory(row['分類番号']),
    orthography: row['文字遣い種別'].endsWith('旧仮名') ? 'historical' : 'modern',
    hasOldKanji: row['文字遣い種別'].startsWith('旧字'),
    year: getPublicationYear(row['初出']),
    charCount: null,
    popularityRank: null,
    source: 'archive',
    sourceEdition: ['1', '2']
      .map(number => formatEdition(row[`底本名${number}`], [row[`底本出版社名${number}`]]))
      .filter(Boolean)
      .join('、'),
    inputter: row['入力者'],
    proofreader: row['校正者'],
    fileUrl: row['テキストファイルURL'],
    cardUrl: row['図書カードURL'],
  };
}

/** Returns the public-domain works that have a zipped text, without lengths or ranks. */
export function convertBibliography(allRows: TableRow[]) {
  const rowsByWorkId = new Map<string, TableRow[]>();
  const authorsById = new Map<string, AuthorEntry>();
  for (const row of allRows) {
    if (row['作品著作権フラグ'] === 'なし' && row['テキストファイルURL'].endsWith('.zip')) {
      rowsByWorkId.set(row['作品ID'], [...(rowsByWorkId.get(row['作品ID']) ?? []), row]);
      authorsById.set(row['人物ID'], createAuthor(row));
    }
  }
  return { works: [...rowsByWorkId.values()].map(createWork), authors: [...authorsById.values()] };
}
