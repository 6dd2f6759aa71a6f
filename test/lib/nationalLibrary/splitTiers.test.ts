import { createBox, type SampleBox } from '../../../dev/fixtures/sampleOcr';
import { parseBoxes } from '../../../src/lib/nationalLibrary/ocrBoxes';
import { readFrame } from '../../../src/lib/nationalLibrary/readFrame';

const TEXT_RIGHT = 4_000;
const COLUMN_DISTANCE = 110;
const COLUMN_COUNT = 12;
const UPPER_TOP = 500;
const LOWER_TOP = 1_550;

/** Each line repeats character, by default 16 times. */
function createTier(character: string, right: number, top: number, length = 16): SampleBox[] {
  return Array.from({ length: COLUMN_COUNT }, (_, index) =>
    createBox(character.repeat(length), right - index * COLUMN_DISTANCE, top),
  );
}

function createSpread(gutterWidth: number): SampleBox[] {
  const leftPageRight = TEXT_RIGHT - COLUMN_COUNT * COLUMN_DISTANCE - gutterWidth;
  return [
    ...createTier('春', TEXT_RIGHT, UPPER_TOP),
    ...createTier('夏', TEXT_RIGHT, LOWER_TOP),
    ...createTier('秋', leftPageRight, UPPER_TOP),
    ...createTier('冬', leftPageRight, LOWER_TOP),
  ];
}

function shearBox(box: SampleBox): SampleBox {
  const shiftY = box.xmin * -0.02;
  return { ...box, ymin: box.ymin + shiftY, ymax: box.ymax + shiftY };
}

/** Returns the frame's text with each run of one character shortened to that character. */
function readCharacterRuns(boxes: SampleBox[]): string {
  const lines = readFrame(parseBoxes(JSON.stringify(boxes)));
  return lines
    .map(line => line.text)
    .join('')
    .replace(/(.)\1+/g, '$1');
}

const SPREAD = createSpread(300);

test.each([
  ['a page', SPREAD.slice(0, 2 * COLUMN_COUNT), '春夏'],
  ['a spread', SPREAD, '春夏秋冬'],
  ['a tilted spread', SPREAD.map(shearBox), '春夏秋冬'],
  ['a spread without a visible gutter', createSpread(0), '春夏秋冬'],
  ['a spread that ends in an upper tier', SPREAD.slice(0, 3 * COLUMN_COUNT), '春夏秋'],
])('the tiers of %s are read from top to bottom, page by page', (_name, boxes, expectedRuns) => {
  expect(readCharacterRuns(boxes)).toBe(expectedRuns);
});

test('verse with a space in each line is one tier', () => {
  const boxes = [
    ...createTier('春', TEXT_RIGHT, UPPER_TOP, 7),
    ...createTier('秋', TEXT_RIGHT, 1_000, 7),
  ];
  expect(readCharacterRuns(boxes)).toBe('春秋'.repeat(COLUMN_COUNT));
});
