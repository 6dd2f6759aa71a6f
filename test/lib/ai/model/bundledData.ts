import { openBundledDictionary } from '../../../../scripts/dictionary/openDictionary';
import { loadBundledModel } from '../../../../scripts/shared/nodeInferenceRuntime';
import { memoizeAsync } from '../../../../src/lib/async/memoizeAsync';

const LOAD_TIMEOUT_MILLISECONDS = 60_000;

export const getDictionary = memoizeAsync(openBundledDictionary);

// Loading takes seconds on a busy machine, which must not count against the first test.
beforeAll(() => Promise.all([getDictionary(), loadBundledModel()]), LOAD_TIMEOUT_MILLISECONDS);
