import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createOnnxWebRuntime } from '../../dev/fakes/onnxWebRuntime';
import { memoizeAsync } from '../../src/lib/async/memoizeAsync';
import type { InferenceRuntime } from '../../src/services/InferenceRuntime';

export const BUNDLED_MODEL_PATH = path.join(__dirname, '../../assets/model/context-model.onnx');

export function createNodeInferenceRuntime(): InferenceRuntime {
  // Node's own loader, because Jest's cannot run the dynamic import() with which ort loads its backend.
  const ort = process.getBuiltinModule('node:module').createRequire(__filename)('onnxruntime-web');
  return createOnnxWebRuntime({ ort, readModelBytes: () => readFile(BUNDLED_MODEL_PATH) });
}

/** Loads the model once in a process. */
export const loadBundledModel = memoizeAsync(() => createNodeInferenceRuntime().loadModel());
