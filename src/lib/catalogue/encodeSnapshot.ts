import { createSearchKey, FIELD_SEPARATOR, normalizeSearchText } from '../japanese/searchText';
import { getWorkFacets } from './facets';
import { joinLines } from './lineTable';
import { encodeAuthorRecord, encodeWorkRecord, encodeWorkUrls, type Snapshot } from './snapshot';
import type { Author, Work } from './types';

export interface WorkEntry extends Work {
  subtitleKana?: string;
  /** Everyone credited, if that is more than authorId. */
  contributorIds?: string[];
}

export interface AuthorEntry extends Author {
  /** More spellings to search by, with a space between the parts of the name. */
  aliases?: string[];
}

export interface CatalogueContents {
  works: WorkEntry[];
  authors: AuthorEntry[];
  /** The rotation of Today's book. */
  featuredWorkIds?: string[];
}

const UNRANKED = Number.MAX_SAFE_INTEGER;

function encloseKey(key: string): string {
  return FIELD_SEPARATOR + key + FIELD_SEPARATOR;
}

/** A space precedes each subtitle field, so that it never matches as the start of a title. */
function createTitleKey({ title, titleKana, subtitle, subtitleKana = '' }: WorkEntry): string {
  const subtitleFields = [subtitle, subtitleKana].filter(Boolean).map(normalizeSearchText);
  return [encloseKey(createSearchKey([title], [titleKana])), ...subtitleFields].join(' ');
}

/** Returns the name starting at each of its parts, so that either order matches as a prefix. */
function getNameRotations(name: string): string[] {
  const parts = name.split(/[\s・]+/);
  return parts.map((_, index) => [...parts.slice(index), ...parts.slice(0, index)].join(''));
}

function createAuthorKey({ name, nameKana, aliases = [] }: AuthorEntry): string {
  const forms = [name, nameKana, ...aliases].flatMap(getNameRotations);
  return encloseKey(createSearchKey(forms, []));
}

function groupRowsByAuthor(works: WorkEntry[]): Map<string, number[]> {
  const rowsByAuthorId = new Map<string, number[]>();
  works.forEach((work, row) => {
    for (const authorId of new Set([work.authorId, ...(work.contributorIds ?? [])])) {
      rowsByAuthorId.set(authorId, [...(rowsByAuthorId.get(authorId) ?? []), row]);
    }
  });
  return rowsByAuthorId;
}

function findSharedTitleRows(works: Work[]): number[] {
  const keys = works.map(work => createSearchKey([work.authorId, work.subtitle], [work.titleKana]));
  const keyCounts = new Map<string, number>();
  keys.forEach(key => keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1));
  return keys.flatMap((key, row) => (keyCounts.get(key) === 1 ? [] : row));
}

/** Sorts works by popularity, keeping the given order of unranked ones, and builds the columns. */
export function encodeSnapshot(contents: CatalogueContents): Snapshot {
  const works = [...contents.works].sort(
    (left, right) => (left.popularityRank ?? UNRANKED) - (right.popularityRank ?? UNRANKED),
  );
  const rowsByAuthorId = groupRowsByAuthor(works);
  const getRows = (author: Author) => rowsByAuthorId.get(author.id) ?? [];
  const authors = [...contents.authors].sort(
    (left, right) => (getRows(left)[0] ?? UNRANKED) - (getRows(right)[0] ?? UNRANKED),
  );
  const encodeWorks = (encode: (work: WorkEntry) => string) => joinLines(works.map(encode));
  return {
    workIds: encodeWorks(work => work.id),
    workRecords: encodeWorks(encodeWorkRecord),
    workUrls: encodeWorks(encodeWorkUrls),
    titleKeys: encodeWorks(createTitleKey),
    workFacets: works.map(getWorkFacets),
    sharedTitleRows: findSharedTitleRows(works),
    authorIds: joinLines(authors.map(author => author.id)),
    authorRecords: joinLines(authors.map(encodeAuthorRecord)),
    authorKeys: joinLines(authors.map(createAuthorKey)),
    authorWorkRows: authors.map(getRows),
    featuredWorkIds: contents.featuredWorkIds ?? [],
  };
}
