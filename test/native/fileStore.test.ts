import { listFiles, fileEntries, nativeFileSystem } from './support/nativeFileSystem';
import { setPlatform } from './support/platform';

import { createFileStore } from '../../src/native/fileStore';
import { StorageFullError } from '../../src/services/StorageFullError';

describe.each([
  {
    platform: 'ios' as const,
    rootDirectory: '/app/Library/Application Support/storage',
    rootUri: 'file:///app/Library/Application%20Support/storage',
    fullDiskError: { code: 'ENSCOCOAERRORDOMAIN640', message: '空き領域が足りません。' },
  },
  {
    platform: 'android' as const,
    rootDirectory: '/app/files/storage',
    rootUri: 'file:///app/files/storage',
    fullDiskError: {
      code: 'EUNSPECIFIED',
      message: 'write failed: ENOSPC (No space left on device)',
    },
  },
])('on $platform', ({ platform, rootDirectory, rootUri, fullDiskError }) => {
  beforeEach(() => setPlatform(platform));

  test('text is stored as UTF-8 and read back unchanged', async () => {
    const text = '𠮷田さんの本 100% %u3042 é\n'.repeat(2000);
    await createFileStore().writeText('works/1/text.json', text);

    expect(fileEntries.get(`${rootDirectory}/works/1/text.json`)?.toString()).toBe(text);
    expect(await createFileStore().readText('works/1/text.json')).toBe(text);
  });

  test('every byte value is written unchanged', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    await createFileStore().writeBytes('figure.png', bytes);

    expect([...fileEntries.get(`${rootDirectory}/figure.png`)!]).toEqual([...bytes]);
  });

  test('a file that is not UTF-8 is rejected', async () => {
    await createFileStore().writeBytes('corrupt.json', Uint8Array.of(0xe3, 0x81));

    await expect(createFileStore().readText('corrupt.json')).rejects.toThrow();
  });

  test('a full disk is a StorageFullError', async () => {
    nativeFileSystem.writeFile.mockRejectedValueOnce(fullDiskError);

    await expect(createFileStore().writeText('a', 'b')).rejects.toBeInstanceOf(StorageFullError);
  });

  test('another write error is passed on', async () => {
    const error = new Error('EACCES (Permission denied)');
    nativeFileSystem.writeFile.mockRejectedValueOnce(error);

    await expect(createFileStore().writeText('a', 'b')).rejects.toBe(error);
  });

  test('a directory moves into a parent that does not exist yet', async () => {
    const fileStore = createFileStore();
    await fileStore.writeText('staging/1/text.json', '{}');
    await fileStore.movePath('staging/1', 'works/1');

    expect(await fileStore.listDirectory('works/1')).toEqual(['text.json']);
    expect(await fileStore.hasPath('staging/1')).toBe(false);
  });

  test('a missing directory lists no entries', async () => {
    expect(await createFileStore().listDirectory('missing')).toEqual([]);
  });

  test('removal is recursive and idempotent', async () => {
    const fileStore = createFileStore();
    await fileStore.writeText('works/1/text.json', '{}');
    await fileStore.removePath('works');
    await fileStore.removePath('works');

    expect(listFiles()).toEqual([]);
  });

  test('a file URI is percent-encoded', async () => {
    expect(await createFileStore().getFileUri('a #1.csv')).toBe(`${rootUri}/a%20%231.csv`);
  });

  test('a path cannot leave the root directory', async () => {
    await expect(createFileStore().removePath('works/../..')).rejects.toThrow('".." segment');
  });
});

test('the root directory is excluded from iCloud backup', async () => {
  setPlatform('ios');
  await createFileStore().writeText('a', 'b');

  expect(nativeFileSystem.mkdir).toHaveBeenCalledWith('/app/Library/Application Support/storage', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
