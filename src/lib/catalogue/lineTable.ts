import { escapePattern } from '../japanese/romaji';

/** Row access to a string of lines that each end in a line feed, without splitting it. */
export interface LineTable {
  getLine(row: number): string;
  /** The ascending rows in which the regular expression source matches; it must not match ''. */
  findRows(pattern: string): number[];
}

export function joinLines(lines: string[]): string {
  return lines.map(line => `${line}\n`).join('');
}

/** Returns the offset of each line, and the length of text last. */
function findLineOffsets(text: string): number[] {
  const offsets = [0];
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) {
    offsets.push(index + 1);
  }
  return offsets;
}

/** Returns a function that gives the end of the first match from an offset, or 0 if none exists. */
function createMatchFinder(text: string, pattern: string): (fromOffset: number) => number {
  // indexOf is several times faster than an interpreted regular expression.
  if (escapePattern(pattern) === pattern) {
    return fromOffset => {
      const start = text.indexOf(pattern, fromOffset);
      return start < 0 ? 0 : start + pattern.length;
    };
  }
  const expression = new RegExp(pattern, 'g');
  return fromOffset => {
    expression.lastIndex = fromOffset;
    return expression.test(text) ? expression.lastIndex : 0;
  };
}

export function createLineTable(text: string): LineTable {
  const offsets = findLineOffsets(text);

  return {
    getLine(row) {
      return text.slice(offsets[row], offsets[row + 1] - 1);
    },
    // One native scan of the whole text costs far less without a JIT than one call per line.
    findRows(pattern) {
      const findMatchEnd = createMatchFinder(text, pattern);
      const rows: number[] = [];
      let row = 0;
      for (let end = findMatchEnd(0); end > 0; end = findMatchEnd(offsets[row + 1])) {
        while (offsets[row + 1] <= end) {
          row++;
        }
        rows.push(row);
      }
      return rows;
    },
  };
}
