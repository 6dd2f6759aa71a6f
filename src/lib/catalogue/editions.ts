import { normalizeSearchText } from '../japanese/searchText';
import type { Catalogue, Work } from './types';

/** The archive numbers the volumes of a series in their subtitles: "01 桐壺". */
const VOLUME_NUMBER = /^(\d+)\s/;
/** Editions in different orthographies differ in length by less than this ratio. */
const MIN_EDITION_LENGTH_RATIO = 0.85;

export function getWorks(catalogue: Catalogue, workIds: string[]): Work[] {
  return workIds.flatMap(workId => catalogue.getWork(workId) ?? []);
}

export function getVolumeNumber(work: Work): number | null {
  const match = VOLUME_NUMBER.exec(work.subtitle);
  return match ? Number(match[1]) : null;
}

function isSameText(left: string, right: string): boolean {
  return left === right || normalizeSearchText(left) === normalizeSearchText(right);
}

function hasSimilarLength({ charCount: left }: Work, { charCount: right }: Work): boolean {
  if (left === null || right === null) {
    return true;
  }
  return Math.min(left, right) >= Math.max(left, right) * MIN_EDITION_LENGTH_RATIO;
}

/** A title may be spelled differently (或る女, 或女), but 鼻 and 花 only share their reading. */
export function hasSameTitle(left: Work, right: Work): boolean {
  if (left.authorId !== right.authorId) {
    return false;
  }
  return (
    left.title === right.title ||
    (left.titleKana === right.titleKana &&
      (isSameText(left.title, right.title) || hasSimilarLength(left, right)))
  );
}

/** True for the same work and for its other orthographies, source editions and translations. */
export function isSameWork(left: Work, right: Work): boolean {
  if (!hasSameTitle(left, right) || getVolumeNumber(left) !== getVolumeNumber(right)) {
    return false;
  }
  const hasOneSubtitle = left.subtitle === '' || right.subtitle === '';
  return (
    isSameText(left.subtitle, right.subtitle) || (hasOneSubtitle && hasSimilarLength(left, right))
  );
}

/** Returns the first maxCount works of workIds that differ in title and are not excluded. */
export function pickDistinctWorks({
  catalogue,
  workIds,
  maxCount,
  isExcluded,
}: {
  catalogue: Catalogue;
  workIds: string[];
  maxCount: number;
  isExcluded?: (work: Work) => boolean;
}): Work[] {
  const works: Work[] = [];
  for (let index = 0; index < workIds.length && works.length < maxCount; index++) {
    const work = catalogue.getWork(workIds[index]);
    if (work && !isExcluded?.(work) && !works.some(other => hasSameTitle(work, other))) {
      works.push(work);
    }
  }
  return works;
}

function getWorksWithSameTitle(catalogue: Catalogue, work: Work): Work[] {
  const authorWorks = getWorks(catalogue, catalogue.getAuthorWorkIds(work.authorId));
  return authorWorks.filter(other => other.id !== work.id && hasSameTitle(work, other));
}

export function getOtherEditions(catalogue: Catalogue, work: Work): Work[] {
  return getWorksWithSameTitle(catalogue, work).filter(other => isSameWork(work, other));
}

/** Returns the later volumes of the series in order, the same orthography first within a volume. */
export function getLaterVolumes(catalogue: Catalogue, work: Work): Work[] {
  const volumeNumber = getVolumeNumber(work) ?? Infinity;
  const getSortKey = (other: Work) =>
    (getVolumeNumber(other) ?? 0) * 2 + Number(other.orthography !== work.orthography);
  return getWorksWithSameTitle(catalogue, work)
    .filter(other => (getVolumeNumber(other) ?? 0) > volumeNumber)
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}
