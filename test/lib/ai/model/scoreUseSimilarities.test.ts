import { loadBundledModel } from '../../../../scripts/shared/nodeInferenceRuntime';
import { scoreUseSimilarities } from '../../../../src/lib/ai/model/scoreUseSimilarities';
import { createUse } from './createUse';

const use = createUse('友人に電話を[かけた]。');

test('scores a use in the same sense above a use in another', async () => {
  const [otherSense, sameSense] = await scoreUseSimilarities(await loadBundledModel(), use, [
    createUse('縁側に腰を[かけた]。'),
    createUse('夜になって会社へ電話を[かける]と、誰も出ない。'),
  ]);

  expect(sameSense).toBeGreaterThan(otherSense);
});

test('scores an identical use 1', async () => {
  const [similarity] = await scoreUseSimilarities(await loadBundledModel(), use, [use]);

  expect(similarity).toBeCloseTo(1);
});
