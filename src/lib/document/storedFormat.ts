import type { WorkIndex } from './types';

/** The operations of the FileStore service that stored works need. */
export interface WorkFiles {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  listDirectory(path: string): Promise<string[]>;
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  removePath(path: string): Promise<void>;
  getFileUri(path: string): Promise<string>;
}

/** Increase it when stored files can no longer be read; their works then download again. */
export const FORMAT_VERSION = 1;

export interface Manifest {
  formatVersion: number;
  index: WorkIndex;
  /** A figure is stored under its index here, so that a zip entry name never becomes a path. */
  figureNames: string[];
}

/** Holds complete works only, one directory for each id. */
export const WORKS_DIRECTORY = 'works';
/** Holds works while they are written. */
export const STAGING_DIRECTORY = 'works-staging';

const WORK_ID_PATTERN = /^[\w-]+$/;

export function getWorkDirectory(parentDirectory: string, workId: string): string {
  if (!WORK_ID_PATTERN.test(workId)) {
    throw new Error(`workId "${workId}" does not match ${WORK_ID_PATTERN}`);
  }
  return `${parentDirectory}/${workId}`;
}

export function getManifestPath(workDirectory: string): string {
  return `${workDirectory}/manifest.json`;
}

export function getChunkPath(workDirectory: string, chunkIndex: number): string {
  return `${workDirectory}/chunk-${chunkIndex}.json`;
}

export function getFigurePath(workDirectory: string, figureIndex: number): string {
  return `${workDirectory}/figure-${figureIndex}.png`;
}
