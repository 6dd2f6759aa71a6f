import { getVolumeNumber } from '../../src/lib/catalogue/editions';
import type { Work } from '../../src/lib/catalogue/types';

/** Redistributes the ranks of each numbered series, so that its volumes are listed in order. */
export function orderVolumes<Entry extends Work>(works: Entry[]): Entry[] {
  const volumesBySeries = new Map<string, Entry[]>();
  for (const work of works.filter(candidate => getVolumeNumber(candidate) !== null)) {
    const seriesKey = [work.authorId, work.title, work.orthography].join('\t');
    volumesBySeries.set(seriesKey, [...(volumesBySeries.get(seriesKey) ?? []), work]);
  }
  const replacements = new Map<Entry, Entry>();
  for (const volumes of volumesBySeries.values()) {
    const ranks = volumes
      .flatMap(work => work.popularityRank ?? [])
      .sort((left, right) => left - right);
    [...volumes]
      .sort((left, right) => (getVolumeNumber(left) ?? 0) - (getVolumeNumber(right) ?? 0))
      .forEach((work, index) =>
        replacements.set(volumes[index], { ...work, popularityRank: ranks[index] ?? null }),
      );
  }
  return works.map(work => replacements.get(work) ?? work);
}
