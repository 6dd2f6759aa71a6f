import { statSync } from 'node:fs';
import { BUNDLED_MODEL_PATH } from '../../../../scripts/shared/nodeInferenceRuntime';

const MAX_BYTE_COUNT = 25_000_000;

test('the bundled model is within its size limit', () => {
  expect(statSync(BUNDLED_MODEL_PATH).size).toBeLessThanOrEqual(MAX_BYTE_COUNT);
});
