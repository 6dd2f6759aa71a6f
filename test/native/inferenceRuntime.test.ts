import { bundleAndroidAsset } from './support/nativeFileSystem';
import { registerNativeModule, setPlatform } from './support/platform';

import { createInferenceRuntime } from '../../src/native/inferenceRuntime';

type NativeTensor = { type: string; data: Int32Array; dims: number[] };
type TensorConstructor = new (type: string, data: unknown, dims: number[]) => unknown;

let OnnxTensor: TensorConstructor;

const nativeSession = {
  inputMetadata: [{ name: 'ids', isTensor: true, type: 6, shape: [2], symbolicDimensions: [''] }],
  outputMetadata: [
    { name: 'scores', isTensor: true, type: 1, shape: [2], symbolicDimensions: [''] },
  ],
  loadModel: jest.fn(),
  // Like the binding, reads the input's buffer from its start.
  run: jest.fn(async ({ ids }: Record<string, NativeTensor>) => ({
    scores: new OnnxTensor(
      'float32',
      Float32Array.from(new Int32Array(ids.data.buffer, 0, 2)),
      ids.dims,
    ),
  })),
};

const binding = {
  listSupportedBackends: () => [{ name: 'cpu' }],
  createInferenceSession: () => nativeSession,
  initOrtOnce(_logLevel: number, constructor: TensorConstructor) {
    OnnxTensor = constructor;
  },
};

const nativeOnnx = registerNativeModule('Onnxruntime', {
  install: jest.fn(() => Reflect.set(globalThis, 'OrtApi', binding)),
});

beforeEach(() => setPlatform('ios'));
afterEach(() => Reflect.deleteProperty(globalThis, 'OrtApi'));

test('the binding is not installed before the model is loaded', () => {
  createInferenceRuntime();

  expect(nativeOnnx.install).not.toHaveBeenCalled();
});

test('a device that cannot install the binding rejects', async () => {
  nativeOnnx.install.mockReturnValueOnce(false);

  await expect(createInferenceRuntime().loadModel()).rejects.toThrow('cannot be installed');
});

test('iOS loads the model from its bundle', async () => {
  await createInferenceRuntime().loadModel();

  expect(nativeSession.loadModel.mock.calls[0][0]).toBe('/bundle/Fumikura.app/context-model.onnx');
});

test('Android loads the verified copy of the model', async () => {
  setPlatform('android');
  const checksum = bundleAndroidAsset('context-model.onnx', 'weights');
  await createInferenceRuntime().loadModel();

  expect(nativeSession.loadModel.mock.calls[0][0]).toBe(
    `/app/files/assets/context-model.onnx/${checksum}`,
  );
});

test('an input that is a view into a larger buffer reaches the model intact', async () => {
  const session = await createInferenceRuntime().loadModel();
  const ids = { data: Int32Array.of(9, 9, 3, 4).subarray(2), dimensions: [2] };

  expect(await session.runModel({ ids })).toEqual({
    scores: { data: Float32Array.of(3, 4), dimensions: [2] },
  });
});
