import type { Ruby, Word } from '../../dictionary/types';
import { foldKana } from '../../japanese/historicalKana';
import { isKana, KANA_CHARACTERS } from '../../japanese/scripts';

// ヶ and ケ between kanji, as in 一ヶ月, are read as part of the run.
const RUN_PATTERN = new RegExp(
  `(?:[^${KANA_CHARACTERS}〳〴〵]|(?<=[^${KANA_CHARACTERS}])[ヵヶケ](?=[^${KANA_CHARACTERS}]))+|[${KANA_CHARACTERS}]+|[〳〴〵]+`,
  'g',
);
const LONG_REPEAT_MARK_PATTERN = /^[〳〴〵]/;

type ReadWord = Pick<Word, 'start' | 'surface' | 'surfaceReading'>;

/** Matches kana as printed, or with は to ほ as modern spelling writes them inside a word. */
function buildSoundPattern(kana: string): string {
  return foldKana(kana).replace(
    /[はひふへほ]/g,
    character => `[${character}${'わいうえお'['はひふへほ'.indexOf(character)]}]`,
  );
}

function matchRuns(runs: string[], reading: string, buildKanaPattern: (kana: string) => string) {
  const groups = runs.map(run => (isKana(run) ? `(${buildKanaPattern(run)})` : '(.+?)'));
  return new RegExp(`^${groups.join('')}$`).exec(foldKana(reading))?.slice(1);
}

/**
 * Divides a word's reading among its runs of kanji: 取り扱ふ gives と and あつか. A reading that
 * cannot be divided covers the whole word.
 */
export function alignReading({ start, surface, surfaceReading }: ReadWord): Ruby[] {
  if (surfaceReading === '' || isKana(surface)) {
    return [];
  }
  const runs = surface.match(RUN_PATTERN) ?? [];
  // Other sound changes, such as らう to ろう, keep the length.
  const parts =
    runs.length > 1 &&
    (matchRuns(runs, surfaceReading, buildSoundPattern) ??
      matchRuns(runs, surfaceReading, kana => `.{${kana.length}}`));
  if (!parts || runs.some(run => LONG_REPEAT_MARK_PATTERN.test(run))) {
    return [{ start, end: start + surface.length, reading: surfaceReading }];
  }
  const rubies: Ruby[] = [];
  let runStart = start;
  let readingStart = 0;
  runs.forEach((run, index) => {
    const readingEnd = readingStart + parts[index].length;
    if (!isKana(run)) {
      const reading = surfaceReading.slice(readingStart, readingEnd);
      rubies.push({ start: runStart, end: runStart + run.length, reading });
    }
    runStart += run.length;
    readingStart = readingEnd;
  });
  return rubies;
}
