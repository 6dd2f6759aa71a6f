import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createArchiveZip } from '../../../dev/fixtures/sampleFiles';
import { decodeShiftJis, decodeWorkFile } from '../../../src/lib/aozora/decodeWorkFile';
import { WORK_LIMITS } from '../../../src/lib/document/limits';
import { FUZZ_PARAMETERS } from '../import/fuzzParameters';

const TEXT = '岬の郵便局へ、手紙が一通とどいた。';
const PNG_BYTES = Uint8Array.of(1, 2, 3);
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const ORIGINAL_SIZE_OFFSET = 24;

/** Returns a zip whose only entry states byteCount as its unzipped size. */
function createZipWithStatedSize(name: string, byteCount: number): Uint8Array {
  const zip = Buffer.from(zipSync({ [name]: new Uint8Array(1_000) }, { level: 0 }));
  zip.writeUInt32LE(byteCount, zip.indexOf(CENTRAL_HEADER_SIGNATURE) + ORIGINAL_SIZE_OFFSET);
  return zip;
}

test('bytes are decoded as CP932', () => {
  // IBM and NEC extensions, a character whose trail byte is 5C, then the single bytes 5C and 7E.
  const bytes = Uint8Array.of(0xfa, 0x8d, 0x87, 0x54, 0x95, 0x5c, 0x5c, 0x7e);
  expect(decodeShiftJis(bytes)).toBe('厓Ⅰ表\\~');
});

test.each(['', 'a'])('a long text after %j is decoded without splitting a character', prefix => {
  // Both bytes of 潸 are in the range of lead bytes.
  const text = prefix + '潸'.repeat(20_000) + TEXT.repeat(1_000);
  expect(decodeWorkFile(createArchiveZip(text)).text).toBe(text);
});

test('entries are selected by extension, and figures are named without their directory', () => {
  const zip = zipSync({
    '__MACOSX/._a.txt': strToU8('metadata'),
    'readme.html': strToU8('page'),
    'ÿþ.TXT': strToU8('text'),
    '../images/Fig1_01.PNG': PNG_BYTES,
  });
  expect(decodeWorkFile(zip)).toEqual({
    text: 'text',
    figures: new Map([['fig1_01.png', PNG_BYTES]]),
  });
});

test('bytes after the end of the zip are ignored', () => {
  expect(decodeWorkFile(Buffer.concat([createArchiveZip(TEXT), Buffer.alloc(100)])).text).toBe(
    TEXT,
  );
});

test.each([
  ['an empty file', new Uint8Array()],
  ['an HTML page', strToU8('<html>Sign in to use this network</html>')],
  ['a zip without text', zipSync({ 'fig1_01.png': PNG_BYTES })],
  ['a zip with empty text', zipSync({ 'a.txt': new Uint8Array() })],
  ['an entry that is larger than it states', createZipWithStatedSize('a.txt', 10)],
])('%s is refused', (_name, bytes) => {
  expect(() => decodeWorkFile(bytes)).toThrow();
});

test('a zip that lacks more than its final comment length is refused', () => {
  const zip = createArchiveZip(TEXT, { 'fig1_01.png': PNG_BYTES });
  for (let length = 0; length < zip.length - 2; length += 1) {
    expect(() => decodeWorkFile(zip.subarray(0, length))).toThrow();
  }
});

test('a changed byte never gives different text', () => {
  const zip = createArchiveZip(TEXT);
  const decodeOrRefuse = (bytes: Uint8Array) => {
    try {
      return decodeWorkFile(bytes).text;
    } catch {
      return null;
    }
  };
  fc.assert(
    fc.property(fc.nat(zip.length - 1), fc.nat(255), (index, byte) => {
      expect([TEXT, null]).toContain(
        decodeOrRefuse(Uint8Array.from(zip).fill(byte, index, index + 1)),
      );
    }),
    FUZZ_PARAMETERS,
  );
});

test.each([
  ['textByteCount', 'a.txt'],
  ['unzippedByteCount', 'a.png'],
] as const)('a size above the %s limit is refused before inflating', (limitName, entryName) => {
  const zip = createZipWithStatedSize(entryName, WORK_LIMITS[limitName] + 1);
  expect(() => decodeWorkFile(zip)).toThrow(`${limitName} is`);
});

test('too many entries are refused', () => {
  const entries = Array.from({ length: WORK_LIMITS.zipEntryCount + 1 }, (_, index) => [
    `${index}.png`,
    PNG_BYTES,
  ]);
  expect(() => decodeWorkFile(zipSync(Object.fromEntries(entries), { level: 0 }))).toThrow(
    'zipEntryCount is',
  );
});
