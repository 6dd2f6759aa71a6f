import type { WordUse } from '../../../../src/lib/ai/model/types';

/** Reads a sentence in which square brackets mark the word. */
export function createUse(markedText: string): WordUse {
  return {
    text: markedText.replace(/[[\]]/g, ''),
    start: markedText.indexOf('['),
    end: markedText.indexOf(']') - 1,
  };
}
