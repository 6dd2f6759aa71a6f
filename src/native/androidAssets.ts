// SQLite and ONNX Runtime need a real file, which an asset inside the APK is not. iOS reads its
// bundle in place and needs no copy.
import RNFS from 'react-native-fs';

import { removeIfPresent, throwWriteError } from './fileSystem';

const installations = new Map<string, Promise<string>>();

async function copyVerifiedAsset(assetName: string): Promise<string> {
  const checksum = await RNFS.readFileAssets(`${assetName}.sha256`);
  const relativePath = `assets/${assetName}/${checksum}`;
  const directory = `${RNFS.DocumentDirectoryPath}/assets/${assetName}`;
  const installedPath = `${directory}/${checksum}`;
  if (await RNFS.exists(installedPath)) {
    return relativePath;
  }

  // Frees the space of an earlier version or an interrupted copy.
  await removeIfPresent(directory);
  await RNFS.mkdir(directory);
  const temporaryPath = `${installedPath}.tmp`;
  try {
    await RNFS.copyFileAssets(assetName, temporaryPath);
    const actualChecksum = await RNFS.hash(temporaryPath, 'sha256');
    if (actualChecksum !== checksum) {
      throw new Error(`Copy of ${assetName} has SHA-256 ${actualChecksum}; expected ${checksum}.`);
    }
    await RNFS.moveFile(temporaryPath, installedPath);
  } finally {
    await removeIfPresent(temporaryPath);
  }
  return relativePath;
}

/**
 * Copies an asset out of the APK once per version and returns its path relative to the files
 * directory. The copy is named after its checksum, and gets that name only after verification.
 */
export function installAndroidAsset(assetName: string): Promise<string> {
  const installation =
    installations.get(assetName) ??
    copyVerifiedAsset(assetName)
      .catch(throwWriteError)
      .finally(() => installations.delete(assetName));
  installations.set(assetName, installation);
  return installation;
}
