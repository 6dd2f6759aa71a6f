import type { FileStore } from '../../src/services/FileStore';

export type FileContent = string | Uint8Array;
export type FileEntry = [path: string, content: FileContent];

export interface FileChange {
  addedEntries: FileEntry[];
  removedPaths: string[];
}

/** Keeps files in a map. persistChange lets the preview copy each change to IndexedDB. */
export function createFakeFileStore(
  files = new Map<string, FileContent>(),
  persistChange?: (change: FileChange) => Promise<void>,
): FileStore {
  const listPathsUnder = (root: string) =>
    [...files.keys()].filter(path => path === root || path.startsWith(`${root}/`));

  function getContent(path: string): FileContent {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`No file at path "${path}"`);
    }
    return content;
  }

  async function applyChange(addedEntries: FileEntry[], removedPaths: string[] = []) {
    removedPaths.forEach(path => files.delete(path));
    addedEntries.forEach(([path, content]) => files.set(path, content));
    await persistChange?.({ addedEntries, removedPaths });
  }

  return {
    readText: async path => String(getContent(path)),
    writeText: (path, text) => applyChange([[path, text]]),
    writeBytes: (path, bytes) => applyChange([[path, bytes]]),
    hasPath: async path => listPathsUnder(path).length > 0,
    removePath: path => applyChange([], listPathsUnder(path)),

    async listDirectory(directory) {
      const names = listPathsUnder(directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },

    async movePath(sourcePath, destinationPath) {
      const paths = listPathsUnder(sourcePath);
      if (paths.length === 0 || listPathsUnder(destinationPath).length > 0) {
        throw new Error(`Cannot move "${sourcePath}" to "${destinationPath}"`);
      }
      const movedEntries = paths.map((path): FileEntry => [
        destinationPath + path.slice(sourcePath.length),
        getContent(path),
      ]);
      await applyChange(movedEntries, paths);
    },

    async getFileUri(path) {
      const content = files.get(path) ?? '';
      const blob = new Blob([content as BlobPart]);
      // The fragment carries the file name to the share stand-in.
      return `${URL.createObjectURL(blob)}#${path.split('/').at(-1)}`;
    },
  };
}
