import type { Author, Category, Orthography, Work } from './types';

/**
 * The catalogue as columns, one row per work or person, both in popularity order. A string column
 * has one line per row: loading it creates one string, and rows become objects only when shown.
 */
export interface Snapshot {
  workIds: string;
  workRecords: string;
  /** Apart from workRecords, because engines store pure ASCII at one byte a character. */
  workUrls: string;
  /** The normalized title and its reading, each enclosed in tabs, then the subtitle and its reading. */
  titleKeys: string;
  workFacets: number[];
  sharedTitleRows: number[];
  authorIds: string;
  authorRecords: string;
  /** Each normalized form of the name, enclosed in tabs. */
  authorKeys: string;
  authorWorkRows: number[][];
  featuredWorkIds: string[];
}

const ARCHIVE_URL_PREFIX = 'https://www.aozora.gr.jp/cards/';
const URL_PREFIX_ABBREVIATION = '~';

function joinFields(fields: (string | number | null)[]): string {
  return fields.map(field => String(field ?? '').replace(/[\t\r\n]+/g, ' ')).join('\t');
}

function parseNumber(field: string): number | null {
  return field === '' ? null : Number(field);
}

export function encodeWorkRecord(work: Work): string {
  return joinFields([
    work.title,
    work.titleKana,
    work.subtitle,
    work.authorId,
    work.authorName,
    work.translator,
    work.category,
    work.orthography,
    Number(work.hasOldKanji),
    work.year,
    work.charCount,
    work.popularityRank,
    work.source,
    work.sourceEdition,
    work.inputter,
    work.proofreader,
  ]);
}

export function encodeWorkUrls(work: Work): string {
  return joinFields([work.fileUrl, work.cardUrl]).replaceAll(
    ARCHIVE_URL_PREFIX,
    URL_PREFIX_ABBREVIATION,
  );
}

export function decodeWork(id: string, record: string, urls: string): Work {
  const [title, titleKana, subtitle, authorId, authorName, translator, ...facts] =
    record.split('\t');
  const [category, orthography, hasOldKanji, year, charCount, popularityRank, ...credits] = facts;
  const [source, sourceEdition, inputter, proofreader] = credits;
  const [fileUrl, cardUrl] = urls
    .split('\t')
    .map(url => (url[0] === URL_PREFIX_ABBREVIATION ? ARCHIVE_URL_PREFIX + url.slice(1) : url));
  return {
    id,
    title,
    titleKana,
    subtitle,
    authorId,
    authorName,
    translator,
    category: category as Category,
    orthography: orthography as Orthography,
    hasOldKanji: hasOldKanji === '1',
    year: parseNumber(year),
    charCount: parseNumber(charCount),
    popularityRank: parseNumber(popularityRank),
    source: source as Work['source'],
    sourceEdition,
    inputter,
    proofreader,
    fileUrl,
    cardUrl,
  };
}

export function encodeAuthorRecord(author: Author): string {
  return joinFields([author.name, author.nameKana, author.born, author.died]);
}

export function decodeAuthor(id: string, record: string): Author {
  const [name, nameKana, born, died] = record.split('\t');
  return { id, name, nameKana, born: parseNumber(born), died: parseNumber(died) };
}

/** Appends the rows of addition. Its featured works, if it has any, replace those of base. */
export function mergeSnapshots(base: Snapshot, addition: Snapshot): Snapshot {
  const shiftRows = (rows: number[]) => rows.map(row => row + base.workFacets.length);
  const { featuredWorkIds } = addition.featuredWorkIds.length > 0 ? addition : base;
  return {
    workIds: base.workIds + addition.workIds,
    workRecords: base.workRecords + addition.workRecords,
    workUrls: base.workUrls + addition.workUrls,
    titleKeys: base.titleKeys + addition.titleKeys,
    workFacets: base.workFacets.concat(addition.workFacets),
    sharedTitleRows: base.sharedTitleRows.concat(shiftRows(addition.sharedTitleRows)),
    authorIds: base.authorIds + addition.authorIds,
    authorRecords: base.authorRecords + addition.authorRecords,
    authorKeys: base.authorKeys + addition.authorKeys,
    authorWorkRows: base.authorWorkRows.concat(addition.authorWorkRows.map(shiftRows)),
    featuredWorkIds,
  };
}
