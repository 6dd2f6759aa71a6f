// Helpers over react-native-fs that take absolute paths.
import RNFS from 'react-native-fs';

import { StorageFullError } from '../services/StorageFullError';

/** NSFileWriteOutOfSpaceError. */
const IOS_STORAGE_FULL_CODE = 'ENSCOCOAERRORDOMAIN640';
// Android's mkdir reports no errno; in the app's own directory the cause is a full disk.
const ANDROID_STORAGE_FULL_MESSAGE = /ENOSPC|EDQUOT|Directory could not be created/;

/** Rethrows error, as a StorageFullError if its cause is a full disk. */
export function throwWriteError(error: Error & { code?: string }): never {
  if (error.code === IOS_STORAGE_FULL_CODE || ANDROID_STORAGE_FULL_MESSAGE.test(error.message)) {
    throw new StorageFullError(error.message);
  }
  throw error;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}
