import { describeMarkup } from './describeMarkup';

function describeLines(...lines: string[]) {
  return describeMarkup(lines.join('\n'));
}

function createIndent(firstLineIndent: number, wrappedLineIndent = firstLineIndent) {
  return { firstLineIndent, wrappedLineIndent };
}

describe('indents', () => {
  test.each([
    ['２字下げ', 2],
    ['天から12字下げ', 12],
    ['十二字下げ', 12],
  ])('%s indents its own line only', (name, indent) => {
    expect(describeLines(`［＃${name}］春`, '夏').styles).toEqual([
      createIndent(indent),
      undefined,
    ]);
  });

  test.each([
    ['３字下げ', createIndent(3)],
    ['１字下げ、折り返して３字下げ', createIndent(1, 3)],
    ['改行天付き、折り返して２字下げ', { wrappedLineIndent: 2 }],
    ['２字下げ、２０字詰め', { ...createIndent(2), maxLineLength: 20 }],
    ['２字下げ、１行２０字組みで', createIndent(2)],
  ])('the block %s applies until its end marker', (name, style) => {
    expect(
      describeLines(`［＃ここから${name}］`, '春', '夏', '［＃ここで字下げ終わり］', '秋'),
    ).toMatchObject({
      text: '春\n夏\n秋',
      styles: [style, style, undefined],
    });
  });

  test('a new indent block replaces the open one', () => {
    const { styles } = describeLines(
      '［＃ここから２字下げ］',
      '春',
      '［＃ここから４字下げ］',
      '夏',
      '［＃ここで字下げ終わり］',
      '秋',
    );
    expect(styles).toEqual([createIndent(2), createIndent(4), undefined]);
  });

  test('a line indent overrides the block for one line', () => {
    const { styles } = describeLines('［＃ここから２字下げ］', '［＃５字下げ］春', '夏');
    expect(styles).toEqual([createIndent(5), createIndent(2)]);
  });

  test('a line indent that is alone on its line applies to the next line', () => {
    expect(describeLines('［＃２字下げ］', '春', '夏').styles).toEqual([
      createIndent(2),
      undefined,
    ]);
  });

  test('an end marker after text leaves that line indented', () => {
    const { styles } = describeLines(
      '［＃ここから２字下げ］\u3000',
      '春［＃ここで字下げ終わり］',
      '夏',
    );
    expect(styles).toEqual([createIndent(2), undefined]);
  });

  test('an end marker with other wording closes the block', () => {
    const { styles } = describeLines(
      '［＃ここから引用文、一字下げ］',
      '春',
      '［＃引用文終り］',
      '夏',
    );
    expect(styles).toEqual([createIndent(1), undefined]);
  });

  test('an end marker without a start is logged and not shown', () => {
    expect(describeLines('春', '［＃ここで字下げ終わり］', '夏')).toMatchObject({
      text: '春\n夏',
      unknownAnnotations: ['［＃ここで字下げ終わり］'],
    });
  });
});

test.each([
  ['［＃地付き］岬にて', '岬にて', 0],
  ['四月［＃地から２字上げ］岬にて', '岬にて', 2],
  ['岬にて［＃地付き、地より３字アキ］', '岬にて', 3],
  ['［＃ここから地から１字上げ］\n岬にて\n［＃ここで字上げ終わり］\n春', '岬にて', 1],
  ['［＃ここから地付き］\n岬にて\n［＃ここで地付き終わり］\n春', '岬にて', 0],
])('%j aligns text to the bottom', (markup, base, inset) => {
  expect(describeMarkup(markup).annotations).toEqual([{ base, kind: 'alignBottom', inset }]);
});

test('a style block annotates each of its paragraphs, inside another block', () => {
  expect(
    describeLines(
      '［＃ここから２字下げ］',
      '［＃ここから太字］',
      '春',
      '夏',
      '［＃ここで太字終わり］',
      '秋',
    ),
  ).toMatchObject({
    annotations: [
      { base: '春', kind: 'bold' },
      { base: '夏', kind: 'bold' },
    ],
    styles: [createIndent(2), createIndent(2), createIndent(2)],
  });
});

test('each paragraph of a boxed block knows its position in the box', () => {
  const createBox = (...lines: string[]) => [
    '［＃ここから罫囲み］',
    ...lines,
    '［＃ここで罫囲み終わり］',
  ];
  const { styles } = describeLines(...createBox('春', '夏', '秋'), ...createBox('冬'));
  expect(styles.map(style => style?.boxPosition)).toEqual(['first', 'middle', 'last', 'only']);
});

describe('pages', () => {
  test.each(['改ページ', '改頁', '改丁', '改見開き', '改段'])('%s starts a new page', name => {
    expect(describeLines('春', `［＃${name}］`, '夏').styles).toEqual([
      undefined,
      { hasPageBreakBefore: true },
    ]);
  });

  test('a break before the first paragraph is ignored', () => {
    expect(describeLines('［＃改ページ］', '春').styles).toEqual([undefined]);
  });

  test('an empty line between two breaks is a blank page', () => {
    const { styles } = describeLines('春', '［＃改ページ］', '', '［＃改ページ］', '夏');
    expect(styles.map(style => style?.hasPageBreakBefore)).toEqual([undefined, true, true]);
  });

  test('centring lasts until the next break', () => {
    const { styles } = describeLines('［＃ページの左右中央］', '春', '夏', '［＃改ページ］', '秋');
    expect(styles.map(style => style?.isPageCentred)).toEqual([true, true, undefined]);
  });
});

describe('headings', () => {
  test('are listed with their level, offset and base text', () => {
    expect(
      describeLines('上［＃「上」は大見出し］', '［＃小見出し］岬《みさき》［＃小見出し終わり］')
        .headings,
    ).toEqual([
      { offset: 0, level: 1, text: '上' },
      { offset: 2, level: 3, text: '岬' },
    ]);
  });

  test('of several lines are listed once', () => {
    const { headings } = describeLines(
      '序［＃「序」は中見出し］',
      '［＃ここから中見出し］',
      '',
      '一',
      '岬',
      '［＃ここで中見出し終わり］',
    );
    expect(headings.map(heading => heading.text)).toEqual(['序', '一\u3000岬']);
  });

  test.each([
    ['〔一〕［＃「〔一〕」は中見出し］', '〔一〕'],
    ['［＃中見出し］一［＃中見出終わり］\n本文', '一'],
  ])('are found in %j', (markup, text) => {
    expect(describeMarkup(markup)).toMatchObject({ headings: [{ text }], unknownAnnotations: [] });
  });
});
