const KATAKANA_OFFSET = 0x60;
const UNVOICED_KANA =
  'かきくけこさしすせそたちつてとはひふへほカキクケコサシスセソタチツテトハヒフヘホ';
const VOICED_KANA =
  'がぎぐげござじずぜぞだぢづでどばびぶべぼガギグゲゴザジズゼゾダヂヅデドバビブベボ';
const SEMI_VOICED_KANA = 'ぱぴぷぺぽ';
const SEMI_VOICED_BASES = 'はひふへほ';

export type Vowel = 'a' | 'i' | 'u' | 'e' | 'o';

const VOWELS: Vowel[] = ['a', 'i', 'u', 'e', 'o'];

/** The hiragana of each vowel; one index is one consonant in every string. */
const KANA_BY_VOWEL: Record<Vowel, string> = {
  a: 'あかがさざただなはばぱまやらわゃぁ',
  i: 'いきぎしじちぢにひびぴみいりゐぃぃ',
  u: 'うくぐすずつづぬふぶぷむゆるうゅぅ',
  e: 'えけげせぜてでねへべぺめえれゑぇぇ',
  o: 'おこごそぞとどのほぼぽもよろをょぉ',
};

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヶヽヾ]/g, character => shiftCharacter(character, -KATAKANA_OFFSET));
}

export function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖゝゞ]/g, character => shiftCharacter(character, KATAKANA_OFFSET));
}

/** Voices the first character if it can be voiced: はし becomes ばし. */
export function voiceFirstKana(text: string): string {
  const index = UNVOICED_KANA.indexOf(text[0]);
  return index < 0 ? text : VOICED_KANA[index] + text.slice(1);
}

/** Removes the voicing mark of the first character: ばし and ぱし become はし. */
export function devoiceFirstKana(text: string): string {
  const unvoicedKana =
    UNVOICED_KANA[VOICED_KANA.indexOf(text[0])] ??
    SEMI_VOICED_BASES[SEMI_VOICED_KANA.indexOf(text[0])];
  return unvoicedKana ? unvoicedKana + text.slice(1) : text;
}

export function getVowel(hiragana: string): Vowel | undefined {
  return VOWELS.find(vowel => KANA_BY_VOWEL[vowel].includes(hiragana));
}

/** Returns the hiragana with the same consonant and the given vowel: (か, o) gives こ. */
export function changeVowel(hiragana: string, vowel: Vowel): string {
  const currentVowel = getVowel(hiragana);
  return currentVowel
    ? KANA_BY_VOWEL[vowel][KANA_BY_VOWEL[currentVowel].indexOf(hiragana)]
    : hiragana;
}
