import type { ConjugationClass } from '../../src/lib/dictionary/conjugations';
import { changeVowel, getVowel } from '../../src/lib/japanese/kana';
import { isKana } from '../../src/lib/japanese/scripts';

export interface Spelling {
  text: string;
  reading: string;
}

export interface Stem extends Spelling {
  conjugationClass: ConjugationClass | null;
  /** True for a classical stem that is derived from a modern verb. */
  isDerived?: boolean;
}

const GODAN_CLASSES: Record<string, ConjugationClass | undefined> = {
  k: 'godanK',
  'k-s': 'godanIku',
  g: 'godanG',
  s: 'godanS',
  t: 'godanT',
  n: 'godanN',
  b: 'godanB',
  m: 'godanM',
  r: 'godanR',
  'r-i': 'godanAru',
  aru: 'godanHonorific',
  u: 'godanW',
  'u-s': 'godanW',
  h: 'godanW',
};

/** Verbs that were already monograde in classical Japanese. */
const CLASSICAL_ICHIDAN_PATTERN = /^.る$|みる$/;

/**
 * Replaces the last kana of a word. A kanji that holds those kana stays: 来 is read こ, き or く.
 */
function replaceEnding({ text, reading }: Spelling, length: number, ending = ''): Spelling {
  const okuriganaLength = Math.min(length, /[ぁ-ゖァ-ヺ]*$/.exec(text)?.[0].length ?? 0);
  return {
    text: text.slice(0, text.length - okuriganaLength) + (okuriganaLength === length ? ending : ''),
    reading: reading.slice(0, reading.length - length) + ending,
  };
}

function createStem(spelling: Spelling, conjugationClass: ConjugationClass): Stem {
  return { ...spelling, conjugationClass };
}

function listSuruStems(word: Spelling, endingLength: number, stemKana: string): Stem[] {
  const classes: ConjugationClass[] = ['suruShi', 'suruSu', 'suruSe', 'suruSa'];
  return [...stemKana].map((kana, index) =>
    createStem(replaceEnding(word, endingLength, kana), classes[index]),
  );
}

function listIchidanStems(word: Spelling): Stem[] {
  const stemKana = word.reading.at(-2) ?? '';
  const stem = createStem(replaceEnding(word, 1), 'ichidan');
  if (getVowel(stemKana) === 'i' && CLASSICAL_ICHIDAN_PATTERN.test(word.reading)) {
    return [stem];
  }
  const nidanKana =
    'いえ'.includes(stemKana) && word.reading.length > 2
      ? ['ゆ', 'う']
      : [changeVowel(stemKana, 'u')];
  const nidanStems = nidanKana
    .map(kana => ({ ...createStem(replaceEnding(word, 2, kana), 'nidan'), isDerived: true }))
    .filter(({ text }) => text.length > 1 || !isKana(text));
  return [stem, ...nidanStems];
}

function listNidanStems(word: Spelling, isUpperBigrade: boolean): Stem[] {
  const stemKana = changeVowel(
    word.reading.slice(-1).replace('ふ', 'う'),
    isUpperBigrade ? 'i' : 'e',
  );
  return [createStem(word, 'nidan'), createStem(replaceEnding(word, 1, stemKana), 'ichidan')];
}

function listAdjectiveStems(stem: Spelling): Stem[] {
  return [createStem(stem, /[しじ]$/.test(stem.reading) ? 'shikuAdjective' : 'adjective')];
}

function listStemsOfCode(word: Spelling, code: string): Stem[] {
  const godanClass = GODAN_CLASSES[/^v[45](.+)/.exec(code)?.[1] ?? ''];
  if (godanClass) {
    return [createStem(replaceEnding(word, 1), godanClass)];
  }
  if (code.startsWith('v2')) {
    return listNidanStems(word, code.endsWith('-k'));
  }
  switch (code) {
    case 'v1':
    case 'v1-s':
      return listIchidanStems(word);
    case 'vr':
      return [createStem(replaceEnding(word, 1), 'classicalRIrregular')];
    case 'vs-i':
    case 'vs-s':
      return listSuruStems(word, 2, 'しすせさ');
    case 'vs-c':
      return listSuruStems(word, 1, 'しすせさ');
    case 'vz':
      return listSuruStems(word, 2, 'じずぜ');
    case 'vk':
      return (['kuruKo', 'kuruKi', 'kuruKu'] as const).map((conjugationClass, index) =>
        createStem(replaceEnding(word, 2, 'こきく'[index]), conjugationClass),
      );
    case 'adj-i':
    case 'adj-ku':
      return listAdjectiveStems(replaceEnding(word, 1));
    case 'exp':
      return /(?:ございま|ありま|で)す$/.test(word.reading)
        ? [createStem(replaceEnding(word, 1), 'masu')]
        : [];
    case 'adj-shiku':
      return listAdjectiveStems(word);
    default:
      return [];
  }
}

/** Returns the stems to which the endings of the given EDICT codes attach, or the word itself. */
export function listStems(word: Spelling, codes: string[]): Stem[] {
  const stems = codes.flatMap(code => listStemsOfCode(word, code)).filter(stem => stem.text !== '');
  return stems.length > 0 ? stems : [{ ...word, conjugationClass: null }];
}
