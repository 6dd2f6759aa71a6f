import { loadBundledModel } from '../../../../scripts/shared/nodeInferenceRuntime';
import type { ContextModel } from '../../../../src/lib/ai/model/types';
import { verifyModel } from '../../../../src/lib/ai/model/verifyModel';

test('accepts the bundled model', async () => {
  expect(await verifyModel(await loadBundledModel())).toBe(true);
});

test('refuses a model whose inference fails', async () => {
  const model: ContextModel = { runModel: () => Promise.reject(new Error('Out of memory')) };

  expect(await verifyModel(model)).toBe(false);
});

test('refuses a model that runs but answers with zeros', async () => {
  const bundledModel = await loadBundledModel();
  const model: ContextModel = {
    async runModel(inputs) {
      const outputs = await bundledModel.runModel(inputs);
      outputs.scores.data.fill(0);
      return outputs;
    },
  };

  expect(await verifyModel(model)).toBe(false);
});
