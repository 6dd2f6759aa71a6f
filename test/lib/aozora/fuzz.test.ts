import fc from 'fast-check';
import { listInvariantFailures } from '../../../scripts/parser/checkWork';
import { parseMarkup, parseWork } from '../../../src/lib/aozora/parseWork';
import { getBodyText } from '../../../src/lib/document/documentText';
import { FUZZ_PARAMETERS } from '../import/fuzzParameters';

const WELL_FORMED_MARKUP = [
  '岬《みさき》',
  '｜岬の灯《ひ》',
  '［＃「岬」に傍点］',
  '［＃「岬」の左に「さき」のルビ］',
  '［＃「岬」は中見出し］',
  '［＃ルビは「の岬」にかかる］',
  '［＃「II」はローマ数字、1-13-22］',
  '※［＃形、第4水準2-1-1］',
  '※［＃「山＋猫」、12-3］',
  '［＃図（fig1_01.png、横1×縦2）入る］',
  ...['レ', '改行', '改ページ', 'ページの左右中央', '地付き', '２字下げ'].map(
    name => `［＃${name}］`,
  ),
  ...['太字', '割り注', '大見出し', '注記付き'].flatMap(name => [
    `［＃${name}］`,
    `［＃${name}終わり］`,
  ]),
  ...['３字下げ', '罫囲み', '中見出し'].flatMap(name => [
    `［＃ここから${name}］`,
    `［＃ここで${name}終わり］`,
  ]),
];
const FRAGMENTS = [
  ...'｜《》［］＃※「」〔〕、（）岬のII\u3000\n\r',
  '［＃',
  "e'",
  '／＼',
  '𠂉',
  '底本：',
  '-'.repeat(20),
];
/** Occurs in no other piece, so that it can be counted. */
const MARKER = '鴎';
const LONE_SURROGATE_PATTERN = /\p{Cs}/u;

function joinPieces(piece: fc.Arbitrary<string>): fc.Arbitrary<string> {
  // Fewer pieces than the nesting limit allows.
  return fc.array(piece, { maxLength: 30, size: 'max' }).map(pieces => pieces.join(''));
}

const arbitraryMarkup = joinPieces(
  fc.oneof(fc.constantFrom(...WELL_FORMED_MARKUP), fc.constantFrom(...FRAGMENTS), fc.fullUnicode()),
);

test.each([parseMarkup, parseWork])('%p gives a valid document for any input', parse => {
  fc.assert(
    fc.property(arbitraryMarkup, markup => {
      const { paragraphs, bodyEnd, headings } = parse(markup);
      expect(listInvariantFailures(paragraphs)).toEqual([]);
      expect(paragraphs.map(({ start, text }) => start + text.length)).toContain(bodyEnd);
      expect(headings.filter(heading => heading.offset > bodyEnd)).toEqual([]);
    }),
    FUZZ_PARAMETERS,
  );
});

test('no annotation splits a surrogate pair', () => {
  fc.assert(
    fc.property(arbitraryMarkup, markup => {
      const bases = parseMarkup(markup).paragraphs.flatMap(({ start, text, annotations }) =>
        annotations.map(annotation => text.slice(annotation.start - start, annotation.end - start)),
      );
      expect(bases.filter(base => LONE_SURROGATE_PATTERN.test(base))).toEqual([]);
    }),
    FUZZ_PARAMETERS,
  );
});

test('text between annotations in any order is kept, and no markup is shown', () => {
  const piece = fc.oneof(
    fc.constantFrom(...WELL_FORMED_MARKUP),
    fc.constantFrom(MARKER, 'II', '\n'),
  );
  fc.assert(
    fc.property(joinPieces(piece), markup => {
      const text = getBodyText(parseMarkup(markup));
      expect(text.split(MARKER)).toHaveLength(markup.split(MARKER).length);
      expect(text).not.toMatch(/[｜《》［］＃]/);
    }),
    FUZZ_PARAMETERS,
  );
});
