// Common words whose reading changes within one work. Ruby marks their unusual reading, so an
// occurrence without ruby more likely has the usual one, which the synthesizer knows.
import { modernizeKanji } from '../japanese/oldKanji';

const SINGLE_KANJI = [
  '後間家何中上方面下私傍外夜頭退好他可入止行空彼己掌汝声女母音床側被前態為灯潜人柄此往開堪誰',
  '爺眼父大一室姉自天主妾其留辺金縁未言降体口顔否話通兄吐宿木風端頃些衣業立打夫扉宜遣奴輩腹若',
  '童我暇確生際捕情難辛隙術擦葉先額背許放悪終有吾向内描而是気文懐埋極俺提疾冷少余度婆注反娘死',
  '様所指地起門宅例心館毎回首処児鳥急月街結来出見僕君者物時事手目日子男山水火道名年身足国店朝',
  '居思然以如之今妻酒食小強過別語分等代形色力車町村川海雨石白黒赤夢数本字画札種表裏元末初性質',
].join('');

const COMPOUNDS = new Set(
  [
    '如何 此方 彼方 其方 何方 今日 明日 昨日 昨夜 今夜 今年 何処 何時 何故 何人 彼奴 彼処 彼女',
    '種々 良人 戸外 服装 悪戯 生活 祖父 祖母 上手 下手 莞爾 処女 往来 気色 真実 平生 故郷 頭髪',
    '一時 一寸 一人 二人 一日 一昨日 黄金 女子 以前 情夫 顔色 合点 幾度 主人 身体 生命 人間 自分',
    '武士 博士 夫人 背後 太陽 灯火 大分 人気 大家 大人 大事 市場 最中 心中 様子 容子 理由 時間',
    '瞬間 場所 言葉 世界 都会 少女 少年 青年 老人 他人 友人 婦人 女房 父親 母親 兄弟 先刻 周囲',
  ].flatMap(line => line.split(' ')),
);

export function isHeteronym(word: string): boolean {
  const modernWord = modernizeKanji(word);
  return word.length === 1 ? SINGLE_KANJI.includes(modernWord) : COMPOUNDS.has(modernWord);
}
