import { createSliceTimer } from '../async/createSliceTimer';
import { findFloorIndex } from '../collections/findFloorIndex';
import { findChunkIndex } from '../document/readWork';
import type { Paragraph, StoredWork } from '../document/types';
import { getNextLineStart, type Line, LineBreaker } from './LineBreaker';
import type { TextMetrics } from './types';

/** Within a paragraph, the slice timer is checked after this many lines. */
const SLICE_CHECK_LINE_COUNT = 32;

export type Direction = 1 | -1;

interface LineReaderInput {
  work: StoredWork;
  metrics: TextMetrics;
  breakers: {
    get(paragraph: Paragraph): LineBreaker | undefined;
    set(paragraph: Paragraph, breaker: LineBreaker): void;
  };
  sliceDurationMs: number;
}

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

  constructor(private readonly input: LineReaderInput) {
    this.waitIfSliceEnded = createSliceTimer(input.sliceDurationMs);
  }

  /** Visits the line that holds offset, then those after or before it. */
  async visitLines(offset: number, direction: Direction, visit: LineVisitor): Promise<void> {
    const { work } = this.input;
    let chunkIndex = findChunkIndex(work.index, offset);
    for (; chunkIndex in work.index.chunkOffsets; chunkIndex += direction) {
      const paragraphs = await work.readChunk(chunkIndex);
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

  private getBreaker(paragraph: Paragraph): LineBreaker {
    const { breakers, metrics } = this.input;
    const breaker = breakers.get(paragraph) ?? new LineBreaker(paragraph, metrics);
    breakers.set(paragraph, breaker);
    return breaker;
  }
}
