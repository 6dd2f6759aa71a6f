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

export function createLineTable(text: string): LineTable {
  const offsets = findLineOffsets(text);

  return {
    getLine(row) {
      return text.slice(offsets[row], offsets[row + 1] - 1);
    },
    // One native scan of the whole text costs far less without a JIT than one call per line.
    findRows(pattern) {
      const expression = new RegExp(pattern, 'g');
      const rows: number[] = [];
      let row = 0;
      while (expression.test(text)) {
        const matchEnd = expression.lastIndex;
        while (offsets[row + 1] <= matchEnd) {
          row++;
        }
        rows.push(row);
        expression.lastIndex = offsets[row + 1];
      }
      return rows;
    },
  };
}
