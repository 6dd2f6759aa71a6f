// Usage: npm run check:corpus -- [TEXT_DIRECTORY] [--verbose]
import { parseArgs } from 'node:util';
import { getTextDirectory, listCorpusFiles, readCorpusText } from '../shared/corpus';
import { checkWork } from './checkWork';

const MIN_RECOGNIZED_PERCENT = 99.7;

const { values, positionals } = parseArgs({
  options: { verbose: { type: 'boolean' } },
  allowPositionals: true,
});
const files = listCorpusFiles(positionals[0] ?? getTextDirectory());
const totals = { annotationCount: 0, unknownCount: 0, codedGaijiCount: 0, failureCount: 0 };

for (const file of files) {
  let failures: string[];
  try {
    const result = checkWork(readCorpusText(file.path));
    totals.annotationCount += result.annotationCount;
    totals.unknownCount += result.unknownAnnotations.length;
    totals.codedGaijiCount += result.codedGaijiCount;
    failures = result.failures;
    if (values.verbose) {
      result.unknownAnnotations.forEach(text => console.log(`${file.stem}\tunknown\t${text}`));
    }
  } catch (error) {
    failures = [`exception\t${error}`];
  }
  failures.forEach(failure => console.log(`${file.stem}\t${failure}`));
  totals.failureCount += failures.length;
}

const recognizedPercent = 100 * (1 - totals.unknownCount / totals.annotationCount);
console.log({
  fileCount: files.length,
  ...totals,
  recognizedPercent: +recognizedPercent.toFixed(3),
});
process.exitCode = totals.failureCount === 0 && recognizedPercent >= MIN_RECOGNIZED_PERCENT ? 0 : 1;
