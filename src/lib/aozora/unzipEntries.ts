import { Unzip, UnzipInflate, unzipSync, ZipPassThrough, type UnzipFile } from 'fflate';
import type { Task } from '../async/task';
import { assertWithinLimit } from '../document/limits';

export interface ZipEntry {
  name: string;
  bytes: Uint8Array;
}

/** Decides whether an entry is extracted, before any is. It can refuse the file by throwing. */
type EntryFilter = (name: string, byteCount: number) => boolean;

/** Deflate expands by at most 1,032 times, which bounds the work and memory of one step. */
const STEP_BYTE_COUNT = 16 * 1024;

/** Reads the central directory only, so that a truncated or oversized file is refused at once. */
function listEntrySizes(zipBytes: Uint8Array, isSelected: EntryFilter): Map<string, number> {
  const sizesByName = new Map<string, number>();
  let entryCount = 0;
  let totalByteCount = 0;
  unzipSync(zipBytes, {
    filter: ({ name, originalSize }) => {
      entryCount += 1;
      assertWithinLimit('zipEntryCount', entryCount);
      if (isSelected(name, originalSize)) {
        totalByteCount += originalSize;
        assertWithinLimit('unzippedByteCount', totalByteCount);
        sizesByName.set(name, originalSize);
      }
      return false;
    },
  });
  return sizesByName;
}

/** fflate neither verifies nor exposes stored checksums; the central directory is at the file's end. */
function containsChecksum(zipBytes: Uint8Array, checksum: number): boolean {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);
  for (let offset = zipBytes.length - 4; offset >= 0; offset -= 1) {
    if (view.getInt32(offset, true) === (checksum | 0)) {
      return true;
    }
  }
  return false;
}

/** Returns the selected entries. Throws if the file is truncated or corrupt. */
export function* unzipEntries(zipBytes: Uint8Array, isSelected: EntryFilter): Task<ZipEntry[]> {
  const pendingSizes = listEntrySizes(zipBytes, isSelected);
  const expectedEntryCount = pendingSizes.size;
  const entries: ZipEntry[] = [];

  const extractEntry = (file: UnzipFile, declaredSize: number) => {
    const bytes = new Uint8Array(declaredSize);
    const checksumStream = new ZipPassThrough(file.name);
    let byteCount = 0;
    checksumStream.ondata = () => undefined;
    file.ondata = (error, chunk, isFinal) => {
      if (error || byteCount + chunk.length > declaredSize) {
        throw new Error(`Zip entry "${file.name}" does not inflate to ${declaredSize} bytes`);
      }
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
      checksumStream.push(chunk, isFinal);
      if (isFinal && byteCount === declaredSize && containsChecksum(zipBytes, checksumStream.crc)) {
        entries.push({ name: file.name, bytes });
      }
    };
    file.start();
  };

  const unzip = new Unzip(file => {
    const declaredSize = pendingSizes.get(file.name);
    if (declaredSize !== undefined) {
      pendingSizes.delete(file.name);
      extractEntry(file, declaredSize);
    }
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zipBytes.length; start += STEP_BYTE_COUNT) {
    const end = start + STEP_BYTE_COUNT;
    unzip.push(zipBytes.subarray(start, end), end >= zipBytes.length);
    yield start / zipBytes.length;
  }
  if (entries.length !== expectedEntryCount) {
    throw new Error(`${entries.length} of ${expectedEntryCount} zip entries match their checksum`);
  }
  return entries;
}
