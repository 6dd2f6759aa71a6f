// Builds assets/dictionary/dictionary.sqlite.gz. docs/dictionary.md describes the inputs.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { gzipSync } from 'node:zlib';
import initSqlJs from 'sql.js';
import type { KanjiDetails } from '../../src/lib/dictionary/types';
import type { CorpusFile } from '../shared/corpus';
import { countRubies, type RubyCounts } from './countRubies';
import { UsageCounter } from './countUsage';
import { countWords } from './countWords';
import { removeDuplicateForms } from './createForms';
import { addNameEntries, createLexicon, restrictLexicon } from './createLexicon';
import { readEdictLines } from './edict';
import { collectEntryFacts } from './entryFacts';
import { estimateFormCosts } from './formCosts';
import { readKanjiDetails } from './kanjidic';
import type { Lexicon } from './lexicon';
import { createMemoryDictionary } from './memoryDictionary';
import { BUNDLED_DICTIONARY_PATH } from './openDictionary';
import { addRelations } from './relations';
import { selectArchiveForms, selectNameForms } from './selectForms';
import { SUPPLEMENT_LINES } from './supplement';
import { readSudachiGroups, readWordNetGroups } from './thesauri';
import { listTrainingFiles, orderByPopularity } from './trainingWorks';
import { readUnidicWords } from './unidic';
import { writeDatabase, type DictionaryContent } from './writeDatabase';

const USAGE =
  'Usage: npm run build:dictionary -- INPUT_DIRECTORY TEXT_DIRECTORY POPULARITY_TSV EXCLUDED_IDS_JSON [--cache DIRECTORY] [--length CHARACTER_COUNT] [--output PATH]';

/** Each pass segments the text with the costs that the previous one gave. */
const PRELIMINARY_PASSES = [
  { totalLength: 1_000_000, maxWorkLength: 3000 },
  { totalLength: 3_000_000, maxWorkLength: 3000 },
];

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    cache: { type: 'string' },
    length: { type: 'string', default: '16000000' },
    output: { type: 'string', default: BUNDLED_DICTIONARY_PATH },
  },
});
const [inputDirectory, textDirectory, popularityPath, excludedIdsPath] = positionals;

function getInputPath(relativePath: string): string {
  return path.join(inputDirectory, relativePath);
}

/** Runs a corpus pass, or reads its result from the cache directory. */
async function runPass<Result>(name: string, compute: () => Promise<Result>): Promise<Result> {
  console.error(`${process.uptime().toFixed(0)} s: ${name}`);
  const cachePath = options.cache && path.join(options.cache, `${name}.bin`);
  if (cachePath && existsSync(cachePath)) {
    return deserialize(readFileSync(cachePath));
  }
  const result = await compute();
  if (cachePath) {
    mkdirSync(path.dirname(cachePath), { recursive: true });
    writeFileSync(cachePath, serialize(result));
  }
  return result;
}

interface Sources {
  lexicon: Lexicon;
  kanji: KanjiDetails[];
  files: CorpusFile[];
}

/** Counts the ruby. Returns the lexicon with the names and the spellings that they attest. */
async function learnFromRubies(files: CorpusFile[], kanji: KanjiDetails[]) {
  const unidicWords = readUnidicWords(getInputPath('unidic-lite/dicdir/sys.dic'));
  const edictLines = readEdictLines(getInputPath('edict/usr/share/edict/edict'));
  const lexicon = createLexicon([...edictLines, ...SUPPLEMENT_LINES], unidicWords, kanji);
  const nameLines = readEdictLines(getInputPath('enamdict/usr/share/edict/enamdict'));
  const context = { nameFormsByKey: addNameEntries(lexicon, nameLines), entries: lexicon.entries };
  const rubies = await runPass('rubies', () => {
    estimateFormCosts(lexicon, {});
    return countRubies({ ...context, dictionary: createMemoryDictionary(lexicon, kanji) }, files);
  });
  const forms = removeDuplicateForms([
    ...lexicon.forms,
    ...selectArchiveForms(lexicon, rubies),
    ...selectNameForms({ ...context, unidicWords }, rubies),
  ]);
  return { rubies, lexicon: restrictLexicon(lexicon, forms) };
}

async function countCorpusWords({ lexicon, kanji, files }: Sources, rubies: RubyCounts) {
  let formCounts: Map<string, number> | undefined;
  function createCountingDictionary() {
    estimateFormCosts(lexicon, { rubies, formCounts });
    return createMemoryDictionary(lexicon, kanji);
  }
  for (const [index, pass] of PRELIMINARY_PASSES.entries()) {
    formCounts = await runPass(`words-${index + 1}`, () =>
      countWords(createCountingDictionary(), files, pass),
    );
  }
  return runPass('usage', async () => {
    const usageCounter = new UsageCounter(lexicon);
    const finalCounts = await countWords(createCountingDictionary(), files, {
      totalLength: Number(options.length),
      maxWorkLength: Infinity,
      onPath: (workId, text, matches) => usageCounter.addPath(workId, text, matches),
    });
    return { formCounts: finalCounts, usageByEntryId: usageCounter.getRecords() };
  });
}

async function createContent(): Promise<DictionaryContent> {
  const kanji = readKanjiDetails(getInputPath('kanjidic-xml/usr/share/edict/kanjidic2.xml.gz'));
  const files = orderByPopularity(
    listTrainingFiles(textDirectory, excludedIdsPath),
    popularityPath,
  );
  const { rubies, lexicon: fullLexicon } = await learnFromRubies(files, kanji);
  const { formCounts, usageByEntryId } = await countCorpusWords(
    { lexicon: fullLexicon, kanji, files },
    rubies,
  );
  const attestedEntryIds = new Set(
    fullLexicon.forms
      .filter(({ id }) => formCounts.has(id) || rubies.evidenceByFormId.has(id))
      .map(form => form.entryId),
  );
  // The derived spellings of a word that the archive never uses would only add size.
  const lexicon = restrictLexicon(
    fullLexicon,
    fullLexicon.forms.filter(
      form => form.source !== 'variant' || attestedEntryIds.has(form.entryId),
    ),
  );
  const factsByEntryId = collectEntryFacts(lexicon, {
    estimatedCounts: estimateFormCosts(lexicon, { rubies, formCounts }),
    attestedEntryIds,
    historicalSpellings: rubies.historicalSpellings,
  });
  addRelations(lexicon, factsByEntryId, [
    ...readWordNetGroups(getInputPath('nltk_data/corpora')),
    ...readSudachiGroups(
      getInputPath('sudachi-synonyms-dictionary/sudachi-synonyms-dictionary.json'),
    ),
  ]);
  return { lexicon, factsByEntryId, usageByEntryId, kanji };
}

async function buildDictionary(): Promise<void> {
  if (!excludedIdsPath) {
    throw new Error(USAGE);
  }
  const content = await createContent();
  const database = new (await initSqlJs()).Database();
  writeDatabase(database, content);
  const bytes = gzipSync(database.export(), { level: 9 });
  writeFileSync(`${options.output}.partial`, bytes);
  renameSync(`${options.output}.partial`, options.output);
  const { entries, forms } = content.lexicon;
  console.error(`Wrote ${entries.size} entries and ${forms.length} forms in ${bytes.length} bytes`);
}

buildDictionary().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});
