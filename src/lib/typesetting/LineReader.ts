import { findFloorIndex } from '../collections/findFloorIndex';
import { findChunkIndex } from '../document/readWork';
import type { Paragraph, StoredWork } from '../document/types';
import { breakLines, type Line } from './breakLines';
import type { TextMetrics } from './types';

export type Direction = 1 | -1;

function getStart({ start }: { start: number }): number {
  return start;
}

/** Reads a work as lines, breaking only the paragraphs that it passes. */
export class LineReader {
  /** Weak, so that lines are released when the work drops a chunk from its own cache. */
  private readonly linesByParagraph = new WeakMap<Paragraph, Line[]>();

  constructor(
    private readonly work: StoredWork,
    private readonly metrics: TextMetrics,
  ) {}

  /** Visits the line that holds offset, then those after or before it, until visit returns false. */
  async visitLines(
    offset: number,
    direction: Direction,
    visit: (line: Line) => boolean,
  ): Promise<void> {
    const { index } = this.work;
    let chunkIndex = findChunkIndex(index, offset);
    for (; chunkIndex in index.chunkOffsets; chunkIndex += direction) {
      const paragraphs = await this.work.readChunk(chunkIndex);
      let paragraphIndex = findFloorIndex(paragraphs, offset, getStart);
      for (; paragraphIndex in paragraphs; paragraphIndex += direction) {
        const lines = this.getLines(paragraphs[paragraphIndex]);
        let lineIndex = findFloorIndex(lines, offset, getStart);
        for (; lineIndex in lines; lineIndex += direction) {
          if (!visit(lines[lineIndex])) {
            return;
          }
        }
      }
    }
  }

  private getLines(paragraph: Paragraph): Line[] {
    const lines = this.linesByParagraph.get(paragraph) ?? breakLines(paragraph, this.metrics);
    this.linesByParagraph.set(paragraph, lines);
    return lines;
  }
}
