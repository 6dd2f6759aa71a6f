import type { InflectionId } from '../lib/dictionary/auxiliaries';
import type { PartOfSpeech, UsageTag } from '../lib/dictionary/tags';
import type { WordOrigin } from '../lib/dictionary/types';

type Labels<Id extends string> = Record<Id, [en: string, ja: string]>;

const INFLECTIONS: Labels<InflectionId> = {
  negative: ['negative', '打消'],
  negativeConjecture: ['negative conjecture', '打消推量'],
  negativeTe: ['without doing', '打消接続'],
  past: ['past', '過去'],
  recollection: ['narrative past', '過去・詠嘆'],
  perfective: ['completed', '完了'],
  resultative: ['resulting state', '完了・存続'],
  progressive: ['ongoing', '継続'],
  completion: ['finality', '完了'],
  te: ['te-form', '接続'],
  polite: ['polite', '丁寧'],
  passive: ['passive or potential', '受身・可能・尊敬'],
  potential: ['potential', '可能'],
  causative: ['causative', '使役'],
  volitional: ['volitional', '意志・推量'],
  conjecture: ['conjecture or intent', '推量・意志'],
  presentConjecture: ['present conjecture', '現在推量'],
  pastConjecture: ['past conjecture', '過去推量'],
  obligation: ['should', '当然・推量'],
  appearance: ['seeming', '様態'],
  desire: ['wish', '願望'],
  conditional: ['if or when', '条件'],
  concessive: ['although', '逆接'],
  simultaneous: ['while', '並行'],
  listing: ['listing', '並列'],
  request: ['polite command', '丁寧な命令'],
  nominal: ['noun form', '名詞化'],
  continuative: ['continuative', '連用形'],
  imperative: ['imperative', '命令形'],
  irrealis: ['stem', '未然形'],
  realis: ['realis', '已然形'],
  classicalTerminal: ['classical final form', '文語の終止形'],
  classicalAttributive: ['classical attributive', '文語の連体形'],
};

const PARTS_OF_SPEECH: Labels<PartOfSpeech> = {
  noun: ['noun', '名詞'],
  pronoun: ['pronoun', '代名詞'],
  numeral: ['numeral', '数詞'],
  counter: ['counter', '助数詞'],
  prefix: ['prefix', '接頭語'],
  suffix: ['suffix', '接尾語'],
  godanVerb: ['godan verb', '五段動詞'],
  ichidanVerb: ['ichidan verb', '一段動詞'],
  irregularVerb: ['irregular verb', '変格動詞'],
  suruVerb: ['suru verb', 'サ変動詞'],
  yodanVerb: ['classical yodan verb', '四段動詞'],
  nidanVerb: ['classical nidan verb', '二段動詞'],
  transitive: ['transitive', '他動詞'],
  intransitive: ['intransitive', '自動詞'],
  iAdjective: ['i-adjective', '形容詞'],
  naAdjective: ['na-adjective', '形容動詞'],
  taruAdjective: ['taru adjective', 'タリ活用'],
  classicalAdjective: ['classical adjective', '文語形容詞'],
  prenominal: ['prenominal', '連体詞'],
  adverb: ['adverb', '副詞'],
  conjunction: ['conjunction', '接続詞'],
  interjection: ['interjection', '感動詞'],
  particle: ['particle', '助詞'],
  auxiliary: ['auxiliary', '助動詞'],
  expression: ['expression', '連語'],
  surname: ['surname', '姓'],
  givenName: ['given name', '名'],
  personName: ['person', '人名'],
  placeName: ['place', '地名'],
  otherName: ['name', '固有名詞'],
};

const USAGE_TAGS: Labels<UsageTag> = {
  archaic: ['archaic', '古語'],
  obsolete: ['obsolete', '廃語'],
  dated: ['dated', '古風'],
  historical: ['historical', '歴史用語'],
  literary: ['literary', '文章語'],
  poetic: ['poetic', '雅語'],
  rare: ['rare', 'まれ'],
  honorific: ['honorific', '尊敬語'],
  humble: ['humble', '謙譲語'],
  polite: ['polite', '丁寧語'],
  colloquial: ['colloquial', '口語'],
  familiar: ['familiar', 'くだけた言い方'],
  slang: ['slang', '俗語'],
  vulgar: ['vulgar', '卑語'],
  derogatory: ['derogatory', '蔑称'],
  sensitive: ['may offend', '要配慮'],
  humorous: ['humorous', 'おどけた言い方'],
  childrens: ['children’s word', '幼児語'],
  feminine: ['women’s speech', '女性語'],
  masculine: ['men’s speech', '男性語'],
  dialect: ['dialect', '方言'],
  idiom: ['idiom', '慣用句'],
  proverb: ['proverb', 'ことわざ'],
  fourCharacterIdiom: ['four-character idiom', '四字熟語'],
  mimetic: ['mimetic', '擬音・擬態語'],
  abbreviation: ['abbreviation', '略語'],
  usuallyKana: ['usually kana', 'かな書きが普通'],
  buddhism: ['Buddhism', '仏教語'],
  shinto: ['Shinto', '神道'],
  christianity: ['Christianity', 'キリスト教'],
  technical: ['technical', '専門語'],
};

const ORIGINS: Labels<WordOrigin> = {
  native: ['native Japanese', '和語'],
  sinoJapanese: ['Sino-Japanese', '漢語'],
  loanword: ['loanword', '外来語'],
  hybrid: ['hybrid', '混種語'],
};

const LOAN_LANGUAGES: Labels<string> = {
  ain: ['Ainu', 'アイヌ語'],
  ara: ['Arabic', 'アラビア語'],
  chi: ['Chinese', '中国語'],
  dut: ['Dutch', 'オランダ語'],
  eng: ['English', '英語'],
  fre: ['French', 'フランス語'],
  ger: ['German', 'ドイツ語'],
  grc: ['Ancient Greek', '古代ギリシア語'],
  gre: ['Greek', 'ギリシア語'],
  heb: ['Hebrew', 'ヘブライ語'],
  hin: ['Hindi', 'ヒンディー語'],
  ita: ['Italian', 'イタリア語'],
  kor: ['Korean', '朝鮮語'],
  lat: ['Latin', 'ラテン語'],
  may: ['Malay', 'マレー語'],
  per: ['Persian', 'ペルシア語'],
  por: ['Portuguese', 'ポルトガル語'],
  rus: ['Russian', 'ロシア語'],
  san: ['Sanskrit', 'サンスクリット'],
  spa: ['Spanish', 'スペイン語'],
  swe: ['Swedish', 'スウェーデン語'],
  tur: ['Turkish', 'トルコ語'],
};

function selectLabels<Id extends string>(labels: Labels<Id>, index: 0 | 1): Record<Id, string> {
  const entries = Object.entries<string[]>(labels).map(([id, texts]) => [id, texts[index]]);
  return Object.fromEntries(entries);
}

function createStrings(index: 0 | 1) {
  return {
    inflections: selectLabels(INFLECTIONS, index),
    partsOfSpeech: selectLabels(PARTS_OF_SPEECH, index),
    usageTags: selectLabels(USAGE_TAGS, index),
    origins: selectLabels(ORIGINS, index),
    /** A rare language has no label. */
    loanLanguages: selectLabels(LOAN_LANGUAGES, index) as Partial<Record<string, string>>,
  };
}

export const grammarStrings = { en: createStrings(0), ja: createStrings(1) };
