import { createSliceTimer } from '../async/createSliceTimer';
import { findFloorIndex } from '../collections/findFloorIndex';
import { findChunkIndex } from '../document/readWork';
import type { Paragraph, StoredWork } from '../document/types';
import { getNextLineStart, type Line, type LineBreaker } from './LineBreaker';

/** Within a paragraph, the slice timer is checked after this many lines. */
const SLICE_CHECK_LINE_COUNT = 32;

export type Direction = 1 | -1;

/** Returns false to stop. */
type LineVisitor = (line: Line) => boolean;

function getStart({ start }: { start: number }): number {
  return start;
}

function hasLineAt({ lines }: LineBreaker, offset: number): boolean {
  return lines.length > 0 && offset < getNextLineStart(lines[lines.length - 1]);
}

/** Reads a work as lines, breaking only what it passes, and yields to the event loop in between. */
export class LineReader {
  private readonly waitIfSliceEnded: () => Promise<void> | undefined;

  constructor(
    private readonly work: StoredWork,
    private readonly getBreaker: (paragraph: Paragraph) => LineBreaker,
    sliceDurationMs: number,
  ) {
    this.waitIfSliceEnded = createSliceTimer(sliceDurationMs);
  }

  /** Visits the line that holds offset, then those after or before it. */
  async visitLines(offset: number, direction: Direction, visit: LineVisitor): Promise<void> {
    const { index } = this.work;
    let chunkIndex = findChunkIndex(index, offset);
    for (; chunkIndex in index.chunkOffsets; chunkIndex += direction) {
      const paragraphs = await this.work.readChunk(chunkIndex);
      let paragraphIndex = findFloorIndex(paragraphs, offset, getStart);
      for (; paragraphIndex in paragraphs; paragraphIndex += direction) {
        await this.waitIfSliceEnded();
        const breaker = this.getBreaker(paragraphs[paragraphIndex]);
        while (!hasLineAt(breaker, offset) && breaker.addLine()) {
          if (breaker.lines.length % SLICE_CHECK_LINE_COUNT === 0) {
            await this.waitIfSliceEnded();
          }
        }
        const { lines } = breaker;
        let lineIndex = findFloorIndex(lines, offset, getStart);
        for (
          ;
          lineIndex >= 0 && (lineIndex in lines || breaker.addLine());
          lineIndex += direction
        ) {
          if (!visit(lines[lineIndex])) {
            return;
          }
        }
      }
    }
  }
}
