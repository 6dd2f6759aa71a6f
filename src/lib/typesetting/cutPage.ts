import type { TextRange } from '../document/types';
import type { Line } from './breakLines';
import { LENGTH_TOLERANCE } from './lengths';
import type { Direction, LineReader } from './LineReader';

/** The text between two forced page breaks. */
export interface Section extends TextRange {
  reader: LineReader;
}

interface PageCandidate {
  /** In the order visited. The last is a line of text that does not fit, unless isComplete. */
  lines: Line[];
  fittingCount: number;
  /** Whether the rest of the section fits, blank lines aside. */
  isComplete: boolean;
}

/** A page takes at least one line of text, so no page is blank and pagination terminates. */
async function collectLines(section: Section, offset: number, direction: Direction) {
  const candidate: PageCandidate = { lines: [], fittingCount: 0, isComplete: true };
  const { lines } = candidate;
  let totalWidth = 0;
  let hasText = false;
  await section.reader.visitLines(offset, direction, line => {
    if (line.start < section.start || line.start >= section.end) {
      return false;
    }
    lines.push(line);
    totalWidth += line.width;
    const usedWidth = totalWidth - (direction > 0 ? lines[0] : line).leadingGap;
    if (!hasText || usedWidth <= line.measured.metrics.blockWidth + LENGTH_TOLERANCE) {
      candidate.fittingCount = lines.length;
    } else if (!line.isBlank) {
      candidate.isComplete = false;
    }
    hasText ||= !line.isBlank;
    return candidate.isComplete;
  });
  return candidate;
}

/** A heading stays with the text after it, and a caption with the figure before it. */
function canStartPage(lines: Line[], index: number): boolean {
  const previousText = lines.slice(0, index).filter(line => !line.isBlank);
  return previousText.at(-1)?.role !== 'heading' && lines[index].role !== 'caption';
}

/** Returns the end of the page that starts at start. */
export async function cutPageForward(section: Section, start: number): Promise<number> {
  const { lines, fittingCount, isComplete } = await collectLines(section, start, 1);
  if (isComplete) {
    return section.end;
  }
  const firstTextIndex = lines.findIndex(line => !line.isBlank);
  for (let index = fittingCount; index > firstTextIndex; index--) {
    if (canStartPage(lines, index)) {
      return lines[index].start;
    }
  }
  return lines[fittingCount].start;
}

/** Returns the start of the page that ends at end. */
export async function cutPageBackward(section: Section, end: number): Promise<number> {
  const { lines, fittingCount, isComplete } = await collectLines(section, end - 1, -1);
  if (isComplete) {
    return section.start;
  }
  const lastTextIndex = lines.length - 1 - lines.findIndex(line => !line.isBlank);
  const firstFittingIndex = lines.length - fittingCount;
  lines.reverse();
  for (let index = firstFittingIndex; index <= lastTextIndex; index++) {
    if (canStartPage(lines, index)) {
      return lines[index].start;
    }
  }
  return lines[firstFittingIndex].start;
}

/**
 * Returns the start of the page to show for anchorOffset: its own line, unless the page also holds
 * that line when it starts with the section, or with the heading or figure that the line follows.
 */
export async function findAnchorPageStart(section: Section, anchorOffset: number): Promise<number> {
  const { lines, isComplete } = await collectLines(section, anchorOffset, -1);
  lines.reverse();
  let index = lines.length - 1;
  while (index > 0 && !canStartPage(lines, index)) {
    index--;
  }
  const anchorLineStart = lines[lines.length - 1].start;
  for (const start of isComplete ? [section.start, lines[index].start] : [lines[index].start]) {
    if (start === anchorLineStart || (await cutPageForward(section, start)) > anchorOffset) {
      return start;
    }
  }
  return anchorLineStart;
}
