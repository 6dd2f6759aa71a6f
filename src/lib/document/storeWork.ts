import { throwIfAborted, type TaskOptions } from '../async/task';
import { chunkDocument } from './chunkDocument';
import {
  FORMAT_VERSION,
  getChunkPath,
  getFigurePath,
  getManifestPath,
  getWorkDirectory,
  STAGING_DIRECTORY,
  WORKS_DIRECTORY,
  type Manifest,
  type WorkFiles,
} from './storedFormat';
import type { Paragraph, WorkDocument } from './types';

interface StoreWorkOptions extends TaskOptions {
  files: WorkFiles;
  workId: string;
  document: WorkDocument;
  figures?: Map<string, Uint8Array>;
}

/** UTF-8 takes this many more bytes for a Japanese character than for an ASCII one. */
const EXTRA_BYTES_PER_CHARACTER = 2;

/** Counts the characters outside JSON's ASCII syntax; scanning the JSON would cost more than writing it. */
function countTextCharacters(paragraphs: Paragraph[]): number {
  let charCount = 0;
  for (const { text, annotations } of paragraphs) {
    charCount += text.length;
    for (const annotation of annotations) {
      charCount += 'text' in annotation ? annotation.text.length : 0;
    }
  }
  return charCount;
}

async function writeWork(directory: string, options: StoreWorkOptions): Promise<number> {
  const { files, document, figures = new Map<string, Uint8Array>(), onProgress, signal } = options;
  const { index, chunks } = chunkDocument(document);
  let byteCount = EXTRA_BYTES_PER_CHARACTER * countTextCharacters(document.paragraphs);
  const writeJson = (path: string, value: Manifest | Paragraph[]) => {
    const json = JSON.stringify(value);
    byteCount += json.length;
    return files.writeText(path, json);
  };

  for (const [figureIndex, bytes] of [...figures.values()].entries()) {
    throwIfAborted(signal);
    await files.writeBytes(getFigurePath(directory, figureIndex), bytes);
    byteCount += bytes.length;
  }
  for (const [chunkIndex, chunk] of chunks.entries()) {
    throwIfAborted(signal);
    await writeJson(getChunkPath(directory, chunkIndex), chunk);
    onProgress?.((chunkIndex + 1) / chunks.length);
  }
  const figureNames = [...figures.keys()];
  await writeJson(getManifestPath(directory), {
    formatVersion: FORMAT_VERSION,
    index,
    figureNames,
  });
  return byteCount;
}

export async function removeStoredWork(files: WorkFiles, workId: string): Promise<void> {
  await files.removePath(getWorkDirectory(WORKS_DIRECTORY, workId));
}

/** Writes the work to a staging directory and moves it into place. Returns its approximate size in bytes. */
export async function storeWork(options: StoreWorkOptions): Promise<number> {
  const { files, workId } = options;
  const stagingDirectory = getWorkDirectory(STAGING_DIRECTORY, workId);
  try {
    await files.removePath(stagingDirectory);
    const byteCount = await writeWork(stagingDirectory, options);
    await removeStoredWork(files, workId);
    await files.movePath(stagingDirectory, getWorkDirectory(WORKS_DIRECTORY, workId));
    return byteCount;
  } catch (error) {
    // If this fails too, removeUnlistedWorks frees the space at the next launch.
    await files.removePath(stagingDirectory).catch(() => undefined);
    throw error;
  }
}

export function listStoredWorkIds(files: WorkFiles): Promise<string[]> {
  return files.listDirectory(WORKS_DIRECTORY);
}

/** Removes what interrupted downloads and deletions left. No work may be being stored. */
export async function removeUnlistedWorks(files: WorkFiles, workIds: Set<string>): Promise<void> {
  await files.removePath(STAGING_DIRECTORY);
  for (const name of await listStoredWorkIds(files)) {
    if (!workIds.has(name)) {
      await files.removePath(`${WORKS_DIRECTORY}/${name}`);
    }
  }
}
