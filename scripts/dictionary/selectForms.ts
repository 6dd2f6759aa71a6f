import { isKana, isKanji } from '../../src/lib/japanese/scripts';
import { sumBy } from './collections';
import type { RubyCounts, RubyEvidence } from './countRubies';
import type { LexiconEntry, LexiconForm } from './lexicon';
import { getWordKey, type UnidicWord } from './unidic';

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

/** 此子《このこ》 is a determiner and a noun, not the entry 海鼠子 that sounds the same. */
function isCoincidence({ key, headword }: LexiconForm): boolean {
  return (
    key.length > 1 && DETERMINER_PATTERN.test(key) && isKanji(headword[0]) && headword[0] !== key[0]
  );
}

/** Returns the forms known only from ruby that occur often enough not to be a misprint or a pun. */
export function selectArchiveForms(counts: RubyCounts): LexiconForm[] {
  return [...counts.archiveForms.values()].filter(
    form => isAttested(form, counts.evidenceByFormId.get(form.id)) && !isCoincidence(form),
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
  return [...nameFormsByKey].flatMap(([key, forms]) =>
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
