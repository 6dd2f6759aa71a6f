import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { createSampleOcr, createSampleZip, hasSampleText } from '../fixtures/sampleFiles';

const ZIP_URL_PATTERN = /^https:\/\/www\.aozora\.gr\.jp\/cards\/(\d+)\/files\/((\d+)\w*)\.zip$/;
const OCR_URL_PATTERN = /^https:\/\/lab\.ndl\.go\.jp\/dl\/api\/book\/fulltext-json\/(\d+)$/;

/** Returns the path of the entry for this revision of the work, else for another revision. */
function findRevision(directory: string, workId: string, stem: string): string | null {
  const names = existsSync(directory) ? readdirSync(directory) : [];
  const name =
    names.find(candidate => path.parse(candidate).name === stem) ??
    names.find(candidate => candidate.startsWith(`${workId}_`));
  return name === undefined ? null : path.join(directory, name);
}

/** Returns what url would serve, from the samples or textDirectory, or null if neither has it. */
export function readLocalFile(url: string, textDirectory?: string): Uint8Array | null {
  const libraryWorkId = `ndl-${OCR_URL_PATTERN.exec(url)?.[1]}`;
  if (hasSampleText(libraryWorkId)) {
    return Buffer.from(createSampleOcr(libraryWorkId));
  }
  const match = ZIP_URL_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [, personId, stem, workId] = match;
  if (hasSampleText(workId)) {
    return createSampleZip(workId);
  }
  if (textDirectory === undefined) {
    return null;
  }
  const zipPath = findRevision(path.join(textDirectory, 'zips'), workId, stem);
  if (zipPath) {
    return readFileSync(zipPath);
  }
  const workDirectory = findRevision(
    path.join(textDirectory, 'cards', personId, 'files'),
    workId,
    stem,
  );
  if (!workDirectory) {
    return null;
  }
  const entries = readdirSync(workDirectory).map(name => [
    name,
    readFileSync(path.join(workDirectory, name)),
  ]);
  return zipSync(Object.fromEntries(entries));
}
