// An in-memory RNFSManager. Import this file before the adapter under test.
import { createHash } from 'node:crypto';
import path from 'node:path';

import { registerNativeModule } from './platform';

const DIRECTORY = null;

/** Absolute path to file content, or null for a directory. */
export const fileEntries = new Map<string, Buffer | null>();
const apkAssets = new Map<string, Buffer>();

const computeChecksum = (content: Buffer) => createHash('sha256').update(content).digest('hex');

function listTree(rootPath: string): string[] {
  return [...fileEntries.keys()].filter(key => key === rootPath || key.startsWith(`${rootPath}/`));
}

function assertExists(entryPath: string): void {
  if (!fileEntries.has(entryPath)) {
    throw Object.assign(new Error(`ENOENT: no such file or directory, open '${entryPath}'`), {
      code: 'ENOENT',
    });
  }
}

function readEntry(filePath: string): Buffer {
  assertExists(filePath);
  return fileEntries.get(filePath)!;
}

function writeEntry(filePath: string, content: Buffer): void {
  assertExists(path.posix.dirname(filePath));
  fileEntries.set(filePath, content);
}

export const nativeFileSystem = registerNativeModule('RNFSManager', {
  RNFSDocumentDirectoryPath: '/app/files',
  RNFSLibraryDirectoryPath: '/app/Library',
  RNFSMainBundlePath: '/bundle/Fumikura.app',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: async (entryPath: string) => fileEntries.has(entryPath),
  readFile: async (filePath: string) => readEntry(filePath).toString('base64'),
  hash: async (filePath: string) => computeChecksum(readEntry(filePath)),
  readFileAssets: async (name: string) => apkAssets.get(name)!.toString('base64'),
  mkdir: jest.fn(async (directory: string, _options: object) => {
    for (let current = directory; current !== '/'; current = path.posix.dirname(current)) {
      fileEntries.set(current, DIRECTORY);
    }
  }),
  writeFile: jest.fn(async (filePath: string, base64: string) =>
    writeEntry(filePath, Buffer.from(base64, 'base64')),
  ),
  copyFileAssets: jest.fn(async (name: string, filePath: string) =>
    writeEntry(filePath, apkAssets.get(name)!),
  ),
  async readDir(directory: string) {
    assertExists(directory);
    return listTree(directory)
      .filter(entryPath => path.posix.dirname(entryPath) === directory)
      .map(entryPath => ({ name: path.posix.basename(entryPath), path: entryPath }));
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    assertExists(sourcePath);
    assertExists(path.posix.dirname(destinationPath));
    for (const entryPath of listTree(sourcePath)) {
      fileEntries.set(entryPath.replace(sourcePath, destinationPath), readEntry(entryPath));
      fileEntries.delete(entryPath);
    }
  },
  async unlink(rootPath: string) {
    assertExists(rootPath);
    listTree(rootPath).forEach(entryPath => fileEntries.delete(entryPath));
  },
});

/** Adds an asset and its checksum file to the APK; returns the checksum. */
export function bundleAndroidAsset(name: string, text: string): string {
  const checksum = computeChecksum(Buffer.from(text));
  apkAssets.set(name, Buffer.from(text));
  apkAssets.set(`${name}.sha256`, Buffer.from(checksum));
  return checksum;
}

export function listFiles(): string[] {
  return [...fileEntries.keys()].filter(key => fileEntries.get(key) !== DIRECTORY);
}

beforeEach(() => {
  fileEntries.clear();
  jest.clearAllMocks();
});
