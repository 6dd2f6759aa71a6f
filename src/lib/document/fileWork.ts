import { LruCache } from '../collections/LruCache';
import { CorruptWorkError } from './CorruptWorkError';
import { getParagraphEnd } from './documentText';
import {
  FORMAT_VERSION,
  getChunkPath,
  getFigurePath,
  getManifestPath,
  getWorkDirectory,
  WORKS_DIRECTORY,
  type Manifest,
  type WorkFiles,
} from './storedFormat';
import type { Paragraph, StoredWork, WorkIndex } from './types';

/** Enough for the visible pages, speech and a background page count at different offsets. */
const CACHED_CHUNK_COUNT = 8;

/** isValid may throw on a value of the wrong shape. */
async function readJson<Value>(
  files: WorkFiles,
  path: string,
  isValid: (value: Value) => boolean,
): Promise<Value> {
  try {
    const value: Value = JSON.parse(await files.readText(path));
    if (isValid(value)) {
      return value;
    }
  } catch (cause) {
    throw new CorruptWorkError(`${path} cannot be read`, { cause });
  }
  throw new CorruptWorkError(`${path} has unexpected content`);
}

function isValidManifest({ formatVersion, index, figureNames }: Manifest): boolean {
  return (
    formatVersion === FORMAT_VERSION &&
    index.chunkOffsets[0] === 0 &&
    index.bodyEnd <= index.textEnd &&
    [index.headings, index.pageBreakOffsets, figureNames].every(Array.isArray)
  );
}

/** True if the paragraphs cover exactly the chunk's range of offsets. */
function isValidChunk(paragraphs: Paragraph[], index: WorkIndex, chunkIndex: number): boolean {
  let nextStart = index.chunkOffsets[chunkIndex];
  for (const paragraph of paragraphs) {
    if (paragraph.start !== nextStart || !Array.isArray(paragraph.annotations)) {
      return false;
    }
    nextStart = getParagraphEnd(paragraph) + 1;
  }
  return nextStart === (index.chunkOffsets[chunkIndex + 1] ?? index.textEnd + 1);
}

/** Reads the manifest only. Rejects with CorruptWorkError. */
export async function openFileWork(files: WorkFiles, workId: string): Promise<StoredWork> {
  const directory = getWorkDirectory(WORKS_DIRECTORY, workId);
  const { index, figureNames } = await readJson(files, getManifestPath(directory), isValidManifest);
  const cachedChunks = new LruCache<number, Promise<Paragraph[]>>(CACHED_CHUNK_COUNT);

  const loadChunk = (chunkIndex: number) =>
    readJson<Paragraph[]>(files, getChunkPath(directory, chunkIndex), paragraphs =>
      isValidChunk(paragraphs, index, chunkIndex),
    ).catch(error => {
      cachedChunks.delete(chunkIndex);
      throw error;
    });

  return {
    index,
    readChunk(chunkIndex) {
      const chunk = cachedChunks.get(chunkIndex) ?? loadChunk(chunkIndex);
      cachedChunks.set(chunkIndex, chunk);
      return chunk;
    },
    async getFigureUri(fileName) {
      const figureIndex = figureNames.indexOf(fileName.toLowerCase());
      return figureIndex < 0 ? null : files.getFileUri(getFigurePath(directory, figureIndex));
    },
  };
}
