import fc from 'fast-check';
import {
  createBox,
  createColumnBoxes,
  createOcrBook,
  createOcrResponse,
  type SampleBox,
} from '../../../dev/fixtures/sampleOcr';
import { listInvariantFailures } from '../../../scripts/parser/checkWork';
import { runTask } from '../../../src/lib/async/task';
import { getAnnotations, getBodyText, getReadings } from '../../../src/lib/document/documentText';
import { WORK_LIMITS } from '../../../src/lib/document/limits';
import { createOcrParseTask } from '../../../src/lib/nationalLibrary/parseOcr';
import { FUZZ_PARAMETERS } from '../import/fuzzParameters';

// createColumnBoxes sets 60-pixel characters from y 500, in columns 110 apart from x 3000.
const COLUMNS = [
  '　峠の上に一軒の茶屋',
  'ありて旅人はみな此處',
  'にて休めり。',
  '　主は山を下りたるこ',
  'となけれど里の事をよ',
  'く知れり。',
];
const BOXES = COLUMNS.flatMap(createColumnBoxes);
const TEXT = `${COLUMNS.slice(0, 3).join('')}\n${COLUMNS.slice(3).join('')}`;

function parseJson(json: string) {
  return runTask(createOcrParseTask(json));
}

function parseFrames(...frames: (SampleBox[] | null)[]) {
  return parseJson(createOcrResponse(frames));
}

function splitBox({ contenttext, xmin, ymin }: SampleBox): SampleBox[] {
  return [
    createBox(contenttext.slice(0, 3), xmin, ymin),
    createBox(contenttext.slice(3), xmin, ymin + 180),
  ];
}

function rotateBox(box: SampleBox): SampleBox {
  const [shiftX, shiftY] = [box.ymin * 0.02, box.xmin * -0.02];
  const { xmin, xmax, ymin, ymax } = box;
  return {
    ...box,
    xmin: xmin + shiftX,
    xmax: xmax + shiftX,
    ymin: ymin + shiftY,
    ymax: ymax + shiftY,
  };
}

test.each([
  ['in order', BOXES],
  ['in reverse order', [...BOXES].reverse()],
  ['repeated', [...BOXES, ...BOXES]],
  ['split and rotated', BOXES.flatMap(splitBox).map(rotateBox)],
  [
    'with a horizontal running head',
    [...BOXES, { ...createBox('峠の記', 2500, 380), xmax: 2800, ymax: 440 }],
  ],
  [
    'with a running head read as single characters',
    [...BOXES, createBox('峠', 2890, 400), createBox('記', 2670, 400)],
  ],
  ['with a page number at the foot', [...BOXES, createBox('三', 2450, 1200)]],
  ['with a page number in the side margin', [...BOXES, createBox('一二', 3200, 980, 42)]],
])('boxes %s give the paragraphs in reading order', (_name, boxes) => {
  expect(getBodyText(parseFrames(boxes))).toBe(TEXT);
});

test('paragraphs continue across frames, without the repeated running head', () => {
  const paragraphs = [
    `　${'山路を登りて峠に至る。'.repeat(60)}`,
    `　${'茶屋にて休む。'.repeat(40)}`,
  ];
  expect(getBodyText(parseJson(createOcrBook('峠の記', paragraphs)))).toBe(paragraphs.join('\n'));
});

test('frames are read in page order, and empty ones are skipped', () => {
  const response = JSON.parse(createOcrResponse([BOXES.slice(0, 3), null, [], BOXES.slice(3)]));
  response.list.reverse();
  expect(getBodyText(parseJson(JSON.stringify(response)))).toBe(TEXT);
});

test('ruby boxes become readings of whole words, and misread ones are dropped', () => {
  const column = createColumnBoxes('峠《たうげ》の茶《ちや》屋《や》に宿《5g》る旅の人あり', 0);
  const document = parseFrames(column);
  expect(getBodyText(document)).toBe('峠の茶屋に宿る旅の人あり');
  expect(getReadings(document.paragraphs)).toMatchObject([
    { start: 0, end: 1, text: 'たうげ' },
    { start: 2, end: 4, text: 'ちやや' },
  ]);
});

test('a headnote becomes a note on the column below it', () => {
  const document = parseFrames([
    ...BOXES,
    createBox('此處は', 2900, 200, 44),
    createBox('峠を指す', 2845, 200, 44),
  ]);
  expect(getBodyText(document)).toBe(TEXT);
  expect(getAnnotations(document.paragraphs, 'editorialNote')).toMatchObject([
    { start: COLUMNS[0].length, text: '此處は峠を指す' },
  ]);
});

test('a short indented line in large type is a heading', () => {
  const { headings } = parseFrames([createBox('峠の章', 3150, 680, 84), ...BOXES]);
  expect(headings).toEqual([{ offset: 0, level: 2, text: '峠の章' }]);
});

test('the colophon credits the library on a page of its own', () => {
  const { paragraphs, bodyEnd } = parseFrames(BOXES);
  expect(paragraphs.find(paragraph => paragraph.start > bodyEnd)).toMatchObject({
    text: expect.stringContaining('国立国会図書館'),
    style: { hasPageBreakBefore: true },
  });
});

test.each([
  ['is not JSON', '<html>', /JSON/],
  ['is an error message', '{"message": "This PID is not allowed"}', /no "list"/],
  ['has no text', createOcrResponse([null, []]), /no text/],
  [
    'has too many frames',
    createOcrResponse(Array(WORK_LIMITS.ocrFrameCount + 1).fill(null)),
    /ocrFrameCount/,
  ],
  [
    'has too many boxes',
    createOcrResponse([Array(WORK_LIMITS.ocrBoxCountPerFrame + 1).fill(BOXES[0])]),
    /ocrBoxCountPerFrame/,
  ],
])('a response that %s is refused', (_name, json, message) => {
  expect(() => parseJson(json)).toThrow(message);
});

test('any boxes after a valid frame give a valid document', () => {
  const position = fc.oneof(
    fc.nat(12).map(step => step * 30),
    fc.double(),
  );
  const text = fc.oneof(
    fc.constantFrom('峠の茶屋', '峠', 'たうげ', '一二', '。', '「', '𠂉山', ' \n'),
    fc.fullUnicodeString(),
  );
  const box = fc.oneof(
    {
      weight: 9,
      arbitrary: fc
        .tuple(text, position, position, fc.constantFrom(1, 30, 60, 90))
        .map(values => createBox(...values)),
    },
    { weight: 1, arbitrary: fc.jsonValue() },
  );
  const frame = fc.array(box, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(fc.array(frame, { maxLength: 3 }), frames => {
      const list = [BOXES, ...frames].map((boxes, page) => ({
        page,
        coordjson: JSON.stringify(boxes),
      }));
      const document = parseJson(JSON.stringify({ list }));
      expect(listInvariantFailures(document.paragraphs)).toEqual([]);
      expect(getBodyText(document)).toContain(TEXT);
    }),
    FUZZ_PARAMETERS,
  );
});
