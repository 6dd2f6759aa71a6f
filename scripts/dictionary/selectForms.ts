import { NUMERAL_PATTERN } from '../../src/lib/dictionary/matchSpellings';
import { isKana, isKanji } from '../../src/lib/japanese/scripts';
import { sumBy } from './collections';
import type { RubyCounts, RubyEvidence } from './countRubies';
import type { Lexicon, LexiconEntry, LexiconForm } from './lexicon';
import { getWordKey, type UnidicWord } from './unidic';

const PARTICLES = 'のにはがをも';
const QUANTITY_PATTERN = /^[一二三四五六七八九十百千万]+[年人日月軒倍]?$/;
const MIN_WORK_COUNT = 2;
const MIN_SINGLE_WORK_RUBY_COUNT = 3;
const MIN_DISTINCTIVE_NAME_LENGTH = 3;
/** Old texts print a determiner without kana, so 其道 looks like a compound, as does 千人. */
const DETERMINER_PATTERN = /^[其此彼我或一二三四五六七八九十百千万]/;

function isAttested(form: LexiconForm, evidence: RubyEvidence | undefined): boolean {
  if (!evidence) {
    return false;
  }
  const rubyCount = sumBy([...evidence.ordinary, ...evidence.selective], count => count);
  return (
    evidence.workCount >= MIN_WORK_COUNT ||
    (form.key.length > 1 && rubyCount >= MIN_SINGLE_WORK_RUBY_COUNT)
  );
}

/** 此子《このこ》 is a determiner and a noun, not the homophone 海鼠子; 五年 is not 五か年. */
function isCoincidence({ key, headword }: LexiconForm): boolean {
  if (key.length === 1 || !DETERMINER_PATTERN.test(key) || !isKanji(headword[0])) {
    return false;
  }
  const isOtherNumber =
    NUMERAL_PATTERN.test(key[0]) && headword.length !== key.length && isKanji(headword.slice(-1));
  return headword[0] !== key[0] || isOtherNumber;
}

/** 書物《ほん》の is a common word and a particle, not the entry ほんの. */
function endsInParticle({ key }: LexiconForm, commonKeys: Set<string>): boolean {
  return key.length > 2 && PARTICLES.includes(key.slice(-1)) && commonKeys.has(key.slice(0, -1));
}

/** Returns the forms known only from ruby that occur often enough not to be a misprint or a pun. */
export function selectArchiveForms({ entries, forms }: Lexicon, counts: RubyCounts): LexiconForm[] {
  const commonKeys = new Set(
    forms
      .filter(form => form.source === 'dictionary' && entries.get(form.entryId ?? -1)?.isCommon)
      .map(form => form.key),
  );
  return [...counts.archiveForms.values()].filter(
    form =>
      isAttested(form, counts.evidenceByFormId.get(form.id)) &&
      !isCoincidence(form) &&
      !endsInParticle(form, commonKeys),
  );
}

interface NameSources {
  nameFormsByKey: Map<string, LexiconForm[]>;
  entries: Map<number, LexiconEntry>;
  unidicWords: UnidicWord[];
}

/** Returns the names that occur in the archive: read so by a ruby, or printed and not easily mistaken. */
export function selectNameForms(
  { nameFormsByKey, entries, unidicWords }: NameSources,
  counts: RubyCounts,
): LexiconForm[] {
  const unidicNames = new Set(
    unidicWords.filter(word => word.isName).map(word => getWordKey(word.spelling, word.reading)),
  );
  return [...nameFormsByKey]
    .filter(([key]) => !QUANTITY_PATTERN.test(key))
    .flatMap(([key, forms]) =>
      forms.filter((form, index) => {
        const evidence = counts.evidenceByFormId.get(form.id);
        if (key.length > 1 ? evidence : isAttested(form, evidence)) {
          return true;
        }
        if (
          !counts.nameRunCounts.has(key) ||
          (key.length < MIN_DISTINCTIVE_NAME_LENGTH && DETERMINER_PATTERN.test(key))
        ) {
          return false;
        }
        const isSurname = entries
          .get(form.entryId ?? -1)
          ?.senses[0].partsOfSpeech.includes('surname');
        const isDistinctive =
          key.length >= MIN_DISTINCTIVE_NAME_LENGTH || (isSurname && forms.length === 1);
        return (
          isKana(key) ||
          (isDistinctive && index === 0) ||
          unidicNames.has(getWordKey(key, form.stemReading))
        );
      }),
    );
}
