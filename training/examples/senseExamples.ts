import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { getOrCreate, groupBy } from '../../scripts/dictionary/collections';
import { encodeSense } from '../../src/lib/ai/model/encodeCandidate';
import { hashFeature } from '../../src/lib/ai/model/hashFeature';
import type { WordUse } from '../../src/lib/ai/model/types';
import { findEntries } from '../../src/lib/dictionary/findEntries';
import { segmentText } from '../../src/lib/dictionary/segmentText';
import type { Dictionary } from '../../src/lib/dictionary/types';
import type { Example } from './exampleFile';
import { sampleEvenly, type Split } from './trainingWorks';

export interface SenseLabel {
  sentence: string;
  start: number;
  end: number;
  headword: string;
  reading: string;
  edictSense: number;
}

const HELD_OUT_MODULUS = 16;
const SAMPLE_INTERVAL = 5;
/** Inferred labels are noisy, so their number grows only with the root of the unlabelled uses. */
const DEFAULT_LABEL_WEIGHT = 0.2;

export function getEntryKey({ headword, reading }: SenseLabel): string {
  return `${headword} ${reading}`;
}

export function readSenseLabels(sensesPath: string, split: Split): SenseLabel[] {
  const isHeldOut = (label: SenseLabel) => hashFeature(0, label.sentence) % HELD_OUT_MODULUS === 0;
  return gunzipSync(readFileSync(sensesPath))
    .toString('utf8')
    .trim()
    .split('\n')
    .map((line): SenseLabel => JSON.parse(line))
    .filter(label => isHeldOut(label) === (split === 'heldOut'));
}

/** Returns the uses that no label covers in a sample of the sentences, by entry id. */
async function findUnlabelledUses(dictionary: Dictionary, labels: SenseLabel[]) {
  const sentences = [...groupBy(labels, label => label.sentence)];
  const usesByEntryId = new Map<number, WordUse[]>();
  for (const [text, textLabels] of sampleEvenly(
    sentences,
    Math.ceil(sentences.length / SAMPLE_INTERVAL),
  )) {
    for (const { start, end, entry } of await segmentText(dictionary, { text })) {
      if (entry && !textLabels.some(label => label.start < end && start < label.end)) {
        getOrCreate(usesByEntryId, entry.id, () => []).push({ text, start, end });
      }
    }
  }
  return usesByEntryId;
}

/**
 * For many words the corpus marks only the unusual senses: the one label of 読む is "to guess".
 * Such a word gets some of its unlabelled uses as sense 1, so that the context has to decide.
 */
async function inferDefaultLabels(dictionary: Dictionary, labels: SenseLabel[]) {
  const usesByEntryId = await findUnlabelledUses(dictionary, labels);
  const defaultLabels: SenseLabel[] = [];
  for (const group of groupBy(labels, getEntryKey).values()) {
    const firstSenseCount = group.filter(label => label.edictSense === 1).length;
    const [entry] =
      2 * firstSenseCount < group.length ? await findEntries(dictionary, group[0]) : [];
    const uses = (entry && usesByEntryId.get(entry.id)) ?? [];
    const unlabelledCount = uses.length * SAMPLE_INTERVAL;
    if (unlabelledCount > group.length) {
      const count = Math.round(DEFAULT_LABEL_WEIGHT * Math.sqrt(group.length * unlabelledCount));
      for (const { text, start, end } of sampleEvenly(uses, count)) {
        defaultLabels.push({ ...group[0], sentence: text, start, end, edictSense: 1 });
      }
    }
  }
  return defaultLabels;
}

export async function listSenseExamples(
  dictionary: Dictionary,
  sensesPath: string,
): Promise<Example[]> {
  const labels = readSenseLabels(sensesPath, 'training');
  return labels.concat(await inferDefaultLabels(dictionary, labels)).map(label => ({
    use: { text: label.sentence, start: label.start, end: label.end },
    candidate: encodeSense(label.headword, label.reading, label.edictSense),
    group: getEntryKey(label),
  }));
}
