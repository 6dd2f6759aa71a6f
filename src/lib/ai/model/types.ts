import type { TextRange } from '../../document/types';

/** A word in a sentence, paragraph or page; start and end are indexes into text. */
export interface WordUse extends TextRange {
  text: string;
}

export interface ModelTensor {
  data: Float32Array | Int32Array;
  dimensions: readonly number[];
}

/** A loaded context-model.onnx; the InferenceSession service satisfies it. */
export interface ContextModel {
  runModel(inputs: Record<string, ModelTensor>): Promise<Record<string, ModelTensor>>;
}
