// Builds assets/catalogue/snapshot.json. docs/catalogue.md describes the arguments.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { encodeSnapshot } from '../../src/lib/catalogue/encodeSnapshot';
import { convertBibliography, removeZeroPadding, type TableRow } from './bibliography';
import { createCharCounter } from './charCounts';
import { selectFeaturedWorkIds } from './featuredWorks';
import { convertLibraryWorks } from './libraryWorks';
import { orderVolumes } from './orderVolumes';

const OUTPUT_PATH = path.join(__dirname, '../../assets/catalogue/snapshot.json');
const OPTION_NAMES = ['bibliography', 'texts', 'char-counts', 'popularity', 'library'] as const;

function parseInputPaths(): Record<(typeof OPTION_NAMES)[number], string> {
  const options = Object.fromEntries(OPTION_NAMES.map(name => [name, { type: 'string' as const }]));
  const { values } = parseArgs({ options });
  const missingNames = OPTION_NAMES.filter(name => !values[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing options: ${missingNames.map(name => `--${name} PATH`).join(', ')}`);
  }
  return values as ReturnType<typeof parseInputPaths>;
}

function readTsv(filePath: string): TableRow[] {
  return parse(readFileSync(filePath), { columns: true, delimiter: '\t', quote: false });
}

function readNumbersByWorkId(filePath: string, columnName: string): Map<string, number> {
  return new Map(
    readTsv(filePath).map(row => [removeZeroPadding(row.work_id), Number(row[columnName])]),
  );
}

function buildSnapshot(): void {
  const paths = parseInputPaths();
  const archive = convertBibliography(
    parse(gunzipSync(readFileSync(paths.bibliography)), { columns: true, bom: true, trim: true }),
  );
  const library = convertLibraryWorks(readTsv(paths.library), archive.authors);
  const ranks = readNumbersByWorkId(paths.popularity, 'rank');
  const getCharCount = createCharCounter(
    paths.texts,
    readNumbersByWorkId(paths['char-counts'], 'char_count'),
  );
  const archiveWorks = archive.works.map(work => ({
    ...work,
    charCount: getCharCount(work),
    popularityRank: ranks.get(work.id) ?? null,
  }));
  const snapshot = encodeSnapshot({
    works: [...library.works, ...orderVolumes(archiveWorks)],
    authors: [...archive.authors, ...library.authors],
    featuredWorkIds: selectFeaturedWorkIds(archiveWorks),
  });
  writeFileSync(OUTPUT_PATH, JSON.stringify(snapshot));
  console.log(
    `Wrote ${archiveWorks.length} archive works by ${archive.authors.length} people and ${library.works.length} library works`,
  );
}

buildSnapshot();
