import type { Dictionary, Passage, Ruby } from '../dictionary/types';
import { foldKana, getPronunciationKey, modernizeReading } from '../japanese/historicalKana';
import { convertToHiragana } from '../japanese/kana';
import { modernizeKanji } from '../japanese/oldKanji';
import { expandCharacterRepeatMarks } from '../japanese/repeatMarks';
import { isKatakana } from '../japanese/scripts';

/** A stem in the dictionary may include okurigana, as 溢れ does. */
const MAX_OKURIGANA_LENGTH = 2;

/** The modern readings that the dictionary has for a spelling. */
type GetReadings = (spelling: string) => string[];

function findEqualReading(candidates: string[], reading: string): string | undefined {
  const key = getPronunciationKey(reading);
  return candidates.includes(reading)
    ? reading
    : candidates.find(candidate => getPronunciationKey(candidate) === key);
}

/** Respells a compound part by part, so that the ふく of 病院服 stays. */
function respellParts(base: string, reading: string, getReadings: GetReadings): string {
  const wholeReading = findEqualReading(getReadings(base), reading);
  if (wholeReading) {
    return wholeReading;
  }
  for (let baseIndex = 1; baseIndex < base.length; baseIndex++) {
    const candidates = getReadings(base.slice(baseIndex));
    for (let index = 1; index < reading.length && candidates.length > 0; index++) {
      const tail = findEqualReading(candidates, reading.slice(index));
      if (tail) {
        return respellParts(base.slice(0, baseIndex), reading.slice(0, index), getReadings) + tail;
      }
    }
  }
  return modernizeReading(reading);
}

function listSubstrings(text: string): string[] {
  return [...text].flatMap((_, start) =>
    Array.from({ length: text.length - start }, (__, index) =>
      text.slice(start, start + index + 1),
    ),
  );
}

/**
 * Respells ruby in historical kana. Rules alone cannot tell 額《ひたひ》 from 朝日《あさひ》, so the
 * dictionary's spelling is taken where it has the same word.
 */
export async function modernizeRubies(
  dictionary: Dictionary,
  { text, rubies }: Required<Passage>,
): Promise<Ruby[]> {
  const keyText = foldKana(expandCharacterRepeatMarks(modernizeKanji(text)));
  const listOkurigana = ({ end }: Ruby) =>
    Array.from({ length: MAX_OKURIGANA_LENGTH }, (_, index) => keyText.slice(end, end + index + 1));
  const keys = rubies.flatMap(ruby => {
    const base = keyText.slice(ruby.start, ruby.end);
    return [...listSubstrings(base), ...listOkurigana(ruby).map(okurigana => base + okurigana)];
  });
  const forms = await dictionary.findForms([...new Set(keys)]);
  const getReadings: GetReadings = key =>
    (forms.get(key) ?? []).map(form => convertToHiragana(form.stemReading));

  return rubies.map(ruby => {
    const base = keyText.slice(ruby.start, ruby.end);
    const reading = convertToHiragana(ruby.reading);
    const stemReadings = listOkurigana(ruby).flatMap(okurigana =>
      getReadings(base + okurigana).map(stem => stem.slice(0, -okurigana.length)),
    );
    const knownReading = findEqualReading([...getReadings(base), ...stemReadings], reading);
    // Katakana that the dictionary lacks is a foreign word, to which no sound change applies.
    const fallback = () =>
      isKatakana(ruby.reading) ? reading : respellParts(base, reading, getReadings);
    return { ...ruby, reading: knownReading ?? fallback() };
  });
}
