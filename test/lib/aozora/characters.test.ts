import { describeMarkup } from './describeMarkup';

describe('gaiji', () => {
  test.each([
    ['a level 3 code', '※［＃「木＋解」、第3水準1-86-22］', '檞'],
    ['a level 4 code outside the BMP', '※［＃形、第4水準2-1-1］', '𠂉'],
    ['a code before a page reference', '※［＃「木＋解」、第3水準1-86-22、12-3］', '檞'],
    ['a symbol code', '※［＃二の字点、1-2-22］', '〻'],
    ['a code of two code points', '※［＃半濁点付き平仮名か、1-4-87］', 'か\u309A'],
    ['a compatibility ideograph', '※［＃「示＋申」、第3水準1-89-28］', '\uFA19'],
    ['a Unicode code point', '※［＃「口＋世」、U+546D、135-7］', '呭'],
    ['a code without ＃', '※［「木＋解」、第3水準1-86-22］', '檞'],
    ['a code for the preceding text', 'II［＃「II」はローマ数字、1-13-22］', 'Ⅱ'],
  ])('resolves %s', (_name, markup, text) => {
    expect(describeMarkup(markup)).toMatchObject({ text, annotations: [] });
  });

  test.each([
    ['a page reference', '「山＋猫」、135-上-7'],
    ['the code of a component', '「厂＋猫」、ただし「猫」は第3水準1-92-16のつくりの形、28-下-2'],
    ['an unassigned code', '「山＋猫」、2-2-1'],
    ['a surrogate code point', '「山＋猫」、U+D800、1-2'],
  ])('with %s becomes ※ and keeps its description', (_name, description) => {
    expect(describeMarkup(`※［＃${description}］`).annotations).toEqual([
      { base: '※', kind: 'gaijiDescription', text: description },
    ]);
  });

  test('that no bundled font has keeps both its character and its description', () => {
    const description = '「口＋愛」、U+210E4、12-3';
    expect(describeMarkup(`※［＃${description}］`).annotations).toEqual([
      { base: '\u{210E4}', kind: 'gaijiDescription', text: description },
    ]);
  });

  test('does not take the code of a nested gaiji', () => {
    expect(
      describeMarkup('※［＃「山＋※［＃「木＋解」、第3水準1-86-22］」、49-15］').annotations,
    ).toEqual([{ base: '※', kind: 'gaijiDescription', text: '「山＋檞」、49-15' }]);
  });

  test('that resolves to a delimiter is not parsed again', () => {
    const markup = '山※［＃始め二重山括弧、1-1-52］やま※［＃終わり二重山括弧、1-1-53］';
    expect(describeMarkup(markup)).toMatchObject({ text: '山《やま》', annotations: [] });
  });

  test('is not found in ※ before ordinary brackets', () => {
    expect(describeMarkup('※［注意］').text).toBe('※［注意］');
  });
});

describe('accent decomposition', () => {
  test.each([
    ["〔e'te' a` Noe:l〕", 'été à Noël'],
    ['〔garc,on, man~ana, Ko/benhavn〕', 'garçon, mañana, København'],
    ['〔coe&ur, Stras&e, To_kyo_〕', 'cœur, Straße, Tōkyō'],
    ["〔le lac, qu'il a gele'〕", "le lac, qu'il a gelé"],
    ["〔e'te'\nferme'〕", 'été\nfermé'],
    ["〔e'te'\n次の行", 'été\n次の行'],
    ['〔一〕と〔lamp〕', '〔一〕と〔lamp〕'],
    ["e'te'", "e'te'"],
  ])('turns %j into %j', (markup, text) => {
    expect(describeMarkup(markup).text).toBe(text);
  });
});

test.each([
  ['repeat marks', 'いよ／＼、しみ／″＼', 'いよ〳〵、しみ〴〵'],
  [
    'the variants of Shift_JIS decoders',
    '\u2014\uFF5E\u2212\u2016¢£',
    '\u2015\u301C\uFF0D\u2225￠￡',
  ],
  ['half-width kana', '｢ｶﾞﾗｽ･ﾄﾞｱ｣', '「ガラス・ドア」'],
  ['a tab', '一\t二', '一\u3000二'],
  ['control characters and stray figure placeholders', '一\u0000\u001A\uFEFF\uFFFC二', '一二'],
  ['every kind of line end', '一\r\n二\r三\n四', '一\n二\n三\n四'],
])('normalizes %s', (_name, markup, text) => {
  expect(describeMarkup(markup).text).toBe(text);
});

test('an accent span is decoded around a note that quotes another span', () => {
  const markup = "〔un cafe'［＃「〔cafe'〕」は底本では「cafe」］ noir〕";
  expect(describeMarkup(markup).text).toBe('un café noir');
});
