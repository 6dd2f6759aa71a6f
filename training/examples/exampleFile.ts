import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { CANDIDATE_FEATURE_COUNT } from '../../src/lib/ai/model/encodeCandidate';
import { CONTEXT_LAYOUT, encodeContext } from '../../src/lib/ai/model/encodeContext';
import { hashFeature } from '../../src/lib/ai/model/hashFeature';
import type { WordUse } from '../../src/lib/ai/model/types';

export interface Example {
  use: WordUse;
  /** The encoded correct answer. */
  candidate: number[];
  /** Answers of examples in the same group compete with each other. */
  group: string;
  isRunningText?: boolean;
}

const BUFFER_LENGTH = 1 << 20;

/** Writes rows of int32: context features, candidate features, group hash, isRunningText. */
export function writeExamples(filePath: string, examples: Iterable<Example>): void {
  const descriptor = openSync(filePath, 'w');
  const buffer = new Int32Array(BUFFER_LENGTH);
  let length = 0;
  for (const { use, candidate, group, isRunningText = false } of examples) {
    const row = encodeContext(use).concat(candidate, hashFeature(0, group), Number(isRunningText));
    if (length + row.length > BUFFER_LENGTH) {
      writeSync(descriptor, buffer.subarray(0, length));
      length = 0;
    }
    buffer.set(row, length);
    length += row.length;
  }
  writeSync(descriptor, buffer.subarray(0, length));
  closeSync(descriptor);
}

/** Tells the Python code where each section of a row lies. */
export function writeLayout(filePath: string): void {
  const layout = { ...CONTEXT_LAYOUT, candidateCount: CANDIDATE_FEATURE_COUNT };
  writeFileSync(filePath, JSON.stringify(layout));
}
