import {
  isHeldOut,
  listTrainingFiles,
  readTrainingWork,
  type TrainingWork,
} from '../../scripts/dictionary/trainingWorks';

export interface CorpusOptions {
  textDirectory: string;
  /** A JSON array of the ids of works that must not be trained on. */
  excludedIdsPath: string;
}

/** The network learns from the training split, and the rankers from the held-out split. */
export type Split = 'training' | 'heldOut';

export function* readWorks(
  { textDirectory, excludedIdsPath }: CorpusOptions,
  split: Split,
): Generator<TrainingWork> {
  for (const file of listTrainingFiles(textDirectory, excludedIdsPath)) {
    if (isHeldOut(file.workId) === (split === 'heldOut')) {
      yield readTrainingWork(file);
    }
  }
}

/** Returns at most maxCount evenly spaced items. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)],
  );
}
