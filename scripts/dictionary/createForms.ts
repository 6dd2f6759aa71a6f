import { getSpellingKey } from '../../src/lib/dictionary/analysisText';
import type { Attachment } from '../../src/lib/dictionary/types';
import { isKana } from '../../src/lib/japanese/scripts';
import { listUnique } from './collections';
import type { EdictSense } from './edict';
import {
  createForm,
  getHeadword,
  getKanaHeadword,
  isUsuallyKana,
  type LexiconEntry,
  type LexiconForm,
} from './lexicon';
import {
  listPartlyKanaSpellings,
  listShortenedSpellings,
  type KanjiReadings,
} from './spellingVariants';
import { listStems, type Spelling, type Stem } from './stems';
import { findAttachment, findKanaPriorCount } from './supplement';

// Prior counts are relative to an ordinary spelling of an ordinary word, which has 1.
const COMMON_WEIGHT = 20;
const IRREGULAR_WEIGHT = 0.3;
const VARIANT_WEIGHT = 0.05;
const NAME_WEIGHT = 0.1;
const MODERN_TAG_WEIGHT = 0.2;
const USUALLY_KANA_WEIGHT = 5;
const RARELY_KANA_WEIGHT = 0.05;
const PARTICLE_WEIGHT = 100;

function hasPartOfSpeech(sense: EdictSense, ...partsOfSpeech: string[]): boolean {
  return sense.partsOfSpeech.some(partOfSpeech => partsOfSpeech.includes(partOfSpeech));
}

function getAttachment({ senses }: LexiconEntry): Attachment | null {
  const isOnly = (...allowed: string[]) =>
    senses.every(sense =>
      sense.partsOfSpeech.every(partOfSpeech => allowed.includes(partOfSpeech)),
    );
  if (senses[0].partsOfSpeech[0] === 'particle' || senses[0].partsOfSpeech[0] === 'auxiliary') {
    return 'particle';
  }
  if (isOnly('prefix')) {
    return 'prefix';
  }
  if (isOnly('suffix', 'counter')) {
    return senses.some(sense => hasPartOfSpeech(sense, 'counter')) ? 'counter' : 'suffix';
  }
  return null;
}

function getEntryWeight(entry: LexiconEntry): number {
  if (entry.isName) {
    return NAME_WEIGHT;
  }
  const isModernOnly = entry.senses.every(
    ({ tags }) => tags.includes('technical') || tags.includes('slang'),
  );
  return isModernOnly ? MODERN_TAG_WEIGHT : 1;
}

function getKanaWeight(entry: LexiconEntry): number {
  const weight = getEntryWeight(entry) * (entry.isCommon ? COMMON_WEIGHT : 1);
  if (entry.isName) {
    return weight;
  }
  if (!isUsuallyKana(entry)) {
    return weight * RARELY_KANA_WEIGHT;
  }
  // An auxiliary verb is normally part of an inflection, not a word of its own.
  const isParticle = ['prt', 'cop'].includes(entry.senses[0].codes[0]);
  return weight * (isParticle ? PARTICLE_WEIGHT : USUALLY_KANA_WEIGHT);
}

function listShortenedStems(stem: Stem): Stem[] {
  return listShortenedSpellings(stem).map(text => ({ ...stem, text, isDerived: true }));
}

interface SpellingOptions {
  priorCount: number;
  isVariant?: boolean;
}

/** Creates the forms of one spelling of an entry, with its okurigana variants. */
export function createSpellingForms(
  entry: LexiconEntry,
  spelling: Spelling,
  { priorCount, isVariant = false }: SpellingOptions,
): LexiconForm[] {
  const stems = listStems(spelling, listUnique(entry.senses.flatMap(sense => sense.codes)));
  const isPhrase = entry.isName || hasPartOfSpeech(entry.senses[0], 'expression');
  const headword = isKana(spelling.text)
    ? getKanaHeadword(entry)
    : getHeadword(entry, spelling.text);
  const attachment = findAttachment(entry.lines) ?? getAttachment(entry);
  return [...stems, ...(isPhrase || isVariant ? [] : stems.flatMap(listShortenedStems))].map(stem =>
    createForm({
      key: getSpellingKey(stem.text),
      entryId: entry.id,
      stemReading: stem.reading,
      conjugationClass: stem.conjugationClass,
      attachment,
      headword,
      source: stem.isDerived || isVariant ? 'variant' : 'dictionary',
      priorCount: priorCount * (stem.isDerived || isVariant ? VARIANT_WEIGHT : 1),
    }),
  );
}

/** Creates the forms of every spelling of an entry, and of its reading. An id may repeat. */
export function createEntryForms(
  entry: LexiconEntry,
  kanjiReadings: KanjiReadings = new Map(),
): LexiconForm[] {
  const kanjiLines = entry.lines.filter(line => !isKana(line.spelling));
  const kanjiForms = kanjiLines.flatMap(({ spelling: text, reading, isCommon, isIrregular }) => {
    const priorCount =
      getEntryWeight(entry) * (isCommon ? COMMON_WEIGHT : 1) * (isIrregular ? IRREGULAR_WEIGHT : 1);
    const variants = entry.isName ? [] : listPartlyKanaSpellings({ text, reading }, kanjiReadings);
    return [
      ...createSpellingForms(entry, { text, reading }, { priorCount }),
      ...variants.flatMap(variant =>
        createSpellingForms(entry, { text: variant, reading }, { priorCount, isVariant: true }),
      ),
    ];
  });
  const readings =
    entry.isName && kanjiLines.length > 0 ? [] : listUnique(entry.lines.map(line => line.reading));
  const isIrregular = entry.lines.every(line => line.isIrregular);
  const priorCount =
    findKanaPriorCount(entry.lines) ?? getKanaWeight(entry) * (isIrregular ? VARIANT_WEIGHT : 1);
  return [
    ...kanjiForms,
    ...readings.flatMap(reading =>
      createSpellingForms(entry, { text: reading, reading }, { priorCount }),
    ),
  ];
}

/** Keeps the form with the greatest prior count of each id. */
export function removeDuplicateForms(forms: LexiconForm[]): LexiconForm[] {
  const formsById = new Map<string, LexiconForm>();
  for (const form of forms) {
    if (form.priorCount > (formsById.get(form.id)?.priorCount ?? -1)) {
      formsById.set(form.id, form);
    }
  }
  return [...formsById.values()];
}
