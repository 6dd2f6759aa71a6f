import type { TextRange } from '../document/types';
import type { Line } from './LineBreaker';
import type { Direction, LineReader } from './LineReader';
import { getMaxBlankLineCount, getMaxPageWidth } from './lineWidth';

interface PageCandidate {
  /** In the order visited. The last is a line of text that does not fit, unless isComplete. */
  lines: Line[];
  fittingCount: number;
  /** Whether the rest of the section fits, blank lines aside. */
  isComplete: boolean;
}

/** A page takes at least one line of text, so no page is blank and pagination terminates. */
async function collectLines(
  reader: LineReader,
  section: TextRange,
  { offset, direction }: { offset: number; direction: Direction },
) {
  const candidate: PageCandidate = { lines: [], fittingCount: 0, isComplete: true };
  const { lines } = candidate;
  let totalWidth = 0;
  let blankLineCount = 0;
  let hasText = false;
  await reader.visitLines(offset, direction, line => {
    if (line.start < section.start || line.start >= section.end) {
      return false;
    }
    lines.push(line);
    const { metrics } = line.measured;
    blankLineCount = line.isBlank ? blankLineCount + 1 : 0;
    totalWidth += blankLineCount > getMaxBlankLineCount(metrics) ? 0 : line.width;
    const usedWidth = totalWidth - (direction > 0 ? lines[0] : line).leadingGap;
    if (!hasText || usedWidth <= getMaxPageWidth(metrics)) {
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
  let previousIndex = index - 1;
  while (lines[previousIndex]?.isBlank) {
    previousIndex--;
  }
  return lines[previousIndex]?.role !== 'heading' && lines[index].role !== 'caption';
}

/** Returns the end of the page that starts at start. */
export async function findPageEnd(
  reader: LineReader,
  section: TextRange,
  start: number,
): Promise<number> {
  const { lines, fittingCount, isComplete } = await collectLines(reader, section, {
    offset: start,
    direction: 1,
  });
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
export async function findPageStart(
  reader: LineReader,
  section: TextRange,
  end: number,
): Promise<number> {
  const { lines, fittingCount, isComplete } = await collectLines(reader, section, {
    offset: end - 1,
    direction: -1,
  });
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
export async function findAnchorPageStart(
  reader: LineReader,
  section: TextRange,
  anchorOffset: number,
): Promise<number> {
  const { lines, isComplete } = await collectLines(reader, section, {
    offset: anchorOffset,
    direction: -1,
  });
  lines.reverse();
  let index = lines.length - 1;
  while (index > 0 && !canStartPage(lines, index)) {
    index--;
  }
  const anchorLineStart = lines[lines.length - 1].start;
  for (const start of isComplete ? [section.start, lines[index].start] : [lines[index].start]) {
    if (start === anchorLineStart || (await findPageEnd(reader, section, start)) > anchorOffset) {
      return start;
    }
  }
  return anchorLineStart;
}
