export const PARTS_OF_SPEECH = [
  'noun',
  'pronoun',
  'numeral',
  'counter',
  'prefix',
  'suffix',
  'godanVerb',
  'ichidanVerb',
  'irregularVerb',
  'suruVerb',
  'yodanVerb',
  'nidanVerb',
  'transitive',
  'intransitive',
  'iAdjective',
  'naAdjective',
  'taruAdjective',
  'classicalAdjective',
  'prenominal',
  'adverb',
  'conjunction',
  'interjection',
  'particle',
  'auxiliary',
  'expression',
  'surname',
  'givenName',
  'personName',
  'placeName',
  'otherName',
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const USAGE_TAGS = [
  'archaic',
  'obsolete',
  'dated',
  'historical',
  'literary',
  'poetic',
  'rare',
  'honorific',
  'humble',
  'polite',
  'colloquial',
  'familiar',
  'slang',
  'vulgar',
  'derogatory',
  'sensitive',
  'humorous',
  'childrens',
  'feminine',
  'masculine',
  'dialect',
  'idiom',
  'proverb',
  'fourCharacterIdiom',
  'mimetic',
  'abbreviation',
  'usuallyKana',
  'buddhism',
  'shinto',
  'christianity',
  'technical',
] as const;

export type UsageTag = (typeof USAGE_TAGS)[number];

const NAME_TYPES: PartOfSpeech[] = ['surname', 'givenName', 'personName', 'placeName', 'otherName'];

export function isNameSense({ partsOfSpeech }: { partsOfSpeech: PartOfSpeech[] }): boolean {
  return NAME_TYPES.includes(partsOfSpeech[0]);
}
