import { loadBundledModel } from '../../../../scripts/shared/nodeInferenceRuntime';
import { createCandidateRanker } from '../../../../src/lib/ai/model/rankCandidates';
import { getDictionary } from './bundledData';
import { lookupWord } from '../../../../src/lib/dictionary/lookupWord';
import type { Ruby } from '../../../../src/lib/dictionary/types';
import { createUse } from './createUse';

async function lookupWithModel(markedText: string, rubies: Ruby[] = []) {
  const { text, start } = createUse(markedText);
  return lookupWord(await getDictionary(), {
    passage: { text, rubies },
    offset: start,
    reorderCandidates: createCandidateRanker(await loadBundledModel()),
  });
}

test.each([
  ['鹿の頭に大きな[角]がある。', 'つの'],
  ['横町の[角]を曲がると酒屋がある。', 'かど'],
  ['借りた[金]を払ってしまった。', 'かね'],
  ['[金]と銀の飾りが光っている。', 'きん'],
])('reads %s as %s', async (markedText, expectedReading) => {
  const [best] = await lookupWithModel(markedText);

  expect(best.reading).toBe(expectedReading);
});

test.each([
  ['川へ出て、[はし]を渡って村へ行く。', '橋'],
  ['茶碗を持ち、[はし]で飯を食う。', '箸'],
])('finds the homophone of %s: %s', async (markedText, expectedSpelling) => {
  const [best] = await lookupWithModel(markedText);

  expect(best.entry?.spellings).toContain(expectedSpelling);
});

test('keeps the whole inflected word as the match', async () => {
  const [best] = await lookupWithModel('押入を[開]けなかった。');

  expect(best).toMatchObject({ surface: '開けなかった', reading: 'あける' });
});

test('keeps a particle first', async () => {
  const [best] = await lookupWithModel('山[から]雲が下りる。');

  expect(best.entry?.senses[0].partsOfSpeech).toContain('particle');
});

test("leaves the author's ruby in charge", async () => {
  const [best] = await lookupWithModel('横町の[角]を曲がる。', [
    { start: 3, end: 4, reading: 'つの' },
  ]);

  expect(best.reading).toBe('つの');
});
