import { createSliceTimer } from '../async/createSliceTimer';
import { throwIfAborted } from '../async/task';
import type { Paragraph, StoredWork } from '../document/types';

const SLICE_DURATION_MS = 8;

/** Visits every chunk in order, until visit returns false, and lets the event loop run meanwhile. */
export async function scanChunks(
  work: StoredWork,
  visit: (paragraphs: Paragraph[]) => boolean,
  signal?: AbortSignal,
): Promise<void> {
  const waitIfSliceEnded = createSliceTimer(SLICE_DURATION_MS);
  for (let chunkIndex = 0; chunkIndex < work.index.chunkOffsets.length; chunkIndex += 1) {
    const paragraphs = await work.readChunk(chunkIndex);
    throwIfAborted(signal);
    if (!visit(paragraphs)) {
      return;
    }
    await waitIfSliceEnded();
  }
}
