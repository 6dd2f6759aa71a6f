import { assertWithinLimit } from '../document/limits';

/** A recognized fragment of one printed line, in pixels of the scanned frame. */
export interface OcrBox {
  text: string;
  centerX: number;
  width: number;
  top: number;
  bottom: number;
}

const UNPRINTABLE_PATTERN = /[\s\p{Cc}\uFFFC]/gu;
const NARROW_PUNCTUATION_PATTERN = /[!(),:;?]/g;
const FULL_WIDTH_DISTANCE = 0xfee0;
const TRAILING_STOP_PATTERN = /[、。]$/;
/** A box ends with the ink of a final 、 or 。, which leaves this much of the cell empty. */
const STOP_EMPTY_FRACTION = 0.6;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function normalizeText(text: string): string {
  return text
    .replace(UNPRINTABLE_PATTERN, '')
    .replaceAll('·', '・')
    .replace(NARROW_PUNCTUATION_PATTERN, character =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_DISTANCE),
    );
}

function parseBox(value: unknown): OcrBox | null {
  if (!isRecord(value) || typeof value.contenttext !== 'string') {
    return null;
  }
  const coordinates = [value.xmin, value.xmax, value.ymin, value.ymax].map(Number);
  const [left, right, top, bottom] = coordinates;
  const text = normalizeText(value.contenttext);
  const isValid = text !== '' && coordinates.every(Number.isFinite) && left < right && top < bottom;
  return isValid ? { text, centerX: (left + right) / 2, width: right - left, top, bottom } : null;
}

/** Returns each frame's coordjson in frame order. Throws if json is not a full-text response. */
export function listFrameData(json: string): string[] {
  const response: unknown = JSON.parse(json);
  if (!isRecord(response) || !Array.isArray(response.list)) {
    throw new Error('The OCR response has no "list" array');
  }
  assertWithinLimit('ocrFrameCount', response.list.length);
  return response.list
    .filter(isRecord)
    .sort((left, right) => Number(left.page) - Number(right.page))
    .flatMap(({ coordjson }) => (typeof coordjson === 'string' && coordjson ? [coordjson] : []));
}

/** Returns the frame's valid boxes. The service repeats some; each is returned once. */
export function parseBoxes(coordjson: string): OcrBox[] {
  const values: unknown = JSON.parse(coordjson);
  if (!Array.isArray(values)) {
    return [];
  }
  assertWithinLimit('ocrBoxCountPerFrame', values.length);
  const boxes = values.map(parseBox).filter(box => box !== null);
  return [...new Map(boxes.map(box => [`${box.centerX},${box.top}`, box])).values()];
}

/** The distance from one character to the next. */
export function getPitch({ text, top, bottom }: OcrBox): number {
  const emptyFraction = TRAILING_STOP_PATTERN.test(text) ? STOP_EMPTY_FRACTION : 0;
  return (bottom - top) / (text.length - emptyFraction);
}

/** Weights by area, so that body text outweighs the more numerous ruby and notes. */
export function getMedianByArea(boxes: OcrBox[], getValue: (box: OcrBox) => number): number {
  const items = boxes
    .map(box => ({ value: getValue(box), area: box.width * (box.bottom - box.top) }))
    .sort((left, right) => left.value - right.value);
  let remainingArea = items.reduce((sum, item) => sum + item.area, 0) / 2;
  for (const { value, area } of items) {
    remainingArea -= area;
    if (remainingArea <= 0) {
      return value;
    }
  }
  return 0;
}
