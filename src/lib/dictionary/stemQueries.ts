import { applySoundChanges, foldKana } from '../japanese/historicalKana';
import { devoiceFirstKana } from '../japanese/kana';
import { expandLongRepeatMarks } from '../japanese/repeatMarks';
import {
  SCRIPT_CODES,
  isKanaAt,
  isKanjiAt,
  isSeparatorAt,
  type AnalysisText,
} from './analysisText';

/** A range of the text, and one key under which the dictionary may hold it as a stem. */
export interface StemQuery {
  start: number;
  end: number;
  key: string;
  /** The negative log probability of the respelling that gave key. */
  cost: number;
  respelling: 'none' | 'historicalKana' | 'voicing';
}

const MAX_STEM_LENGTH = 12;

const HISTORICAL_KANA_COST = 0.5;
const MODERN_PROSE_HISTORICAL_KANA_COST = 3;
/** を after a word is nearly always the particle, not the start of をとこ. */
const INITIAL_WO_COST = 4;
/** Likewise は at the end of a word, as in さは. */
const FINAL_HA_COST = 1.5;
const VOICING_COST = 4.5;
const SOUND_CHANGE_PATTERN = /.[はひふへほ]|を|[くぐ]わ|[^おこごそぞとどのほぼぽもよろゆ]う/;

function getHistoricalKanaCost(text: AnalysisText, start: number): number {
  const isAfterWord =
    !isSeparatorAt(text, start - 1) && !'はがもにのとてを'.includes(text.text[start - 1]);
  return (
    (text.isHistoricalKana ? HISTORICAL_KANA_COST : MODERN_PROSE_HISTORICAL_KANA_COST) +
    (text.keyText[start] === 'を' && isAfterWord ? INITIAL_WO_COST : 0)
  );
}

function modernizeKey(key: string): string {
  return SOUND_CHANGE_PATTERN.test(key) ? foldKana(applySoundChanges(key)) : key;
}

/** Lists the keys of every stem that starts at start and is at most maxLength long. */
export function listStemQueries(
  text: AnalysisText,
  start: number,
  maxLength = MAX_STEM_LENGTH,
): StemQuery[] {
  const queries: StemQuery[] = [];
  const { keyText } = text;
  if (text.scriptCodes[start] === SCRIPT_CODES.repeatMark) {
    return queries;
  }
  const historicalKanaCost = getHistoricalKanaCost(text, start);
  // The printed kana is used, because the key has lost the difference between ぢ and じ.
  const unvoicedKana =
    isKanjiAt(text, start - 1) && isKanaAt(text, start)
      ? devoiceFirstKana(text.text[start])
      : text.text[start];
  const unvoicedKey = unvoicedKana === text.text[start] ? null : foldKana(unvoicedKana);
  let hasRepeatMark = false;
  for (let end = start + 1; end <= start + maxLength && !isSeparatorAt(text, end - 1); end++) {
    hasRepeatMark ||= keyText[end - 1] === '〵';
    const printedKey = keyText.slice(start, end);
    const key = hasRepeatMark ? foldKana(expandLongRepeatMarks(printedKey, Infinity)) : printedKey;
    queries.push({ start, end, key, cost: 0, respelling: 'none' });
    const modernKey = modernizeKey(key);
    if (modernKey !== key) {
      queries.push({
        start,
        end,
        key: modernKey,
        cost: historicalKanaCost + (key.endsWith('は') ? FINAL_HA_COST : 0),
        respelling: 'historicalKana',
      });
    }
    if (unvoicedKey && key.length > 1) {
      queries.push({
        start,
        end,
        key: unvoicedKey + modernKey.slice(1),
        cost: VOICING_COST,
        respelling: 'voicing',
      });
    }
  }
  return queries;
}
