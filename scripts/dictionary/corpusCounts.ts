import type { RubyCounts } from './countRubies';

export interface CorpusCounts {
  rubies?: Pick<RubyCounts, 'evidenceByFormId' | 'contradictionsByKey'>;
  /** How often the segmenter chose each form id, scaled to REFERENCE_WORD_COUNT words. */
  formCounts?: Map<string, number>;
}

export interface EstimationCounts extends CorpusCounts {
  entryCounts: Map<number | null, number>;
}

export const REFERENCE_WORD_COUNT = 10_000_000;

/** The share of an entry's count that an unseen variant spelling is assumed to have. */
export const VARIANT_SHARE = 0.002;

export function toCost(count: number): number {
  return Math.log(REFERENCE_WORD_COUNT / count);
}
