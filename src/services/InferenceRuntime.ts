export interface Tensor {
  data: Float32Array | Int32Array;
  dimensions: readonly number[];
}

export interface InferenceSession {
  runModel(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
}

export interface InferenceRuntime {
  /** Loads the bundled ONNX model. Rejects if the device cannot run it. */
  loadModel(): Promise<InferenceSession>;
}
