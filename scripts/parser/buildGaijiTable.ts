// Usage: tsx scripts/parser/buildGaijiTable.ts (needs an iconv with EUC-JISX0213, such as glibc's)
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../../src/lib/aozora/jisX0213.json');
const ROW_AND_CELL_NUMBERS = Array.from({ length: 94 }, (_, index) => index + 1);
const EUC_BYTE_OFFSET = 0xa0;
const PLANE_PREFIXES = { 1: [], 2: [0x8f] };
const CHARACTER_COUNT = 11_233;

/** Returns the row's characters, with an empty string for each unassigned cell. */
function convertRow(planePrefix: number[], row: number): string[] {
  return ROW_AND_CELL_NUMBERS.map(cell => {
    const input = Buffer.from([...planePrefix, EUC_BYTE_OFFSET + row, EUC_BYTE_OFFSET + cell]);
    const result = spawnSync('iconv', ['-f', 'EUC-JISX0213', '-t', 'UTF-8'], { input });
    return result.status === 0 ? result.stdout.toString() : '';
  });
}

const table: Record<string, string> = {};
let characterCount = 0;
for (const [plane, planePrefix] of Object.entries(PLANE_PREFIXES)) {
  for (const row of ROW_AND_CELL_NUMBERS) {
    const cells = convertRow(planePrefix, row);
    const assignedCount = cells.filter(Boolean).length;
    if (assignedCount > 0) {
      table[`${plane}-${row}`] = cells.join(',');
      characterCount += assignedCount;
    }
  }
}
if (characterCount !== CHARACTER_COUNT) {
  throw new Error(`iconv converted ${characterCount} characters; expected ${CHARACTER_COUNT}`);
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
