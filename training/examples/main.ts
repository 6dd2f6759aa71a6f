// Writes the training examples, encoded by the app's own code. docs/model.md has the commands.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openBundledDictionary } from '../../scripts/dictionary/openDictionary';
import { loadBundledModel } from '../../scripts/shared/nodeInferenceRuntime';
import { writeExamples, writeLayout } from './exampleFile';
import { generateReadingExamples } from './readingExamples';
import { listReadingRankerExamples } from './readingRankerExamples';
import { listSenseExamples } from './senseExamples';
import { listSenseRankerExamples } from './senseRankerExamples';
import { generateWordExamples } from './wordExamples';

const USAGE =
  'Usage: main.ts network|rankers TEXT_DIRECTORY EXCLUDED_IDS_JSON SENSES_JSONL_GZ EDICT_FILE OUTPUT_DIRECTORY';
const ARGUMENT_COUNT = 6;

const { positionals } = parseArgs({ allowPositionals: true });
const [stage, textDirectory, excludedIdsPath, sensesPath, edictPath, outputDirectory] = positionals;
const corpus = { textDirectory, excludedIdsPath };

const getOutputPath = (fileName: string) => path.join(outputDirectory, fileName);

async function writeNetworkExamples(): Promise<void> {
  writeLayout(getOutputPath('layout.json'));
  writeExamples(
    getOutputPath('senses.bin'),
    await listSenseExamples(await openBundledDictionary(), sensesPath),
  );
  writeExamples(getOutputPath('readings.bin'), generateReadingExamples(corpus));
  writeExamples(getOutputPath('words.bin'), generateWordExamples({ ...corpus, edictPath }));
}

async function writeRankerExamples(): Promise<void> {
  const resources = {
    model: await loadBundledModel(),
    dictionary: await openBundledDictionary(),
  };
  const examplesByRanker = {
    ...(await listSenseRankerExamples(resources, sensesPath)),
    ...(await listReadingRankerExamples(resources, corpus)),
  };
  for (const [name, examples] of Object.entries(examplesByRanker)) {
    const lines = examples.map(example => JSON.stringify(example));
    writeFileSync(getOutputPath(`${name}.jsonl`), lines.join('\n'));
  }
}

async function runStage(): Promise<void> {
  if (positionals.length !== ARGUMENT_COUNT || !['network', 'rankers'].includes(stage)) {
    throw new Error(USAGE);
  }
  mkdirSync(outputDirectory, { recursive: true });
  return stage === 'network' ? writeNetworkExamples() : writeRankerExamples();
}

runStage().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
