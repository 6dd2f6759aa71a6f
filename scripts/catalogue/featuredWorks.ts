import { getVolumeNumber, hasSameTitle } from '../../src/lib/catalogue/editions';
import type { Category, Work } from '../../src/lib/catalogue/types';
import { getLengthBand } from '../../src/lib/catalogue/workFacts';

const FEATURED_WORK_COUNT = 180;
const MAX_WORKS_PER_AUTHOR = 14;
const MIN_CHAR_COUNT = 1500;
const FEATURED_CATEGORIES: Category[] = ['fiction', 'children', 'essay'];

function isCandidate(work: Work): boolean {
  return (
    work.popularityRank !== null &&
    work.orthography === 'modern' &&
    FEATURED_CATEGORIES.includes(work.category) &&
    getVolumeNumber(work) === null &&
    (work.charCount ?? 0) >= MIN_CHAR_COUNT &&
    getLengthBand(work.charCount) !== 'long'
  );
}

/** Returns the most read works that fit in a day, with each author's spread evenly over the list. */
export function selectFeaturedWorkIds(works: Work[]): string[] {
  const candidates = works
    .filter(isCandidate)
    .sort((left, right) => (left.popularityRank ?? 0) - (right.popularityRank ?? 0));
  const worksByAuthorId = new Map<string, Work[]>();
  let selectedCount = 0;
  for (const work of candidates) {
    const authorWorks = worksByAuthorId.get(work.authorId) ?? [];
    const isNewTitle = !authorWorks.some(other => hasSameTitle(work, other));
    if (
      selectedCount < FEATURED_WORK_COUNT &&
      authorWorks.length < MAX_WORKS_PER_AUTHOR &&
      isNewTitle
    ) {
      worksByAuthorId.set(work.authorId, [...authorWorks, work]);
      selectedCount++;
    }
  }
  return [...worksByAuthorId.values()]
    .flatMap((authorWorks, authorIndex) => {
      const phase = authorIndex / worksByAuthorId.size;
      return authorWorks.map(({ id }, index) => ({
        id,
        position: (index + phase) / authorWorks.length,
      }));
    })
    .sort((left, right) => left.position - right.position)
    .map(({ id }) => id);
}
