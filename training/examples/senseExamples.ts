import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { encodeSense } from '../../src/lib/ai/model/encodeCandidate';
import { hashFeature } from '../../src/lib/ai/model/hashFeature';
import type { Example } from './exampleFile';
import type { Split } from './trainingWorks';

export interface SenseLabel {
  sentence: string;
  start: number;
  end: number;
  headword: string;
  reading: string;
  edictSense: number;
}

const HELD_OUT_MODULUS = 16;

export function readSenseLabels(sensesPath: string, split: Split): SenseLabel[] {
  const isHeldOut = (label: SenseLabel) => hashFeature(0, label.sentence) % HELD_OUT_MODULUS === 0;
  return gunzipSync(readFileSync(sensesPath))
    .toString('utf8')
    .trim()
    .split('\n')
    .map((line): SenseLabel => JSON.parse(line))
    .filter(label => isHeldOut(label) === (split === 'heldOut'));
}

export function listSenseExamples(sensesPath: string): Example[] {
  return readSenseLabels(sensesPath, 'training').map(
    ({ sentence, start, end, headword, reading, edictSense }) => ({
      use: { text: sentence, start, end },
      candidate: encodeSense(headword, reading, edictSense),
      group: `${headword} ${reading}`,
    }),
  );
}
