import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { KanjiDetails } from '../../src/lib/dictionary/types';

function findContents(xml: string, pattern: RegExp): string[] {
  return [...xml.matchAll(pattern)].map(([, content]) => content.replaceAll('&amp;', '&'));
}

/** Reads kanjidic2.xml.gz. Meanings without a language attribute are English. */
export function readKanjiDetails(filePath: string): KanjiDetails[] {
  const characters = gunzipSync(readFileSync(filePath)).toString().split('<character>').slice(1);
  return characters.map(xml => ({
    character: findContents(xml, /<literal>(.+?)</g)[0],
    strokeCount: Number(findContents(xml, /<stroke_count>(.+?)</g)[0]),
    meanings: findContents(xml, /<meaning>(.+?)</g),
    onReadings: findContents(xml, /"ja_on">(.+?)</g),
    kunReadings: findContents(xml, /"ja_kun">(.+?)</g),
  }));
}
