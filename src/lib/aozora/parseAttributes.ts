import type {
  AnnotationStyle,
  EmphasisMark,
  HeadingLevel,
  ParagraphStyle,
  Side,
  SideLineStyle,
} from '../document/types';

/** One item of a list such as ２字下げ、罫囲み. */
export interface Attribute {
  /** An end marker closes the latest range that has an attribute with the same key. */
  key: string;
  style?: AnnotationStyle;
  layout?: ParagraphStyle;
}

const EMPHASIS_MARKS: Record<string, EmphasisMark> = {
  傍点: 'sesame',
  白ゴマ傍点: 'openSesame',
  丸傍点: 'circle',
  黒丸傍点: 'circle',
  白丸傍点: 'openCircle',
  '傍点（白丸）': 'openCircle',
  黒三角傍点: 'triangle',
  白三角傍点: 'openTriangle',
  二重丸傍点: 'doubleCircle',
  '傍点◎': 'doubleCircle',
  蛇の目傍点: 'fisheye',
  ばつ傍点: 'cross',
  '×傍点': 'cross',
};

const SIDE_LINES: Record<string, SideLineStyle> = {
  傍線: 'solid',
  二重傍線: 'double',
  鎖線: 'dotted',
  破線: 'dashed',
  波線: 'wavy',
};

const KANJI_DIGITS = '〇一二三四五六七八九';
const FULL_WIDTH_DIGITS = '０１２３４５６７８９';
const HEADING_SIZES = '大中小';
/** Stands for an optional number in the patterns of RULES. */
const NUMBER_SOURCE = '([0-9０-９〇一二三四五六七八九十]{0,3})';

function parseNumber(digits: string): number {
  const decimalDigits = digits
    .replace(/^十/, '一十')
    .replace(/十$/, '〇')
    .replace(/十/g, '')
    .replace(/\D/g, digit =>
      String(Math.max(KANJI_DIGITS.indexOf(digit), FULL_WIDTH_DIGITS.indexOf(digit))),
    );
  return Number(decimalDigits);
}

function createStyle(style: AnnotationStyle): Attribute {
  return { key: style.kind, style };
}

function createSize(stepCount: number): Attribute {
  return { key: stepCount > 0 ? 'larger' : 'smaller', style: { kind: 'size', stepCount } };
}

function createIndent(firstLineIndent: number, wrappedLineIndent = firstLineIndent): Attribute {
  return { key: 'indent', layout: { firstLineIndent, wrappedLineIndent } };
}

function createHeading(prefix: string | undefined, size = '中'): Attribute {
  const level = (HEADING_SIZES.indexOf(size) + 1) as HeadingLevel;
  const placement = prefix === undefined ? 'block' : prefix === '窓' ? 'cutIn' : 'runIn';
  return createStyle({ kind: 'heading', level, placement });
}

type Rule = [pattern: string, createAttribute: (match: string[]) => Attribute];

const RULES: Rule[] = [
  ['(?:天から|天より)?N字下(?:げ|げて|がる)', ([, count]) => createIndent(parseNumber(count))],
  ['(?:改行)?天付き', () => createIndent(0)],
  [
    '(?:N字下げ)?折り返してN字下げ',
    ([, first, wrapped]) =>
      first === undefined
        ? { key: 'indent', layout: { wrappedLineIndent: parseNumber(wrapped) } }
        : createIndent(parseNumber(first), parseNumber(wrapped)),
  ],
  [
    '(?:下げて)?(?:地から|地より|文末より|行末より|行末から)?N字(?:上げ|上がり|あげ|あき|アキ|空き)(?:て|揃え)?',
    ([, count]) => createStyle({ kind: 'alignBottom', inset: parseNumber(count) }),
  ],
  ['(?:下げて)?地付[きけ]|下揃え|地寄せ', () => createStyle({ kind: 'alignBottom', inset: 0 })],
  ['N字詰め?', ([, count]) => ({ key: 'width', layout: { maxLineLength: parseNumber(count) } })],
  ['(同行|窓)?([大中小])?見出し?', ([, prefix, size]) => createHeading(prefix, size)],
  [
    '(?:N(?:段階|回り))?大きな文字|特?大文字',
    ([, count]) => createSize(parseNumber(count ?? '') || 1),
  ],
  [
    '(?:N(?:段階|回り))?小さ[ない](?:文字|活字)も?|小文字|ポイントを下げ[てる]?',
    ([, count]) => createSize(-(parseNumber(count ?? '') || 1)),
  ],
  ['縦中横(?:組み)?|横一列|分数', () => createStyle({ kind: 'horizontalInVertical' })],
  ['太字|ゴシック体?|ゴチック', () => createStyle({ kind: 'bold' })],
  ['斜体|イタリック体?', () => createStyle({ kind: 'italic' })],
  ['割り?注|割書', () => createStyle({ kind: 'inlineNote' })],
  ['キャプション', () => createStyle({ kind: 'caption' })],
  ['表?[罫枠]囲[みい]', () => createStyle({ kind: 'box' })],
  ['横組み?|横書き', () => createStyle({ kind: 'horizontal' })],
  [
    '(?:行右)?小書き(?:右寄せ)?|上付き(?:小文字|小書き)?|指数',
    () => createStyle({ kind: 'smallText', side: 'right' }),
  ],
  [
    '行左小書き|下付き(?:小文字|小書き)?|返り点',
    () => createStyle({ kind: 'smallText', side: 'left' }),
  ],
  ['ページの左右中央に?', () => ({ key: 'centre', layout: { isPageCentred: true } })],
  // The end marker of these two ranges carries the text.
  ['(?:左に)?(注記|ルビ)付き', ([, name]) => ({ key: name })],
  // These arrangements of the printed page do not apply to a reflowed one.
  ['N段組み?', () => ({ key: 'tiers' })],
  ['(?:N行)?N字組み', () => ({ key: 'grid' })],
  ['図?表組?|数式|引用文?|手紙文|中文字', () => ({ key: 'passage' })],
];

const COMPILED_RULES = RULES.map(([source, createAttribute]) => ({
  pattern: new RegExp(`^(?:${source.replace(/N/g, NUMBER_SOURCE)})で?$`),
  createAttribute,
}));

function listSideAttributes(prefix: string, side: Side): [string, Attribute][] {
  return [
    ...Object.entries(EMPHASIS_MARKS).map(([name, mark]): [string, Attribute] => [
      prefix + name,
      { key: side + mark, style: { kind: 'emphasisMark', side, mark } },
    ]),
    ...Object.entries(SIDE_LINES).map(([name, lineStyle]): [string, Attribute] => [
      prefix + name,
      { key: side + lineStyle, style: { kind: 'sideLine', side, lineStyle } },
    ]),
  ];
}

const SIDE_ATTRIBUTES = new Map([
  ...listSideAttributes('', 'right'),
  ...listSideAttributes('左に', 'left'),
]);

function parseAttribute(name: string): Attribute | undefined {
  const sideAttribute = SIDE_ATTRIBUTES.get(name);
  if (sideAttribute) {
    return sideAttribute;
  }
  for (const { pattern, createAttribute } of COMPILED_RULES) {
    const match = pattern.exec(name);
    if (match) {
      return createAttribute(match);
    }
  }
  return undefined;
}

/** isComplete is false if the list has an item that is not recognized. */
export function parseAttributes(list: string): { attributes: Attribute[]; isComplete: boolean } {
  const items = list
    .split(/[、。]/)
    .filter(Boolean)
    .map(parseAttribute);
  const attributes = items.filter(item => item !== undefined);
  return { attributes, isComplete: attributes.length === items.length };
}
