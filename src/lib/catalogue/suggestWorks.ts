import {
  getLaterVolumes,
  getVolumeNumber,
  getWorks,
  hasSameTitle,
  isSameWork,
  pickDistinctWorks,
} from './editions';
import type { Catalogue, Filters, Work } from './types';

const SUGGESTION_COUNT = 3;
/** Leaves one suggestion for a different author. */
const MAX_SAME_AUTHOR_COUNT = 2;

interface SuggestionRequest {
  catalogue: Catalogue;
  /** The work that was just finished. */
  work: Work;
  /** Works that the user has started or finished. */
  excludedWorkIds: string[];
}

/** Suggests the next volume, then popular works by the same author, then in the same category. */
export function suggestWorks({ catalogue, work, excludedWorkIds }: SuggestionRequest): Work[] {
  const readWorks = [work, ...getWorks(catalogue, excludedWorkIds)];
  const isRead = (candidate: Work) => readWorks.some(other => isSameWork(candidate, other));
  const suggestions = getLaterVolumes(catalogue, work)
    .filter(volume => !isRead(volume))
    .slice(0, 1);

  function addSuggestions(workIds: string[], totalCount: number, isEligible = (_: Work) => true) {
    const isExcluded = (candidate: Work) =>
      !isEligible(candidate) ||
      (getVolumeNumber(candidate) ?? 1) > 1 ||
      [work, ...suggestions].some(other => hasSameTitle(candidate, other)) ||
      isRead(candidate);
    const maxCount = totalCount - suggestions.length;
    suggestions.push(...pickDistinctWorks({ catalogue, workIds, maxCount, isExcluded }));
  }

  // Someone who reads historical kana reads modern kana too, but not the reverse.
  const isReadable = (candidate: Work) =>
    work.orthography === 'historical' || candidate.orthography === 'modern';
  const getWorkIds = (filters: Partial<Filters>) => catalogue.searchWorks('', filters).workIds;
  const authorWorkIds = catalogue.getAuthorWorkIds(work.authorId);
  addSuggestions(authorWorkIds, MAX_SAME_AUTHOR_COUNT, isReadable);
  addSuggestions(
    getWorkIds({ category: [work.category] }),
    SUGGESTION_COUNT,
    candidate => isReadable(candidate) && candidate.authorId !== work.authorId,
  );
  addSuggestions(authorWorkIds, SUGGESTION_COUNT);
  addSuggestions(getWorkIds({}), SUGGESTION_COUNT);
  return suggestions;
}
