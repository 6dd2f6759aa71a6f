import { memoizeAsync } from '../../src/lib/async/memoizeAsync';
import { createMemoryWork } from '../../src/lib/document/memoryWork';
import { SpeechScript } from '../../src/lib/speech/SpeechScript';
import { openBundledDictionary } from '../dictionary/openDictionary';
import { readSource, type Source } from '../shared/readSource';

const getDictionary = memoizeAsync(openBundledDictionary);

export async function handleRequest(source: Source): Promise<{ utterances: string[] }> {
  const script = new SpeechScript(createMemoryWork(readSource(source)), await getDictionary());
  const utterances: string[] = [];
  let utterance = await script.findUtterance(0);
  while (utterance) {
    utterances.push(utterance.text);
    utterance = await script.findUtterance(utterance.end);
  }
  return { utterances };
}
