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
import { addNameEntries, createLexicon, pruneLexicon } from './createLexicon';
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
import { readUnidicWords, type UnidicWord } from './unidic';
import { writeDatabase, type DictionaryContent } from './writeDatabase';

const USAGE =
  'Usage: npm run dictionary:build -- INPUT_DIRECTORY TEXT_DIRECTORY POPULARITY_TSV EXCLUDED_IDS_JSON [--cache DIRECTORY] [--length CHARACTER_COUNT] [--output PATH]';

/** Each pass segments the text with the costs that the previous one gave. */
const PRELIMINARY_PASSES = [
  { totalLength: 1_000_000, maxWorkLength: 3000 },
  { totalLength: 3_000_000, maxWorkLength: 3000 },
];

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    cache: { type: 'string' },
    length: { type: 'string', default: '40000000' },
    output: { type: 'string', default: BUNDLED_DICTIONARY_PATH },
  },
});
const [inputDirectory, textDirectory, popularityPath, excludedIdsPath] = positionals;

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

/** Counts the ruby, and adds the names and the spellings that they attest to the lexicon. */
async function learnFromRubies(
  { lexicon, kanji, files }: Sources,
  unidicWords: UnidicWord[],
): Promise<RubyCounts> {
  const nameLines = readEdictLines(path.join(inputDirectory, 'enamdict/usr/share/edict/enamdict'));
  const context = { nameFormsByKey: addNameEntries(lexicon, nameLines), entries: lexicon.entries };
  const rubies = await runPass('rubies', () => {
    estimateFormCosts(lexicon, {});
    return countRubies({ ...context, dictionary: createMemoryDictionary(lexicon, kanji) }, files);
  });
  lexicon.forms = removeDuplicateForms([
    ...lexicon.forms,
    ...selectArchiveForms(rubies),
    ...selectNameForms({ ...context, unidicWords }, rubies),
  ]);
  return rubies;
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
  const unidicWords = readUnidicWords(path.join(inputDirectory, 'unidic-lite/dicdir/sys.dic'));
  const kanji = readKanjiDetails(
    path.join(inputDirectory, 'kanjidic-xml/usr/share/edict/kanjidic2.xml.gz'),
  );
  const edictLines = readEdictLines(path.join(inputDirectory, 'edict/usr/share/edict/edict'));
  const sources = {
    lexicon: createLexicon([...edictLines, ...SUPPLEMENT_LINES], unidicWords, kanji),
    kanji,
    files: orderByPopularity(listTrainingFiles(textDirectory, excludedIdsPath), popularityPath),
  };
  const rubies = await learnFromRubies(sources, unidicWords);
  const { formCounts, usageByEntryId } = await countCorpusWords(sources, rubies);
  const attestedFormIds = new Set([...formCounts.keys(), ...rubies.evidenceByFormId.keys()]);
  const lexicon = pruneLexicon(sources.lexicon, attestedFormIds);
  const factsByEntryId = collectEntryFacts(lexicon, {
    estimatedCounts: estimateFormCosts(lexicon, { rubies, formCounts }),
    attestedEntryIds: new Set(
      lexicon.forms.filter(form => attestedFormIds.has(form.id)).map(form => form.entryId),
    ),
    historicalSpellings: rubies.historicalSpellings,
  });
  addRelations(lexicon, factsByEntryId, [
    ...readWordNetGroups(path.join(inputDirectory, 'nltk_data/corpora')),
    ...readSudachiGroups(
      path.join(inputDirectory, 'sudachi-synonyms-dictionary/sudachi-synonyms-dictionary.json'),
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
