import { loadBundledModel } from '../../../../scripts/shared/nodeInferenceRuntime';
import { selectSenses } from '../../../../src/lib/ai/model/selectSenses';
import { describeSenses } from '../../../../src/lib/ai/model/senseChoices';
import { getDictionary } from './bundledData';
import { findEntries } from '../../../../src/lib/dictionary/findEntries';
import { createUse } from './createUse';

async function createRequest(markedText: string, headword: string, reading: string) {
  const [entry] = await findEntries(await getDictionary(), { headword, reading });
  return { use: createUse(markedText), entry };
}

async function selectSense(markedText: string, headword: string, reading: string) {
  const request = await createRequest(markedText, headword, reading);
  const [selection] = await selectSenses(await loadBundledModel(), [request]);
  return selection;
}

test.each([
  ['宿から母に電話を[かけた]。', 'to make (a call)'],
  ['親に苦労を[かけて]すまない。', 'to cause (somebody inconvenience, trouble, etc.)'],
])('selects the labelled sense in %s', async (markedText, expectedGloss) => {
  const { rankedSenses } = await selectSense(markedText, '掛ける', 'かける');

  expect(rankedSenses[0].sense.glosses).toContain(expectedGloss);
});

test.each([
  ['少年は手紙を[読んだ]。', '読む', 'よむ'],
  ['一人の[男]が立っていた。', '男', 'おとこ'],
  ['窓から遠い山を[見た]。', '見る', 'みる'],
])(
  'selects the usual sense in %s, which the labels hardly mark',
  async (text, headword, reading) => {
    const { rankedSenses } = await selectSense(text, headword, reading);

    expect(rankedSenses[0].sense.number).toBe(1);
  },
);

test('ignores the misnumbered labels of する', async () => {
  const { rankedSenses } = await selectSense('深く決意[した]。', '為る', 'する');

  expect(rankedSenses[0].sense.glosses.join()).toMatch(/^to do|^verbalizing suffix/);
});

test('ranks the senses of an entry without labels by the context', async () => {
  const model = await loadBundledModel();
  const requests = [
    await createRequest('荷を背負って山道を登り、[峠]の茶屋で休んだ。', '峠', 'とうげ'),
    await createRequest('医者の話では、病気も今夜が[峠]だという。', '峠', 'とうげ'),
  ];
  const [description] = await describeSenses(model, requests);
  const [literal, figurative] = (await selectSenses(model, requests)).map(
    ({ rankedSenses }) => rankedSenses.find(({ sense }) => sense.number === 1)?.probability,
  );

  expect(description.labelledFeatures).toBeNull();
  expect(literal).toBeGreaterThan(figurative ?? Infinity);
});

test('returns every sense, with probabilities that sum to 1', async () => {
  const request = await createRequest('帽子を[取った]。', '取る', 'とる');
  const [{ rankedSenses }] = await selectSenses(await loadBundledModel(), [request]);

  expect(rankedSenses).toHaveLength(request.entry.senses.length);
  expect(rankedSenses.reduce((sum, { probability }) => sum + probability, 0)).toBeCloseTo(1);
});

test('is confident about a word with one sense', async () => {
  expect(await selectSense('[蜜柑]を買う。', '蜜柑', 'みかん')).toMatchObject({
    isConfident: true,
  });
});

test('is unsure about a word with many senses and no context', async () => {
  expect(await selectSense('[掛ける]', '掛ける', 'かける')).toMatchObject({ isConfident: false });
});

test('answers an empty batch', async () => {
  expect(await selectSenses(await loadBundledModel(), [])).toEqual([]);
});
