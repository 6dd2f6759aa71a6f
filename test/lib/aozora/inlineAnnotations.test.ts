import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import type { AnnotationStyle } from '../../../src/lib/document/types';
import { describeMarkup } from './describeMarkup';

const SIDE_STYLES = [
  ['傍点', { kind: 'emphasisMark', mark: 'sesame' }],
  ['白ゴマ傍点', { kind: 'emphasisMark', mark: 'openSesame' }],
  ['丸傍点', { kind: 'emphasisMark', mark: 'circle' }],
  ['白丸傍点', { kind: 'emphasisMark', mark: 'openCircle' }],
  ['黒三角傍点', { kind: 'emphasisMark', mark: 'triangle' }],
  ['白三角傍点', { kind: 'emphasisMark', mark: 'openTriangle' }],
  ['二重丸傍点', { kind: 'emphasisMark', mark: 'doubleCircle' }],
  ['蛇の目傍点', { kind: 'emphasisMark', mark: 'fisheye' }],
  ['ばつ傍点', { kind: 'emphasisMark', mark: 'cross' }],
  ['傍線', { kind: 'sideLine', lineStyle: 'solid' }],
  ['二重傍線', { kind: 'sideLine', lineStyle: 'double' }],
  ['鎖線', { kind: 'sideLine', lineStyle: 'dotted' }],
  ['破線', { kind: 'sideLine', lineStyle: 'dashed' }],
  ['波線', { kind: 'sideLine', lineStyle: 'wavy' }],
] as const;

const STYLES: [string, AnnotationStyle][] = [
  ['太字', { kind: 'bold' }],
  ['ゴシック体', { kind: 'bold' }],
  ['斜体', { kind: 'italic' }],
  ['２段階大きな文字', { kind: 'size', stepCount: 2 }],
  ['１段階小さな文字', { kind: 'size', stepCount: -1 }],
  ['縦中横', { kind: 'horizontalInVertical' }],
  ['行右小書き', { kind: 'smallText', side: 'right' }],
  ['行左小書き', { kind: 'smallText', side: 'left' }],
  ['上付き小文字', { kind: 'smallText', side: 'right' }],
  ['下付き小文字', { kind: 'smallText', side: 'left' }],
  ['罫囲み', { kind: 'box' }],
  ['横組み', { kind: 'horizontal' }],
  ['キャプション', { kind: 'caption' }],
  ['割り注', { kind: 'inlineNote' }],
  ['大見出し', { kind: 'heading', level: 1, placement: 'block' }],
  ['同行中見出し', { kind: 'heading', level: 2, placement: 'runIn' }],
  ['窓小見出し', { kind: 'heading', level: 3, placement: 'cutIn' }],
];

function expectAnnotation(markup: string, style: object): void {
  expect(describeMarkup(markup)).toMatchObject({
    text: 'あの岬へ',
    annotations: [{ base: '岬', ...style }],
    unknownAnnotations: [],
  });
}

test.each(SIDE_STYLES)('%s applies on either side, by reference and by range', (name, style) => {
  expectAnnotation(`あの岬［＃「岬」に${name}］へ`, { ...style, side: 'right' });
  expectAnnotation(`あの岬［＃「岬」の左に${name}］へ`, { ...style, side: 'left' });
  expectAnnotation(`あの［＃${name}］岬［＃${name}終わり］へ`, { ...style, side: 'right' });
  expectAnnotation(`あの［＃左に${name}］岬［＃左に${name}終わり］へ`, { ...style, side: 'left' });
});

test.each(STYLES)('%s applies by reference and by range', (name, style) => {
  expectAnnotation(`あの岬［＃「岬」は${name}］へ`, style);
  expectAnnotation(`あの［＃${name}］岬［＃${name.replace(/^.段階/, '')}終わり］へ`, style);
});

describe('a back reference', () => {
  test.each([
    [
      'across ruby and annotations',
      '岬《みさき》の［＃「の」は太字］灯［＃「岬の灯」に傍点］',
      '岬の灯',
    ],
    ['with a gaiji', '※［＃二の字点、1-2-22］［＃「※［＃二の字点、1-2-22］」に傍点］', '〻'],
    ['with brackets', '「岬」［＃「「岬」」に傍点］', '「岬」'],
    ['that is not adjacent', '岬の灯台［＃「岬」に傍点］', '岬'],
    ['given by both ends', '朝、岬の灯台へ［＃「岬」〜「へ」に傍点］', '岬の灯台へ'],
    ['given as a part of a word', '三ノ宮［＃「三ノ宮」の「ノ」に傍点］', 'ノ'],
  ])('finds a target %s', (_name, markup, base) => {
    expect(describeMarkup(markup).annotations).toContainEqual(
      expect.objectContaining({ base, kind: 'emphasisMark' }),
    );
  });

  test('takes the nearest occurrence of its target', () => {
    const [paragraph] = parseMarkup('岬と岬［＃「岬」に傍点］と岬').paragraphs;
    expect(paragraph.annotations).toMatchObject([{ start: 2, end: 3 }]);
  });

  test('can list several styles and several targets', () => {
    expect(
      describeMarkup('x2［＃「x2」は縦中横、太字、「2」は上付き小文字］').annotations,
    ).toMatchObject([
      { base: 'x2', kind: 'horizontalInVertical' },
      { base: 'x2', kind: 'bold' },
      { base: '2', kind: 'smallText' },
    ]);
  });

  test('without its target is logged and kept as a note', () => {
    expect(describeMarkup('岬［＃「海」に傍点］')).toMatchObject({
      text: '岬',
      annotations: [{ kind: 'editorialNote', text: '「海」に傍点' }],
      unknownAnnotations: ['［＃「海」に傍点］'],
    });
  });
});

test('an inline range that is never closed ends with its line', () => {
  expect(describeMarkup('あの［＃太字］岬\n灯台').annotations).toEqual([
    { base: '岬', kind: 'bold' },
  ]);
});

test('an inline note records its forced row break', () => {
  const [paragraph] = parseMarkup('岬［＃割り注］みさ［＃改行］き［＃割り注終わり］').paragraphs;
  expect(paragraph.annotations).toEqual([
    { kind: 'inlineNote', start: 1, end: 4, rowBreakOffset: 3 },
  ]);
});

test('kunten are empty ranges after their character, in source order', () => {
  expect(parseMarkup('読［＃（ム）］［＃一レ］書').paragraphs[0].annotations).toEqual([
    { kind: 'kunten', role: 'okurigana', text: 'ム', start: 1, end: 1 },
    { kind: 'kunten', role: 'order', text: '一レ', start: 1, end: 1 },
  ]);
});

test.each([
  ['、横360×縦600', { width: 360, height: 600 }],
  ['、横×縦', {}],
  ['', {}],
])('a figure with the size "%s" is one placeholder', (size, expectedSize) => {
  expect(describeMarkup(`［＃月の図（fig1_01.png${size}）入る］`).annotations).toEqual([
    {
      base: '\uFFFC',
      kind: 'figure',
      fileName: 'fig1_01.png',
      description: '月の図',
      ...expectedSize,
    },
  ]);
});

test('a captioned figure is described by its caption', () => {
  expect(
    describeMarkup('［＃「月」のキャプション付きの図（fig1_01.png）入る］').annotations,
  ).toMatchObject([{ description: '月' }]);
});

test.each([
  '「岬」は底本では「崎」',
  'ルビの「みさき」はママ',
  '「岬」は底本では「［山へん＋甲］」と誤植',
  '［岬」は底本では欠落',
  'mは上ドット付き',
])('the editorial note %s stays out of the text', note => {
  expect(describeMarkup(`岬［＃${note}］へ`)).toMatchObject({
    text: '岬へ',
    annotations: [{ kind: 'editorialNote', text: note }],
    unknownAnnotations: [],
  });
});

test.each(['［＃謎の指定］', '［＃「岬」は虹色］', '［＃ここから虹色］', '［＃］'])(
  'the unknown annotation %s is shown as text and logged',
  annotation => {
    expect(describeMarkup(`岬${annotation}へ`)).toMatchObject({
      text: `岬${annotation}へ`,
      unknownAnnotations: [annotation],
    });
  },
);

test('an annotation that is never closed stays as text', () => {
  expect(describeMarkup('岬［＃「岬」に傍点、灯《ひ》').text).toBe('岬［＃「岬」に傍点、灯');
});
