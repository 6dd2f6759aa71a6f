import { encodeReading } from './encodeCandidate';
import { scoreCandidates } from './scoreCandidates';
import type { ContextModel } from './types';

/** 角 is read つの in the first sentence and かど in the second. */
const TEST_SENTENCES = ['牛の頭には二本の角が生えている。', '次の町の角を右へ曲がった。'];
const TEST_KANJI = '角';
const TEST_READINGS = ['つの', 'かど'];

/** The launch check: true if the model runs and tells two readings apart by their contexts. */
export async function verifyModel(model: ContextModel): Promise<boolean> {
  const candidates = TEST_READINGS.map(reading => encodeReading(TEST_KANJI, reading));
  const queries = TEST_SENTENCES.map(text => {
    const start = text.indexOf(TEST_KANJI);
    return { use: { text, start, end: start + TEST_KANJI.length }, candidates };
  });
  try {
    const [results] = await scoreCandidates(model, [queries]);
    return results.every(({ scores }, index) => scores[index].fit > scores[1 - index].fit);
  } catch {
    return false;
  }
}
