import type { Tensor as OnnxTensor } from 'onnxruntime-react-native';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { InferenceRuntime, Tensor } from '../services/InferenceRuntime';
import { installAndroidAsset } from './androidAssets';

const MODEL_NAME = 'context-model.onnx';

async function getModelPath(): Promise<string> {
  return Platform.OS === 'ios'
    ? `${RNFS.MainBundlePath}/${MODEL_NAME}`
    : `${RNFS.DocumentDirectoryPath}/${await installAndroidAsset(MODEL_NAME)}`;
}

function convertOutput(name: string, { data, dims, type }: OnnxTensor): Tensor {
  if (data instanceof Float32Array || data instanceof Int32Array) {
    return { data, dimensions: dims };
  }
  throw new Error(`Output "${name}" has type ${type}; expected float32 or int32.`);
}

export function createInferenceRuntime(): InferenceRuntime {
  return {
    async loadModel() {
      // The library installs its native binding on import, which must not happen at launch.
      const onnx: typeof import('onnxruntime-react-native') = require('onnxruntime-react-native');
      const session = await onnx.InferenceSession.create(await getModelPath());
      return {
        async runModel(inputs) {
          const feeds = Object.entries(inputs).map(([name, { data, dimensions }]) => [
            name,
            // The binding ignores byteOffset, so a view into a larger buffer must be copied.
            new onnx.Tensor(
              data instanceof Int32Array ? 'int32' : 'float32',
              data.slice(),
              dimensions,
            ),
          ]);
          const outputs = await session.run(Object.fromEntries(feeds));
          return Object.fromEntries(
            Object.entries(outputs).map(([name, tensor]) => [name, convertOutput(name, tensor)]),
          );
        },
      };
    },
  };
}
