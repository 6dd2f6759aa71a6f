import { selectSenses } from '../../src/lib/ai/model/selectSenses';
import { memoizeAsync } from '../../src/lib/async/memoizeAsync';
import { findEntries } from '../../src/lib/dictionary/findEntries';
import { openBundledDictionary } from '../dictionary/openDictionary';
import { loadBundledModel } from '../shared/nodeInferenceRuntime';

interface SenseRequest {
  sentence: string;
  start: number;
  end: number;
  headword: string;
  reading: string;
}

const getDictionary = memoizeAsync(openBundledDictionary);

/** Responds with a null senseNumber if the dictionary lacks the word. */
export async function handleRequest({ sentence, start, end, headword, reading }: SenseRequest) {
  const [entry] = await findEntries(await getDictionary(), { headword, reading });
  if (!entry) {
    return { senseNumber: null };
  }
  const use = { text: sentence, start, end };
  const [{ rankedSenses }] = await selectSenses(await loadBundledModel(), [{ use, entry }]);
  return { senseNumber: rankedSenses[0].sense.number };
}
