import { convert } from 'encoding-japanese';
import { runTask, scaleTask, type Task } from '../async/task';
import { assertWithinLimit } from '../document/limits';
import { unzipEntries } from './unzipEntries';

export interface DecodedWorkFile {
  text: string;
  /** PNG data by the lower-case file name that figure annotations use. */
  figures: Map<string, Uint8Array>;
}

const ENTRY_NAME_PATTERN = /^(?!__MACOSX).*\.(?:txt|png)$/is;
const TEXT_NAME_PATTERN = /\.txt$/i;
const DIRECTORY_PATTERN = /^.*[/\\]/s;
const STEP_BYTE_COUNT = 16 * 1024;

export function decodeShiftJis(bytes: Uint8Array): string {
  return convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' });
}

/** A byte that cannot lead a two-byte character always ends a character. */
function isLeadByte(byte: number): boolean {
  return (byte >= 0x80 && byte <= 0xa0) || byte >= 0xe0;
}

/** Returns the last character boundary at or before end; start must be one. */
function findCharacterBoundary(bytes: Uint8Array, start: number, end: number): number {
  let runStart = end;
  while (runStart > start && isLeadByte(bytes[runStart - 1])) {
    runStart -= 1;
  }
  return end - ((end - runStart) % 2);
}

function* decodeInSteps(bytes: Uint8Array): Task<string> {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length;) {
    const stepEnd = start + STEP_BYTE_COUNT;
    const end = stepEnd < bytes.length ? findCharacterBoundary(bytes, start, stepEnd) : stepEnd;
    pieces.push(decodeShiftJis(bytes.subarray(start, end)));
    yield start / bytes.length;
    start = end;
  }
  return pieces.join('');
}

function selectEntry(name: string, byteCount: number): boolean {
  if (TEXT_NAME_PATTERN.test(name)) {
    assertWithinLimit('textByteCount', byteCount);
  }
  return ENTRY_NAME_PATTERN.test(name);
}

/** The interruptible form of decodeWorkFile. */
export function* createDecodeTask(zipBytes: Uint8Array): Task<DecodedWorkFile> {
  const entries = yield* scaleTask(unzipEntries(zipBytes, selectEntry), 0, 0.5);
  const textEntry = entries.find(entry => TEXT_NAME_PATTERN.test(entry.name));
  if (!textEntry?.bytes.length) {
    throw new Error('The zip file has no .txt entry with content');
  }
  const figures = new Map(
    entries
      .filter(entry => !TEXT_NAME_PATTERN.test(entry.name))
      .map(({ name, bytes }) => [name.replace(DIRECTORY_PATTERN, '').toLowerCase(), bytes]),
  );
  return { text: yield* scaleTask(decodeInSteps(textEntry.bytes), 0.5, 1), figures };
}

/** Extracts an archive zip. Entries are selected by extension, since their names vary. */
export function decodeWorkFile(zipBytes: Uint8Array): DecodedWorkFile {
  return runTask(createDecodeTask(zipBytes));
}
