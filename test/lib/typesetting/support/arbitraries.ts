import fc from 'fast-check';
import { computePageGeometry } from '../../../../src/lib/typesetting/geometry';
import { MARGIN_SIZES, TYPEFACES } from '../../../../src/lib/typesetting/settings';

const FRAGMENTS = [
  ...['雨が', '降る', 'しずかな', '山道', 'ちょっと', 'コーヒー', '人々', '𠮟る', 'か゚', 'いろ／＼'],
  ...['、', '。', '「', '」', '（', '）', '。」', '・', '！', '？　', '――', '……', '　'],
  ...['12', '1926', 'A', 'rain and wind', 'x'.repeat(50), '…'.repeat(45)],
];
const STYLES = [
  ...['傍点', '白丸傍点', '左に傍点', '傍線', '左に波線', '太字', '斜体', '罫囲み', '割り注'],
  ...['縦中横', '横組み', '行右小書き', 'キャプション', '同行中見出し', '窓中見出し'],
];
const POINT_ANNOTATIONS = [
  'レ',
  '（ヲ）',
  '地付き',
  '地から３字上げ',
  '図（fig1_01.png、横900×縦1400）入る',
];
const LINE_PREFIXES = ['', '', '　', '［＃３字下げ］', '［＃３０字下げ］', '　'.repeat(35)];
const BLOCKS = [
  ['２字下げ、折り返して４字下げ', '字下げ'],
  ['１０字詰め', '字詰め'],
  ['罫囲み', '罫囲み'],
  ['地付き', '地付き'],
  ['５段階大きな文字', '大きな文字'],
  ['２段階小さな文字', '小さな文字'],
  ['大見出し', '大見出し'],
];

function joinItems(item: fc.Arbitrary<string>, maxLength: number, separator = '') {
  return fc
    .array(item, { minLength: 1, maxLength, size: 'max' })
    .map(items => items.join(separator));
}

const plainText = joinItems(fc.constantFrom(...FRAGMENTS), 4);
const rubyText = fc
  .tuple(
    joinItems(fc.constantFrom('峠', '旅人', '見る', 'Paris', '長'.repeat(12)), 3),
    joinItems(fc.constantFrom('と', 'たびびと', 'きゃっ', 'ビール', 'あ'.repeat(25)), 3),
  )
  .map(([base, reading]) => `｜${base}《${reading}》`);
const styledText = fc
  .tuple(fc.constantFrom(...STYLES), joinItems(fc.oneof(plainText, rubyText), 2))
  .map(([style, text]) => `［＃${style}］${text}［＃${style}終わり］`);
const pointAnnotation = fc.constantFrom(...POINT_ANNOTATIONS).map(text => `字［＃${text}］`);
const line = fc
  .tuple(
    fc.constantFrom(...LINE_PREFIXES),
    joinItems(fc.oneof(plainText, plainText, rubyText, styledText, pointAnnotation), 8),
  )
  .map(parts => parts.join(''));
const block = fc
  .tuple(fc.constantFrom(...BLOCKS), joinItems(line, 2, '\n'))
  .map(
    ([[opening, closing], text]) =>
      `［＃ここから${opening}］\n${text}\n［＃ここで${closing}終わり］`,
  );
const verse = fc
  .array(fc.constantFrom('', '', '［＃レ］', '［＃（ヲ）］', '［＃（ントスル）］［＃レ］'), {
    minLength: 7,
    maxLength: 7,
  })
  .map(marks => marks.map(mark => `山${mark}`).join(''));
const separator = fc.constantFrom('', '\n'.repeat(12), '［＃改ページ］', '［＃ページの左右中央］');

export const markupArbitrary = joinItems(fc.oneof(line, line, block, verse, separator), 8, '\n');

export const geometryArbitrary = fc
  .record({
    window: fc.constantFrom(
      { width: 320, height: 568 },
      { width: 390, height: 844 },
      { width: 844, height: 390 },
      { width: 820, height: 1180 },
    ),
    insets: fc.constantFrom(
      { top: 0, right: 0, bottom: 0, left: 0 },
      { top: 47, right: 0, bottom: 34, left: 0 },
    ),
    pixelRatio: fc.constantFrom(1, 2, 2.625, 3),
    settings: fc.record({
      typeface: fc.constantFrom(...TYPEFACES),
      size: fc.integer({ min: 12, max: 32 }),
      lineSpacing: fc.integer({ min: 12, max: 24 }).map(tenths => tenths / 10),
      charSpacing: fc.integer({ min: 0, max: 30 }).map(hundredths => hundredths / 100),
      margins: fc.constantFrom(...MARGIN_SIZES),
      furigana: fc.boolean(),
      rubyGloss: fc.boolean(),
    }),
  })
  .map(computePageGeometry);
