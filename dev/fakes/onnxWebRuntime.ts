import type * as Ort from 'onnxruntime-web';
import type { InferenceRuntime, Tensor } from '../../src/services/InferenceRuntime';

interface OnnxWebRuntimeOptions {
  /** Imported in Node; loaded by a script tag in the preview. */
  ort: typeof Ort;
  readModelBytes(): Promise<Uint8Array>;
}

function mapValues<From, To>(record: Record<string, From>, convert: (value: From) => To) {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convert(value)]));
}

/** Runs the phone's model file on WebAssembly. */
export function createOnnxWebRuntime({
  ort,
  readModelBytes,
}: OnnxWebRuntimeOptions): InferenceRuntime {
  // Plain arrays, because ort rejects the typed arrays of Jest's sandbox.
  const toOrtTensor = ({ data, dimensions }: Tensor) =>
    new ort.Tensor(data instanceof Int32Array ? 'int32' : 'float32', Array.from(data), dimensions);
  const fromOrtTensor = ({ data, dims }: Ort.Tensor): Tensor => ({
    data: data as Tensor['data'],
    dimensions: dims,
  });

  return {
    async loadModel() {
      // Worker threads need cross-origin isolation in a browser, and keep a Node process alive.
      ort.env.wasm.numThreads = 1;
      const session = await ort.InferenceSession.create(await readModelBytes());
      return {
        async runModel(inputs) {
          return mapValues(await session.run(mapValues(inputs, toOrtTensor)), fromOrtTensor);
        },
      };
    },
  };
}
