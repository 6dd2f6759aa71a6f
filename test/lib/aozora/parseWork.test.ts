import { parseMarkup, parseWork } from '../../../src/lib/aozora/parseWork';
import { getBodyText, joinParagraphs } from '../../../src/lib/document/documentText';
import { WORK_LIMITS, WorkLimitError } from '../../../src/lib/document/limits';

const RULE = '-'.repeat(55);
const HEADER = ['岬', '見本文子', ''];
const LEGEND = [
  RULE,
  '【テキスト中に現れる記号について】',
  '',
  '《》：ルビ',
  '（例）岬《みさき》',
  RULE,
];
const COLOPHON = ['', '', '底本：「見本集」', '入力：見本'];

function parseLines(...lines: string[]) {
  const document = parseWork(lines.join('\r\n'));
  const colophon = document.paragraphs.filter(paragraph => paragraph.start > document.bodyEnd);
  return { ...document, body: getBodyText(document), colophon };
}

test('a file is divided into header, body and colophon, without its legend', () => {
  const { headerLines, body, colophon } = parseLines(
    ...HEADER,
    ...LEGEND,
    '',
    '春',
    '',
    '夏',
    ...COLOPHON,
    '',
  );
  expect([headerLines, body, joinParagraphs(colophon)]).toEqual([
    ['岬', '見本文子'],
    '春\n\n夏',
    '底本：「見本集」\n入力：見本',
  ]);
});

test.each([
  ['one line', ['岬', ''], ['岬']],
  ['six lines', [...'一二三四五六', ''], [...'一二三四五六']],
  ['an empty line before the author', ['岬', '', '見本文子', ''], ['岬', '見本文子']],
  ['markup', ['岬《みさき》※［＃二の字点、1-2-22］', '見本文子', ''], ['岬〻', '見本文子']],
])('a header with %s is not body text', (_name, lines, headerLines) => {
  expect(parseLines(...lines, '　春が来た。', '', '夏')).toMatchObject({
    headerLines,
    body: '　春が来た。\n\n夏',
  });
});

test.each([
  ['no legend', []],
  ['a legend without a title', [RULE, '［＃］：入力者注', '（例）岬［＃「岬」に傍点］', RULE]],
  ['an old legend', ['［表記について］', '●ルビは「《ルビ》」とした。', '='.repeat(40)]],
])('the body starts correctly after %s', (_name, legend) => {
  expect(parseLines(...HEADER, ...legend, '春', ...COLOPHON).body).toBe('春');
});

test('text between two rules that is not a legend is kept', () => {
  expect(parseLines(...HEADER, RULE, '春', RULE, '夏').body).toBe(
    [RULE, '春', RULE, '夏'].join('\n'),
  );
});

test.each([
  [['［＃本文終わり］', '訳：見本'], '訳：見本'],
  [['底本「見本集」'], '底本「見本集」'],
  [['定本：見本集'], '定本：見本集'],
  [['入力：見本'], '入力：見本'],
])('the colophon %j is found without 底本：', (lines, text) => {
  expect(parseLines(...HEADER, '春', ...lines)).toMatchObject({ body: '春', colophon: [{ text }] });
});

test('the colophon starts a page, outside any block that was never closed', () => {
  const { colophon } = parseLines(...HEADER, '［＃ここから４字下げ］', '春', ...COLOPHON);
  expect(colophon.map(paragraph => paragraph.style)).toEqual([
    { hasPageBreakBefore: true },
    undefined,
  ]);
});

test.each(['', '\n\n', '岬', '岬\n見本文子\n\n底本：「見本集」'])(
  '%j has one empty body paragraph',
  text => {
    const { paragraphs, bodyEnd } = parseWork(text);
    expect([paragraphs[0], bodyEnd]).toEqual([{ start: 0, text: '', annotations: [] }, 0]);
  },
);

describe('limits', () => {
  const { annotationLength, lineCount, nestingDepth } = WORK_LIMITS;

  test.each([
    ['annotationLength', (count: number) => `［＃${'あ'.repeat(count)}］`, annotationLength],
    ['nestingDepth', (count: number) => '［＃'.repeat(count) + '］'.repeat(count), nestingDepth],
    ['nestingDepth', (count: number) => '［＃ここから罫囲み］\n'.repeat(count), nestingDepth],
  ])('markup at the %s limit is accepted, and above it refused', (name, createMarkup, limit) => {
    expect(() => parseMarkup(createMarkup(limit))).not.toThrow();
    expect(() => parseMarkup(createMarkup(limit + 1))).toThrow(`${name} is ${limit + 1}`);
  });

  test('too many lines are refused', () => {
    expect(() => parseMarkup('\n'.repeat(lineCount))).toThrow(WorkLimitError);
  });
});
