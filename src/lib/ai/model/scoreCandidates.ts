import { CANDIDATE_FEATURE_COUNT } from './encodeCandidate';
import { encodeContext } from './encodeContext';
import type { ContextModel, ModelTensor, WordUse } from './types';

export interface Query {
  use: WordUse;
  /** Encoded by the functions of encodeCandidate.ts. */
  candidates: number[][];
}

/** What the model says of one candidate. The numbers are log odds. */
export interface CandidateScores {
  /** How well the candidate's vector matches the context vector. */
  fit: number;
  /** Added to fit, for a reading that an author found worth annotating. */
  sparseRubyEvidence: number;
  /** Added to fit, for a reading in running text. */
  runningTextEvidence: number;
  senseEvidence: number;
  /** True for a reading or sense that occurs in the training labels. */
  isAttested: boolean;
  /** All zeros if the model does not know the candidate. */
  vector: Float32Array;
}

export interface QueryResult {
  contextVector: Float32Array;
  scores: CandidateScores[];
}

function createMatrix(rows: number[][], width: number): ModelTensor {
  const data = new Int32Array(rows.length * width);
  rows.forEach((row, index) => data.set(row, index * width));
  return { data, dimensions: [rows.length, width] };
}

function getRow({ data, dimensions: [, width] }: ModelTensor, index: number): Float32Array {
  return (data as Float32Array).subarray(index * width, (index + 1) * width);
}

/** Scores the candidates of all queries in one inference. */
async function runQueries(model: ContextModel, queries: Query[]): Promise<QueryResult[]> {
  const contexts = queries.map(query => encodeContext(query.use));
  const contextIndexes = queries.flatMap((query, index) => query.candidates.map(() => index));
  const outputs = await model.runModel({
    contexts: createMatrix(contexts, contexts[0].length),
    candidates: createMatrix(
      queries.flatMap(query => query.candidates),
      CANDIDATE_FEATURE_COUNT,
    ),
    context_indexes: { data: new Int32Array(contextIndexes), dimensions: [contextIndexes.length] },
  });
  let candidateIndex = 0;
  return queries.map((query, index) => ({
    contextVector: getRow(outputs.context_vectors, index),
    scores: query.candidates.map(() => {
      const vector = getRow(outputs.candidate_vectors, candidateIndex);
      const row = getRow(outputs.scores, candidateIndex++);
      return {
        vector,
        fit: row[0],
        sparseRubyEvidence: row[1],
        runningTextEvidence: row[2],
        senseEvidence: row[3],
        isAttested: row[4] > 0,
      };
    }),
  }));
}

/** Answers several lists of queries in one inference. The result has the shape of queryLists. */
export async function scoreCandidates(
  model: ContextModel,
  queryLists: Query[][],
): Promise<QueryResult[][]> {
  const queries = queryLists.flat();
  const results = queries.length > 0 ? await runQueries(model, queries) : [];
  let resultIndex = 0;
  return queryLists.map(list => list.map(() => results[resultIndex++]));
}
