import { chunkDocument } from './chunkDocument';
import { CorruptWorkError } from './CorruptWorkError';
import type { StoredWork, WorkDocument } from './types';

/** Serves a document without storing it. It has no figure files. */
export function createMemoryWork(document: WorkDocument): StoredWork {
  const { index, chunks } = chunkDocument(document);
  return {
    index,
    async readChunk(chunkIndex) {
      if (!chunks[chunkIndex]) {
        throw new CorruptWorkError(`chunkIndex is ${chunkIndex}; the work has ${chunks.length}`);
      }
      return chunks[chunkIndex];
    },
    getFigureUri: async () => null,
  };
}
