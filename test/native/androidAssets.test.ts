import {
  bundleAndroidAsset,
  fileEntries,
  listFiles,
  nativeFileSystem,
} from './support/nativeFileSystem';

import { installAndroidAsset } from '../../src/native/androidAssets';
import { StorageFullError } from '../../src/services/StorageFullError';

const ASSET_NAME = 'data.bin';
const DIRECTORY = `/app/files/assets/${ASSET_NAME}`;

test('an asset is copied once, also when requested concurrently', async () => {
  bundleAndroidAsset(ASSET_NAME, 'first');
  await Promise.all([installAndroidAsset(ASSET_NAME), installAndroidAsset(ASSET_NAME)]);
  const relativePath = await installAndroidAsset(ASSET_NAME);

  expect(fileEntries.get(`/app/files/${relativePath}`)?.toString()).toBe('first');
  expect(nativeFileSystem.copyFileAssets).toHaveBeenCalledTimes(1);
});

test('an updated asset replaces the earlier copy', async () => {
  bundleAndroidAsset(ASSET_NAME, 'first');
  await installAndroidAsset(ASSET_NAME);
  const checksum = bundleAndroidAsset(ASSET_NAME, 'second');
  await installAndroidAsset(ASSET_NAME);

  expect(listFiles()).toEqual([`${DIRECTORY}/${checksum}`]);
});

test('a copy that a kill interrupted is made again', async () => {
  const checksum = bundleAndroidAsset(ASSET_NAME, 'complete');
  await nativeFileSystem.mkdir(DIRECTORY, {});
  fileEntries.set(`${DIRECTORY}/${checksum}.tmp`, Buffer.from('comp'));
  await installAndroidAsset(ASSET_NAME);

  expect(listFiles().map(file => fileEntries.get(file)?.toString())).toEqual(['complete']);
});

test('a copy with the wrong checksum is discarded', async () => {
  bundleAndroidAsset(ASSET_NAME, 'complete');
  nativeFileSystem.copyFileAssets.mockImplementationOnce(async (_, filePath) => {
    fileEntries.set(filePath, Buffer.from('comp'));
  });

  await expect(installAndroidAsset(ASSET_NAME)).rejects.toThrow('SHA-256');
  expect(listFiles()).toEqual([]);
});

test('a full disk is reported, and a later attempt succeeds', async () => {
  const checksum = bundleAndroidAsset(ASSET_NAME, 'complete');
  nativeFileSystem.copyFileAssets.mockRejectedValueOnce(
    new Error("Failed to copy 'data.bin' to x (write failed: ENOSPC (No space left on device))"),
  );

  await expect(installAndroidAsset(ASSET_NAME)).rejects.toBeInstanceOf(StorageFullError);
  expect(await installAndroidAsset(ASSET_NAME)).toContain(checksum);
});
