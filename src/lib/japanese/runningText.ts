// Running text has no word boundaries, so each rule names the contexts in which it is safe.
import { contractLongVowel, reduceYRow, replaceObsoleteKana, softenHRow } from './historicalKana';
import {
  AMBIGUOUS_FU_VERB_STEM,
  FU_VERB_STEM,
  HARU_VERB_STEM,
  HERU_VERB_STEM,
  INITIAL_H_WORD,
  INITIAL_U_WORD,
  SOFTENED_WORD,
} from './historicalWords';
import { KANJI_CHARACTERS } from './scripts';

const KANJI = `[${KANJI_CHARACTERS}]`;

const IRREGULAR_SPELLINGS: Record<string, string> = {
  てふてふ: 'ちょうちょう',
  ちやうど: 'ちょうど',
  ちやうだい: 'ちょうだい',
  たうとう: 'とうとう',
  ほんたう: 'ほんとう',
  さふらふ: 'そうろう',
  さふらひ: 'そうらい',
  さふらへ: 'そうらえ',
  けはひ: 'けはい',
};

const OKURIGANA_PATTERNS = [
  `(?<=${FU_VERB_STEM})[ひふへ]`, // 思ひ
  `(?<=${AMBIGUOUS_FU_VERB_STEM})(?:[ひふ]|へ(?=[ばるなたてま]))`, // 歌へば
  `(?<=${KANJI})(?!${INITIAL_H_WORD})[ひふ]`, // 災ひ
  `(?<=${HERU_VERB_STEM})へ`, // 考へ
  `(?<=${KANJI})へ(?=ば[^か]|ども|られ|[ずぬ]|[たて][、。])`, // 貯へて、
  `(?<=${FU_VERB_STEM})は(?=な[いかくけき]|[うしすさせれずぬねんむざでば])`, // 言はない
  `(?<=${HARU_VERB_STEM})は(?=[らりるれすせ]|[つっ][たて]|し[たて、]|さ[れなずう])`, // 変はる
  `(?<=${KANJI})は(?=ず[、。にしとも]|ず${KANJI}|ぬ(?![れけきらる])|ねば|ざ[るりれら])`, // 歌はず
  `(?<=${KANJI})は(?=れ[るたてまなばぬずん、]|せ[たてるらずぬなま、])`, // 歌はれる
  `(?<=${KANJI})は(?=[むん][とやかばに。]|う[とか。」])`, // 歌はう
  '(?<=[痛忌煩疑相])は(?=し[いくきさげ])', // 痛はしい
  '(?<=[直猶尚遠通透徹匂勢潤滞催])ほ', // 猶ほ
];

const LONG_VOWEL_PATTERNS = [
  '(?<=[でま])せう', // でせう
  '[やさざ]う', // やうに
  '(?<=[だたあなやを])らう(?![ちまれつ])', // だらう
  '(?<!ら)かう(?=[しいゆやだで云言思]|す[るれ]|な[つっるれ])', // かうして
  `(?<=${KANJI})[かがたなばまらわ]う(?=[とかよねもに。、」]|[じぢ]や)`, // 行かうと
  '(?<=しま|もら|い)わう', // しまはう, after its は has been softened
  `[かがたなばまらだ](?!${INITIAL_U_WORD})(?<!しま|もら|ちが|からか|たま)う`, // ありがたう
  `(?<=${KANJI}|[らろかれ])しう(?=[ごてな、存思])`, // 嬉しうございます
];

const GEMINATE_PATTERNS = [
  // 云つて, but not 一つたりとも or 待つため
  `(?<=[ぁ-んァ-ー―…」${KANJI_CHARACTERS}])(?<![一二三四五六七八九幾且づ]|[は、。]か(?=つて))つ(?=て|た(?!め[にのだで]|び|ち[はがのをにも]|[えへ][たてるら、])|ち[やゃま]|[ぱぴぷぺぽ])`,
  '(?<=[きずやもじぢそほはふぐむぞかさざどすぱちうあわおー]|[ちひぎ][よょ]|[ちふ]ら|びく)つ(?=と(?!め))', // きつと
  '(?<=[あこそどき])つ(?=ち)', // こつち
  '(?<=[ぁ-ん])(?<![をの])つ(?=[かきくこさしすそ]り)|(?<=し)つ(?=とり)', // ゆつくり
  '(?<=さ)つ(?=[きさそ])|(?<=せ)つ(?=[かせ])|(?<=[ひきでどお])つ(?=か[けかいさ])', // さつき
  '(?<=[らお])つ(?=し[やゃ])|(?<=あ)つ(?=け|し[はのがもにやを])', // おつしやる
  '(?<=い)つ(?=そ(?![のこれ])|し[よょ]|さい)|(?<=く)つ(?=つ[いきくけ])', // いつしよ
  `(?<=[真突引追岡下片腕横酔男戸手端隅粉塩膝胆素])つ(?=${KANJI}|[かこつす])`, // 真つ直ぐ
  '(?<=ま)つ(?=[黒赤白暗青蒼直]|す[ぐく]|しろ|くら|さき)|(?<=お)つ(?=母)|(?<=[りれしど])つこ', // まつ黒
  '(?<=[ただ])つ(?=け[。、」ねな])|(?<=[ぁ-ん])つ(?=[！!])|(?<=[あえはわ])つ(?=[、」])', // あつ！
];

const CONTRACTED_PATTERNS = [
  '(?<=ぢ)[やよゆ]|(?<=[んれうでのけ]じ)や(?![うは])|(?<=じ)や(?=な[いかく]|あ|く)', // それぢや
  '(?<=ち)(?:や(?!う|はり)|よ(?=[っついんころ]))', // ちよつと
  '(?<=[っ仰一]し)[やよ](?!う)|(?<=し)(?:や(?=[べれんぶ]|が[みむん]|く)|よ(?=[んぼっ]))', // しやべる
  '(?<=[そこあけ]り|[なゆ]き)や(?![うは])|(?<=[りきに])や(?=、|し[なまね])', // そりや
  '(?<=[ひきぎ])よ(?=[っろ]|とん|いと)', // ひよつと
];

// Loanwords were printed without small kana too.
const KATAKANA_PATTERNS = [
  '(?<=[キギシジチヂ])[ヤユヨ]|(?<=[ニヒビピミ])ユ', // チヨコレート
  '(?<=[ヴフ])[アイエオ](?=[ァ-ー])', // フオーク
  '(?<=[ァ-ヴ])ツ(?=[キクコシチトパピプペ])', // ポケツト
];

const NASAL_PATTERNS = [
  `(?<=せ|[りきしに][なけ]|[あなざたる]ら|べから|[見来得]|${KANJI}(?:[かさたわ]|から))む(?=[。、」とやか])`, // 行かむ
];

// Modern kana keeps づ in words such as つづく and 近づく.
const OBSOLETE_KANA_PATTERNS = [
  `[ゐゑヰヱヂヅ]|(?<!ち)ぢ|(?<!つ|[気近片基名傷色]|こ(?=づ[かつ]))づ`,
];

function createRule(sources: string[], respell: (match: string) => string) {
  return { pattern: new RegExp(sources.join('|'), 'gu'), respell };
}

const RULES = [
  createRule(Object.keys(IRREGULAR_SPELLINGS), word => IRREGULAR_SPELLINGS[word]),
  createRule([`(?<![付附掛受続])けふ(?!たり|[りるく])`], () => 'きょう'),
  createRule(['(?<=[のたるい])はう(?=[がへにでをはも、])'], () => 'ほう'),
  createRule([SOFTENED_WORD], word => word[0] + softenHRow(word.slice(1))),
  createRule(OKURIGANA_PATTERNS, softenHRow),
  createRule(LONG_VOWEL_PATTERNS, match => contractLongVowel(match[0])),
  createRule(GEMINATE_PATTERNS, match => `っ${match.slice(1)}`),
  createRule(CONTRACTED_PATTERNS, reduceYRow),
  createRule(
    // The particle を cannot follow punctuation or these particles.
    [
      '(?<=^|[、。「　てではがに])を(?=[らりるれ]|っ[たて]|かし|ぢ|ば[さあ]|と[こめ]|んな|しえ|わ[りる])',
    ],
    () => 'お',
  ),
  createRule(NASAL_PATTERNS, () => 'ん'),
  // Each small katakana directly precedes its full-size form in Unicode.
  createRule(KATAKANA_PATTERNS, kana => String.fromCharCode(kana.charCodeAt(0) - 1)),
  createRule(OBSOLETE_KANA_PATTERNS, replaceObsoleteKana),
];

/**
 * Respells running text in historical kana as it is pronounced: 思ふ, 云つて, けふ, でせう.
 * The particles は, へ and を, and doubtful cases, stay as they are. Expand repeat marks first.
 */
export function modernizeRunningText(text: string): string {
  return RULES.reduce((result, { pattern, respell }) => result.replace(pattern, respell), text);
}
