import { describeMarkup } from './describeMarkup';

function listRubies(markup: string): string[][] {
  return describeMarkup(markup).annotations.flatMap(annotation =>
    annotation.kind === 'ruby' ? [[annotation.base, annotation.text]] : [],
  );
}

describe('the base of a ruby', () => {
  test.each([
    ['a run of kanji', 'その郵便局《ゆうびんきょく》は', '郵便局'],
    ['kanji with marks that count as kanji', 'あの三ヶ月々《みかづき》', '三ヶ月々'],
    ['a run of hiragana', '猫カゴとねこ《ネコ》', 'とねこ'],
    ['a run of katakana', 'あのランプー《灯》', 'ランプー'],
    ['a Latin word', 'the lamp《ランプ》', 'lamp'],
    ['a Latin word with its full stop', 'a Mr.《ミスター》', 'Mr.'],
    ['full-width letters', '第ＡＢ《エービー》', 'ＡＢ'],
    ['an accented word', "店の〔cafe'〕《カフェ》", 'café'],
    ['one symbol', '印○○《まる》', '○'],
    ['kana with a repeat mark', '猫だん／＼《段々》', 'だん〳〵'],
    ['the text after ｜', '一番｜大きな家《おおや》', '大きな家'],
    [
      'kanji with a gaiji outside the BMP',
      'の※［＃「口＋七」、U+20B9F、1-2］責《しっせき》',
      '𠮟責',
    ],
    ['a gaiji without a code', 'の山※［＃「山＋猫」、12-3］《やまねこ》', '山※'],
    ['the text before an annotation', '山道［＃「山道」はママ］《やまみち》', '山道'],
    ['the text after an annotation', '山［＃「山」に傍点］道《みち》', '道'],
    ['a figure', 'の［＃印（fig1_01.png）入る］《しるし》', '\uFFFC'],
    ['the text that a note names', 'の飛び魚《とびうお》［＃ルビは「飛び魚」にかかる］', '飛び魚'],
    [
      'unchanged by a note that names other text',
      '𠂉魚《うお》［＃ルビは「の魚」にかかる］',
      '𠂉魚',
    ],
  ])('is %s', (_name, markup, expectedBase) => {
    expect(listRubies(markup).map(([base]) => base)).toEqual([expectedBase]);
  });

  test('does not include the base of the previous ruby', () => {
    expect(listRubies('灯《とう》台《だい》')).toEqual([
      ['灯', 'とう'],
      ['台', 'だい'],
    ]);
  });

  test('starts at the nearest ｜, and an unused ｜ stays as text', () => {
    expect(describeMarkup('右｜左と｜上下《うえした》')).toMatchObject({
      text: '右｜左と上下',
      annotations: [{ base: '上下' }],
    });
  });
});

test('a reading resolves its gaiji and repeat marks', () => {
  expect(listRubies('時時《とき／″＼》と唖《※［＃濁点付き片仮名ヰ、1-7-83］》')).toEqual([
    ['時時', 'とき〴〵'],
    ['唖', 'ヸ'],
  ]);
});

test.each([
  ['an empty ruby', '山《》道', '山《》道'],
  ['a ruby without a base', '《やま》道', '《やま》道'],
  ['a ruby directly after ｜', '山｜《やま》道', '山《やま》道'],
  ['an unopened ruby', '山やま》道', '山やま》道'],
  ['an unclosed ruby', '山《やま道', '山《やま道'],
])('%s stays as text', (_name, markup, text) => {
  expect(describeMarkup(markup)).toMatchObject({ text, annotations: [] });
});

test('a ruby inside an editorial note creates no ruby', () => {
  expect(
    describeMarkup('海《うみ》［＃「海《うみ》」は底本では「梅《うみ》」］').annotations,
  ).toEqual([
    { base: '海', kind: 'ruby', side: 'right', text: 'うみ' },
    { base: '', kind: 'editorialNote', text: '「海《うみ》」は底本では「梅《うみ》」' },
  ]);
});

test.each([
  ['未［＃「未」の左に「ず」のルビ］', 'ruby', 'left', 'ず'],
  ['［＃左にルビ付き］未［＃左に「ず」のルビ付き終わり］', 'ruby', 'left', 'ず'],
  ['未［＃「未」に「ママ」の注記］', 'sideNote', 'right', 'ママ'],
  ['未［＃「未」にママの注記］', 'sideNote', 'right', 'ママ'],
  ['未［＃「未」に「×」の傍記］', 'sideNote', 'right', '×'],
  ['未［＃「未」の左に「末」の注記］', 'sideNote', 'left', '末'],
  ['［＃注記付き］未［＃「末」の注記付き終わり］', 'sideNote', 'right', '末'],
  ['［＃左に注記付き］未［＃左に「末」の注記付き終わり］', 'sideNote', 'left', '末'],
])('%s is a %s on the %s', (markup, kind, side, text) => {
  expect(describeMarkup(markup).annotations).toEqual([{ base: '未', kind, side, text }]);
});
