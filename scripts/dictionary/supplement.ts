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
  'をば /(prt) (arch) marks an emphasized direct object/(P)/',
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
