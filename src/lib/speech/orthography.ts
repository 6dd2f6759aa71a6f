import { convertToHiragana } from '../japanese/kana';

export interface Orthography {
  isHistorical: boolean;
  /** Particles and okurigana are in katakana, as in old official texts and children's books. */
  isKatakanaScript: boolean;
}

// Small っ is no evidence: many editions in historical kana print it.
const HISTORICAL_SPELLING =
  /[ゐゑ]|[一-鿿][ひふ](?![とらた])|[思言云笑使考答教][はへ][ずぬれたてるば]|[やさ]う[になだでし]|[でま]せう|[だたあ]らう|[一-鿿あだなか]つ[たて]|けふ|いふ|しまふ|さへ|なほ|かへ[りる]|てふてふ/g;
const MODERN_SPELLING =
  /[てで]い[るたま]|[思言云笑使考答違][ういわえ]|[よそ]う[になだでし]|[でま]しょう|[だたあ]ろう|という|きょう|さえ|なお/g;

const MIN_KATAKANA_PARTICLE_COUNT = 5;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Decides by majority, since a modern text may quote an old poem. */
export function detectOrthography(sample: string): Orthography {
  const isKatakanaScript =
    countMatches(sample, /[ハヲノニ]/g) >=
    MIN_KATAKANA_PARTICLE_COUNT + countMatches(sample, /[ぁ-ん]/g);
  const text = isKatakanaScript ? convertToHiragana(sample) : sample;
  return {
    isHistorical: countMatches(text, HISTORICAL_SPELLING) > countMatches(text, MODERN_SPELLING),
    isKatakanaScript,
  };
}
