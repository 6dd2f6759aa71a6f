import { loadBundledModel } from '../../scripts/shared/nodeInferenceRuntime';
import type { InferenceRuntime } from '../../src/services/InferenceRuntime';
import { selectIsAiSupported } from '../../src/store/deviceSlice';
import { checkAiSupport } from '../../src/store/launchThunks';
import { findCandidates } from '../../src/store/wordLookupThunks';
import { createTestApp, type TestApp } from '../support/createTestApp';

jest.setTimeout(120_000);

const rejectCall = () => Promise.reject(new Error('Native failure'));

function launchApp(loadModel: InferenceRuntime['loadModel']): Promise<TestApp> {
  return createTestApp({ services: { inferenceRuntime: { loadModel } } });
}

async function checkSupport({ dispatch, getState }: TestApp): Promise<boolean> {
  await dispatch(checkAiSupport());
  return selectIsAiSupported(getState());
}

test('AI is supported with enough memory and a model that answers', async () => {
  expect(await checkSupport(await launchApp(loadBundledModel))).toBe(true);
});

test('a device with little memory never loads the model', async () => {
  const loadModel = jest.fn(loadBundledModel);
  const app = await launchApp(loadModel);
  app.scenario.updateSettings({ ai: 'unsupported' });
  expect(await checkSupport(app)).toBe(false);
  expect(loadModel).not.toHaveBeenCalled();
});

test.each([
  ['does not load', rejectCall],
  ['loads but does not run', async () => ({ runModel: rejectCall })],
])('AI is unsupported if the model %s', async (_, loadModel) => {
  expect(await checkSupport(await launchApp(loadModel))).toBe(false);
});

test('AI is unsupported if the memory cannot be read', async () => {
  const app = await launchApp(loadBundledModel);
  jest.spyOn(app.services.deviceCapabilities, 'getTotalMemoryBytes').mockImplementation(rejectCall);
  expect(await checkSupport(app)).toBe(false);
});

test('the model orders a lookup only once it is available, and at no charge', async () => {
  const app = await launchApp(loadBundledModel);
  const reorderCandidates = jest.spyOn(app.services.aiEngine, 'reorderCandidates');
  const lookUp = () => app.dispatch(findCandidates({ text: '灯台を待つ。' }, { offset: 0 }));
  await lookUp();
  await checkSupport(app);
  await lookUp();
  expect(reorderCandidates).toHaveBeenCalledTimes(1);
  expect(app.getState().ai.days).toEqual([]);
});
