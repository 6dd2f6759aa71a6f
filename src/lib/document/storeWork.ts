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
import type { WorkDocument } from './types';

interface StoreWorkOptions extends TaskOptions {
  files: WorkFiles;
  workId: string;
  document: WorkDocument;
  figures?: Map<string, Uint8Array>;
}

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]+/g;

/** Counts three bytes for each non-ASCII code unit, which is exact for kana and common kanji. */
function estimateUtf8ByteCount(text: string): number {
  return 3 * text.length - 2 * text.replace(NON_ASCII_PATTERN, '').length;
}

async function writeWork(directory: string, options: StoreWorkOptions): Promise<number> {
  const { files, document, figures = new Map<string, Uint8Array>(), onProgress, signal } = options;
  const { index, chunks } = chunkDocument(document);
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    index,
    figureNames: [...figures.keys()],
  };
  const entries: [path: string, content: object][] = [
    ...chunks.map((chunk, i): [string, object] => [getChunkPath(directory, i), chunk]),
    ...[...figures.values()].map((png, i): [string, object] => [getFigurePath(directory, i), png]),
    [getManifestPath(directory), manifest],
  ];
  let byteCount = 0;
  for (const [entryIndex, [path, content]] of entries.entries()) {
    if (content instanceof Uint8Array) {
      await files.writeBytes(path, content);
      byteCount += content.length;
    } else {
      const json = JSON.stringify(content);
      await files.writeText(path, json);
      byteCount += estimateUtf8ByteCount(json);
    }
    throwIfAborted(signal);
    onProgress?.((entryIndex + 1) / entries.length);
  }
  return byteCount;
}

export async function removeStoredWork(files: WorkFiles, workId: string): Promise<void> {
  await files.removePath(getWorkDirectory(WORKS_DIRECTORY, workId));
}

/** Writes the work to a staging directory and moves it into place. Returns its size in bytes. */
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
