const NOTE_PATTERNS = [
  // A comparison with the source edition or another one.
  /底本|初出|初版|親本|原文|原本|版(?:では|は|の注)|全集|文庫|書き下し文では|では「/,
  // A doubt or a correction.
  /ママ|まま|誤[記植りか訳]|脱[字落]|欠[字落]|伏せ?字|不鮮明|判読|正しくは|本文はありません/,
  // A note by the inputter, the editor or the author.
  /入力者注|著者[註注]|自注|校注|欄外|注記|注釈|[」の]注$/,
  // The extent or the form of a ruby.
  /^ルビ[はの「]|」にルビ/,
  // A glyph that the character set lacks.
  /付き」?(?:。|$)|アクサン|アクセント|ウムラウト|帯気|長音記号|合字|」は「[^「」]+」の「[^「」]+」$|」の中に「|\d-(?:[上中下]段?-)?\d+$/,
  // A figure that the file omits.
  /^(?:図|カット|挿絵|写真|楽譜)|入る。?$|省略|」略$|の図$/,
  // An arrangement of the printed page.
  /ポイント|[0-9０-９一二三]行|字[下上]げ|左右中央|囲み|括弧|上部に/,
];

const NOTE_PATTERN = new RegExp(NOTE_PATTERNS.map(pattern => pattern.source).join('|'));

/** True for the free-form annotations that describe the source edition and print nothing. */
export function isEditorialNote(content: string): boolean {
  return NOTE_PATTERN.test(content);
}
