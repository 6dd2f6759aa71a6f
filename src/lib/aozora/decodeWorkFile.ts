import { convert } from 'encoding-japanese';
import { unzipSync } from 'fflate';

export function decodeShiftJis(bytes: Uint8Array): string {
  return convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' });
}

export function decodeWorkFile(zipBytes: Uint8Array) {
  const entries = Object.entries(unzipSync(zipBytes));
  const textEntry = entries.find(([name]) => /\.txt$/i.test(name));
  if (!textEntry) {
    throw new Error('The zip file has no .txt entry');
  }
  return {
    text: decodeShiftJis(textEntry[1]),
    figures: new Map(entries.filter(([name]) => /\.png$/i.test(name))),
  };
}
