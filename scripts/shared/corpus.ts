import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { decodeShiftJis } from '../../src/lib/aozora/decodeWorkFile';

export interface CorpusFile {
  workId: string;
  /** The file name without its extension, as in the work's zip URL. */
  stem: string;
  path: string;
}

export function getTextDirectory(): string {
  return process.env.AOZORA_TEXT_DIRECTORY ?? '../shared/aozora';
}

/** Lists cards/{person}/files/{stem}/{stem}.txt. A work with several revisions has several files. */
export function listCorpusFiles(textDirectory: string): CorpusFile[] {
  const cardDirectory = path.join(textDirectory, 'cards');
  return readdirSync(cardDirectory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith('.txt'))
    .sort()
    .map(relativePath => {
      const stem = path.parse(relativePath).name;
      return { workId: stem.split('_')[0], stem, path: path.join(cardDirectory, relativePath) };
    });
}

export function readCorpusText(filePath: string): string {
  return decodeShiftJis(readFileSync(filePath));
}

export function findWorkPath(workId: string): string {
  const textDirectory = getTextDirectory();
  const file = listCorpusFiles(textDirectory).find(candidate => candidate.workId === workId);
  if (!file) {
    throw new Error(`Work ${workId} is not in ${textDirectory}; set AOZORA_TEXT_DIRECTORY`);
  }
  return file.path;
}
