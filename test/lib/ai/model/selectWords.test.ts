import { loadBundledModel } from '../../../../scripts/shared/nodeInferenceRuntime';
import { findMissingRubies, selectWords } from '../../../../src/lib/ai/model/selectWords';
import { getDictionary } from './bundledData';
import { segmentIntoCandidates } from '../../../../src/lib/dictionary/segmentText';
import type { Passage } from '../../../../src/lib/dictionary/types';

async function listAddedReadings(passage: Passage): Promise<string[]> {
  const candidateLists = await segmentIntoCandidates(await getDictionary(), passage);
  const words = await selectWords(await loadBundledModel(), passage, candidateLists);
  return words.flatMap(word => findMissingRubies(passage, word)).map(ruby => ruby.reading);
}

test('reads one kanji in two ways within a passage', async () => {
  const text = '町の角を曲がると、角の生えた牛がいた。';

  expect(await listAddedReadings({ text })).toEqual(['まち', 'かど', 'ま', 'つの', 'は', 'うし']);
});

test("gives a common word its ordinary reading, not an author's", async () => {
  expect(await listAddedReadings({ text: '母親の思想' })).toEqual(['ははおや', 'しそう']);
});

test("adds no reading to a word with the author's ruby", async () => {
  const passage = { text: '山の雪', rubies: [{ start: 0, end: 1, reading: 'やま' }] };

  expect(await listAddedReadings(passage)).toEqual(['ゆき']);
});

test('adds nothing to a passage without kanji', async () => {
  expect(await listAddedReadings({ text: 'ゆっくりとあるく。' })).toEqual([]);
});
