import { createCandidateRanker } from '../../src/lib/ai/model/rankCandidates';
import { memoizeAsync } from '../../src/lib/async/memoizeAsync';
import { lookupWord } from '../../src/lib/dictionary/lookupWord';
import type { Ruby } from '../../src/lib/dictionary/types';
import { KANJI_CHARACTERS } from '../../src/lib/japanese/scripts';
import { openBundledDictionary } from '../dictionary/openDictionary';
import { loadBundledModel } from '../shared/nodeInferenceRuntime';

interface LookupRequest {
  sentence: string;
  offset: number;
  /** A string is the reading of the run of kanji at offset. */
  ruby?: string | Ruby | Ruby[] | null;
  isModelEnabled?: boolean;
}

const KANJI_RUN_PATTERN = new RegExp(`[${KANJI_CHARACTERS}]+`, 'gu');

const getDictionary = memoizeAsync(openBundledDictionary);

function getRubies({ sentence, offset, ruby }: LookupRequest): Ruby[] {
  if (typeof ruby !== 'string') {
    return [ruby ?? []].flat();
  }
  return [...sentence.matchAll(KANJI_RUN_PATTERN)]
    .map(({ 0: run, index }) => ({ start: index, end: index + run.length, reading: ruby }))
    .filter(({ start, end, reading }) => reading !== '' && start <= offset && offset < end);
}

export async function handleRequest(request: LookupRequest) {
  const passage = { text: request.sentence, rubies: getRubies(request) };
  const [candidate] = await lookupWord(await getDictionary(), {
    passage,
    offset: request.offset,
    reorderCandidates: request.isModelEnabled
      ? createCandidateRanker(await loadBundledModel())
      : undefined,
  });
  if (!candidate) {
    return null;
  }
  const { start, end, headword, reading, surfaceReading } = candidate;
  return { start, end, headword, reading, surfaceReading };
}
