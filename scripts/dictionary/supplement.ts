import type { Attachment } from '../../src/lib/dictionary/types';
import type { EdictLine } from './edict';

/** Classical function words and senses that EDICT lacks, in its notation. The wording is ours. */
export const SUPPLEMENT_LINES = [
  'たり /(aux-v,vr) (1) (arch) to be (after a noun or a taru adjective)/(aux-v,vr) (2) (arch) has done/is doing/(P)/',
  'な /(cop) links a na-adjective or noun to the following word/that is/(P)/',
  'なむ /(prt) (1) (arch) adds emphasis/(prt) (2) (arch) expresses a wish that something would happen/',
  'らむ /(aux-v) (arch) is probably/I wonder why/',
  'けむ /(aux-v) (arch) probably was/probably did/',
  'めり /(aux-v,vr) (arch) seems to/looks as if/',
  'にや /(prt) (arch) could it be that/perhaps/(P)/',
  'にか /(prt) (arch) could it be that/I wonder/',
  'やらむ /(prt) (arch) I wonder/perhaps/',
  'かし /(prt) (arch) adds emphasis at the end of a sentence/',
  'ぞかし /(prt) (arch) indeed/you see/',
  'とぞ /(prt) (arch) so it is said/',
  'とや /(prt) (arch) so they say/do you mean that/',
  'もて /(prt) (arch) with/by means of/',
  'して /(prt) (1) (arch) by/with/(prt) (2) (arch) making (someone do)/',
  'にして /(prt) (litf) being/and also/at (a time or place)/(P)/',
  '余 [よ] /(pn) (litf) I/me/(P)/',
  '然りとは [さりとは] /(exp) (uk) (arch) even so/that being the case/well, really/',
  '然らぬ [さらぬ] /(exp) (1) (uk) (arch) not so/other/(exp) (2) (uk) (arch) unconcerned/casual/',
  '然らでも [さらでも] /(exp) (uk) (arch) even as it is/even without that/',
  '然らでだに [さらでだに] /(exp) (uk) (arch) even as it is/even without that/',
  '然は [さは] /(exp) (uk) (arch) so/in that way/',
  'すは /(int) (arch) look out!/now then!/',
  'あな /(int) (arch) oh!/ah, how ...!/',
  'よも /(adv) (arch) surely not/hardly/',
  'しも /(prt) (arch) precisely/of all things/',
  '憂き節 [うきふし] /(n) (arch) hardship/sorrowful event/',
  '物す [ものす] /(vs-c,vt) (arch) to do/to write/to make/',
  '此処に [ここに] /(adv) (1) (uk) here/in this place/(conj) (2) (uk) (litf) hereupon/thus/(P)/',
  'をば /(prt) (arch) marks an emphasized direct object/(P)/',
  '夫れ [それ] /(pn) (1) (uk) that/it/(conj) (2) (uk) (arch) now (opening a discourse)/',
];

/** EDICT lists these as words that do not conjugate. */
const MISSING_CODES: Record<string, string | undefined> = {
  '如し ごとし': 'adj-ku',
  '可し べし': 'adj-ku',
  'けり けり': 'vr',
};

export function addMissingCodes(line: EdictLine): EdictLine {
  const code = MISSING_CODES[`${line.spelling} ${line.reading}`];
  if (code) {
    line.senses[0].codes.push(code);
  }
  return line;
}

/**
 * Kana has no ruby, so the corpus cannot separate homophones that are printed in kana. These words,
 * each as its spelling, reading and first code, start from the given count in ten million words.
 */
const KANA_PRIOR_COUNTS: [count: number, words: string][] = [
  [
    20000,
    '事 こと n|物 もの n|様 よう n-suf|為る する vs-i|有る ある v5r-i|成る なる v5r|無い ない adj-i|居る いる v1|言う いう v5u|いい いい adj-ix',
  ],
  [
    5000,
    '時 とき n-adv|時 とき n|所 ところ n|為 ため n|儘 まま n|です です exp|だった だった exp|也 なり aux-v|来る くる vk|見る みる v1',
  ],
  [
    1500,
    '内 うち n|辺り あたり n|他 ほか n|後 あと n|方 かた n|方 ほう n|人 ひと n|中 なか n|前 まえ n|訳 わけ n|彼 かれ pn|風 ふう adj-na|行く いく v5k-s',
  ],
  [
    1500,
    'らしい らしい aux-adj|様だ ようだ aux|如し ごとし aux-v|だろう だろう exp|でしょう でしょう exp|であろう であろう exp',
  ],
  [
    300,
    'いと いと adv|斯かる かかる adj-pn|斯く かく adv|たり たり aux-v|然りとは さりとは exp|果て はて n|損ねる そこねる v1|今日 きょう n-t|皆さん みなさん n|終い しまい n|子 こ n',
  ],
  [
    60,
    'いで いで int|然らぬ さらぬ exp|然は さは exp|然らでも さらでも exp|然こそ さこそ exp|物す ものす vs-c|憂き節 うきふし n',
  ],
  [
    30,
    'もの もの prt|こと こと prt|かね かね prt|い い prt|え え int|て て prt|て て aux|で で conj',
  ],
];

const KANA_PRIOR_COUNTS_BY_WORD = new Map(
  KANA_PRIOR_COUNTS.flatMap(([count, words]) =>
    words.split('|').map(word => [word, count] as const),
  ),
);

export function findKanaPriorCount(lines: EdictLine[]): number | undefined {
  return lines
    .map(({ spelling, reading, senses }) =>
      KANA_PRIOR_COUNTS_BY_WORD.get(`${spelling} ${reading} ${senses[0].codes[0]}`),
    )
    .find(count => count !== undefined);
}

/** Idioms whose spelling is far more often a word and a particle. */
export const USUALLY_LITERAL_KEYS = new Set([
  'それは',
  'これは',
  'あれは',
  '今日は',
  '今晩は',
  '物の',
  '何にか',
]);

const ATTACHMENTS: Record<string, Attachment | undefined> = {
  '也 なり': 'copula',
  '成る なる': 'afterAdverbial',
};

export function findAttachment(lines: EdictLine[]): Attachment | undefined {
  return lines.map(({ spelling, reading }) => ATTACHMENTS[`${spelling} ${reading}`]).find(Boolean);
}
