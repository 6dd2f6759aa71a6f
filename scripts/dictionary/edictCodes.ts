import type { PartOfSpeech, UsageTag } from '../../src/lib/dictionary/tags';

/** Inverts a table from each value to its EDICT codes, which are separated by spaces. */
function indexByCode<Value extends string>(codesByValue: Partial<Record<Value, string>>) {
  const entries = Object.entries(codesByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, codes]) => codes.split(' ').map(code => [code, value] as const)),
  );
}

const PARTS_OF_SPEECH_BY_CODE = indexByCode<PartOfSpeech>({
  noun: 'n n-adv n-t n-pr adj-no',
  pronoun: 'pn',
  numeral: 'num',
  counter: 'ctr',
  prefix: 'pref n-pref',
  suffix: 'suf n-suf',
  irregularVerb: 'vk vz vn vr vs-i vs-s vs-c',
  suruVerb: 'vs',
  ichidanVerb: 'v1 v1-s',
  transitive: 'vt',
  intransitive: 'vi',
  iAdjective: 'adj-i adj-ix',
  naAdjective: 'adj-na adj-nari',
  taruAdjective: 'adj-t',
  classicalAdjective: 'adj-ku adj-shiku',
  prenominal: 'adj-pn adj-f',
  adverb: 'adv adv-to',
  conjunction: 'conj',
  interjection: 'int',
  particle: 'prt',
  auxiliary: 'aux aux-v aux-adj cop',
  expression: 'exp unc v-unspec',
});

const VERB_PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  '2': 'nidanVerb',
  '4': 'yodanVerb',
  '5': 'godanVerb',
};

export const USAGE_TAGS_BY_CODE = indexByCode<UsageTag>({
  archaic: 'arch',
  obsolete: 'obs',
  dated: 'dated',
  historical: 'hist',
  literary: 'litf',
  poetic: 'poet',
  rare: 'obsc rare',
  honorific: 'hon',
  humble: 'hum',
  polite: 'pol',
  colloquial: 'col',
  familiar: 'fam',
  slang: 'sl m-sl net-sl',
  vulgar: 'vulg X',
  derogatory: 'derog',
  sensitive: 'sens',
  humorous: 'joc',
  childrens: 'chn',
  feminine: 'fem',
  masculine: 'male',
  dialect: 'ksb: rkb: ktb: osb: kyb: thb: hob: kyu: tsb: nab: tsug:',
  idiom: 'id',
  proverb: 'proverb quote',
  fourCharacterIdiom: 'yoji',
  mimetic: 'on-mim',
  abbreviation: 'abbr',
  usuallyKana: 'uk',
  buddhism: 'Buddh',
  shinto: 'Shinto',
  christianity: 'Christn',
  technical:
    'comp math med ling sports sumo baseb astron physics chem mahj biol anat geol MA hanaf finc bot mil archit shogi engr econ bus zool physiol phil vidg biochem law music tradem',
});

/** Marks of a spelling or reading that is irregular or out of use. */
export const IRREGULARITY_CODES = new Set(['io', 'iK', 'ik', 'oK', 'ok', 'oik']);

/** Codes that say nothing that a reader needs. */
export const IGNORED_CODES = new Set(['ateji', 'gikun', 'food', 'uK']);

export function getPartOfSpeech(code: string): PartOfSpeech | undefined {
  return (
    PARTS_OF_SPEECH_BY_CODE.get(code) ??
    VERB_PARTS_OF_SPEECH[/^v([245])[a-z-]+$/.exec(code)?.[1] ?? '']
  );
}

/** ENAMDICT's types, without stations, companies, products and organizations. */
export const NAME_TYPES_BY_CODE = indexByCode<PartOfSpeech>({
  surname: 's',
  givenName: 'g f m',
  personName: 'h',
  placeName: 'p',
  otherName: 'u wk dei',
});
