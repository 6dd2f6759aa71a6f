import type { Tensor as OnnxTensor } from 'onnxruntime-react-native';
import { NativeModules, Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { InferenceRuntime, Tensor } from '../services/InferenceRuntime';
import { installAndroidAsset } from './androidAssets';

const MODEL_NAME = 'context-model.onnx';

/**
 * The library installs its native binding on import and throws if that fails. Metro treats an
 * error in a module's initialization as fatal, so the binding is installed before the import.
 */
function loadOnnxLibrary(): typeof import('onnxruntime-react-native') {
  if (!('OrtApi' in globalThis) && !NativeModules.Onnxruntime?.install()) {
    throw new Error('The ONNX Runtime binding cannot be installed on this device.');
  }
  return require('onnxruntime-react-native');
}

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
      const onnx = loadOnnxLibrary();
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
