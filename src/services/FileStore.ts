/**
 * App files that are excluded from backup. Paths are relative and use "/".
 * Writes create parent directories, and reject with StorageFullError on a full disk.
 */
export interface FileStore {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  hasPath(path: string): Promise<boolean>;
  /** Returns entry names; none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Atomic; destinationPath must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive; a missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns a URI that Image and ShareService accept. */
  getFileUri(path: string): Promise<string>;
}
