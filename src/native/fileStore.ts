import { strFromU8, strToU8 } from 'fflate';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { FileStore } from '../services/FileStore';
import { removeIfPresent, throwWriteError } from './fileSystem';

// Hermes implements these natively. The library's own UTF-8 and base64 codecs are
// per-character JavaScript loops.
declare const atob: (base64: string) => string;
declare const btoa: (binary: string) => string;

function decodeBase64Text(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

function getRootDirectory(): string {
  // Android's res/xml/shared_file_paths.xml names this directory too.
  return Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/Application Support/storage`
    : `${RNFS.DocumentDirectoryPath}/storage`;
}

export function createFileStore(): FileStore {
  const rootDirectory = getRootDirectory();

  function resolvePath(path: string): string {
    if (path.split('/').includes('..')) {
      throw new Error(`path "${path}" must not contain a ".." segment.`);
    }
    return `${rootDirectory}/${path}`;
  }

  async function createParentDirectory(absolutePath: string): Promise<void> {
    // The flag covers the directory's descendants. Android's backup rules omit the directory.
    await RNFS.mkdir(rootDirectory, { NSURLIsExcludedFromBackupKey: true });
    await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    const absolutePath = resolvePath(path);
    await createParentDirectory(absolutePath).catch(throwWriteError);
    await RNFS.writeFile(absolutePath, btoa(strFromU8(bytes, true)), 'base64').catch(
      throwWriteError,
    );
  }

  return {
    readText: async path => decodeBase64Text(await RNFS.readFile(resolvePath(path), 'base64')),
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    writeBytes,
    hasPath: async path => RNFS.exists(resolvePath(path)),
    async listDirectory(path) {
      const absolutePath = resolvePath(path);
      return (await RNFS.exists(absolutePath)) ? RNFS.readdir(absolutePath) : [];
    },
    async movePath(sourcePath, destinationPath) {
      const absolutePath = resolvePath(destinationPath);
      await createParentDirectory(absolutePath).catch(throwWriteError);
      await RNFS.moveFile(resolvePath(sourcePath), absolutePath).catch(throwWriteError);
    },
    removePath: async path => removeIfPresent(resolvePath(path)),
    getFileUri: async path =>
      `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`,
  };
}
