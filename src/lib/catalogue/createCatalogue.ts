import { getCollectionMask, getExclusionMask } from './facets';
import { createLineTable } from './lineTable';
import { createRowSearch } from './rowSearch';
import { decodeAuthor, decodeWork, type Snapshot } from './snapshot';
import type { Author, Catalogue, Work } from './types';

const MAX_MATCHED_AUTHOR_COUNT = 2;

function splitIds(column: string): { ids: string[]; rowsById: Map<string, number> } {
  const ids = column.split('\n').slice(0, -1);
  const rowsById = new Map<string, number>();
  ids.forEach((id, row) => rowsById.set(id, row));
  return { ids, rowsById };
}

export function createCatalogue(snapshot: Snapshot): Catalogue {
  const { workFacets, authorWorkRows } = snapshot;
  const { ids: workIds, rowsById: workRowsById } = splitIds(snapshot.workIds);
  const { ids: authorIds, rowsById: authorRowsById } = splitIds(snapshot.authorIds);
  const workRecords = createLineTable(snapshot.workRecords);
  const workUrls = createLineTable(snapshot.workUrls);
  const authorRecords = createLineTable(snapshot.authorRecords);
  const searchRows = createRowSearch(snapshot);
  const decodedWorks = new Map<string, Work>();

  function getAuthorAt(row: number): Author {
    return decodeAuthor(authorIds[row], authorRecords.getLine(row));
  }

  return {
    getWork(id) {
      const row = workRowsById.get(id);
      if (row !== undefined && !decodedWorks.has(id)) {
        decodedWorks.set(id, decodeWork(id, workRecords.getLine(row), workUrls.getLine(row)));
      }
      return decodedWorks.get(id);
    },
    getAuthor(id) {
      const row = authorRowsById.get(id);
      return row === undefined ? undefined : getAuthorAt(row);
    },
    getContributors(workId) {
      const workRow = workRowsById.get(workId) ?? -1;
      return authorWorkRows.flatMap((rows, row) =>
        rows.includes(workRow) ? getAuthorAt(row) : [],
      );
    },
    getAuthorWorkIds(authorId) {
      const authorRow = authorRowsById.get(authorId);
      return authorRow === undefined ? [] : authorWorkRows[authorRow].map(row => workIds[row]);
    },
    getPopularAuthors: maxCount => authorIds.slice(0, maxCount).map((_, row) => getAuthorAt(row)),
    getCollectionWorkIds(collectionId) {
      const mask = getCollectionMask(collectionId);
      return workIds.filter((_, row) => workFacets[row] & mask);
    },
    getFeaturedWorkIds: () => snapshot.featuredWorkIds,
    isTitleShared: workId => snapshot.sharedTitleRows.includes(workRowsById.get(workId) ?? -1),
    searchWorks(query, filters = {}) {
      const { workRows, authorRows, isApproximate } = searchRows(query);
      const mask = getExclusionMask(filters);
      const rows = mask === 0 ? workRows : workRows.filter(row => (workFacets[row] & mask) === 0);
      return {
        workIds: rows.map(row => workIds[row]),
        authors: authorRows.slice(0, MAX_MATCHED_AUTHOR_COUNT).map(getAuthorAt),
        isApproximate,
      };
    },
  };
}
