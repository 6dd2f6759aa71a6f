import { segmentText } from '../dictionary/segmentText';
import type { Dictionary, Passage } from '../dictionary/types';
import { getPronunciationKey } from '../japanese/historicalKana';

/** Text as normalized kana, in which homophones and both orthographies are equal. */
export interface PhoneticText {
  kana: string;
  /** For each kana, the index into the source of the character that it stands for. */
  sourceIndexes: number[];
}

export async function createPhoneticText(
  dictionary: Dictionary,
  passage: Passage,
): Promise<PhoneticText> {
  let kana = '';
  const sourceIndexes: number[] = [];
  for (const { start, end, surface, surfaceReading } of await segmentText(dictionary, passage)) {
    const wordKana = getPronunciationKey(surfaceReading || surface);
    kana += wordKana;
    for (let index = 0; index < wordKana.length; index++) {
      sourceIndexes.push(start + Math.floor(((end - start) * index) / wordKana.length));
    }
  }
  return { kana, sourceIndexes };
}
