import type { TextRange } from '../document/types';
import { containsKanji, isKana, isKanji } from '../japanese/scripts';
import type { Column } from './groupColumns';
import { getPitch, type OcrBox } from './ocrBoxes';

/** Offsets are relative to the column's text. */
export type ColumnRuby = TextRange & { text: string };

/** The ruby boxes beside each text box. */
export type RubyBoxes = Map<OcrBox, OcrBox[]>;

/** In widths of body text. */
const MAX_RUBY_WIDTH = 0.7;
const MIN_RUBY_DISTANCE = 0.25;
const MAX_RUBY_DISTANCE = 1.15;
/** Two columns of small type are of about equal width; a base is clearly wider than its ruby. */
const MIN_BASE_WIDTH_RATIO = 1.42;
/** A ruby belongs to the characters whose cell it overlaps by this fraction or more. */
const MIN_CELL_OVERLAP = 0.3;
/** A longer box that contains kanji is text, however narrow. */
const MAX_MISREAD_RUBY_LENGTH = 2;
const MISREAD_MARK_PATTERN = /[、。・]/g;

function findBaseBox(box: OcrBox, boxes: OcrBox[], bodyWidth: number): OcrBox | undefined {
  const centerY = (box.top + box.bottom) / 2;
  const candidates = boxes.filter(({ centerX, width, top, bottom }) => {
    const distance = (box.centerX - centerX) / bodyWidth;
    const isBeside = distance > MIN_RUBY_DISTANCE && distance < MAX_RUBY_DISTANCE;
    const isWider = width >= box.width * MIN_BASE_WIDTH_RATIO;
    return isBeside && isWider && top - box.width <= centerY && centerY <= bottom + box.width;
  });
  return candidates.find(({ top, bottom }) => top <= centerY && centerY <= bottom) ?? candidates[0];
}

/** A ruby box is narrow and lies at the right side of a wider one. */
export function separateRuby(boxes: OcrBox[], bodyWidth: number) {
  const textBoxes: OcrBox[] = [];
  const rubyBoxes: RubyBoxes = new Map();
  for (const box of boxes) {
    const isPhrase = box.text.length > MAX_MISREAD_RUBY_LENGTH && containsKanji(box.text);
    const isNarrow = box.width < bodyWidth * MAX_RUBY_WIDTH;
    const baseBox = isNarrow && !isPhrase ? findBaseBox(box, boxes, bodyWidth) : undefined;
    if (baseBox) {
      rubyBoxes.set(baseBox, [...(rubyBoxes.get(baseBox) ?? []), box]);
    } else {
      textBoxes.push(box);
    }
  }
  return { textBoxes, rubyBoxes };
}

function findBaseRange(baseBox: OcrBox, rubyBox: OcrBox): TextRange {
  const pitch = getPitch(baseBox);
  const { text } = baseBox;
  let start = Math.max(0, Math.floor((rubyBox.top - baseBox.top) / pitch + MIN_CELL_OVERLAP));
  let end = Math.min(
    text.length,
    Math.ceil((rubyBox.bottom - baseBox.top) / pitch - MIN_CELL_OVERLAP),
  );
  while (start < end && !isKanji(text[start])) {
    start += 1;
  }
  while (start < end && !isKanji(text[end - 1])) {
    end -= 1;
  }
  return { start, end };
}

/** Joins the fragments of one word's ruby. Fragments that are not kana are misread and dropped. */
export function getColumnRubies(column: Column, rubyBoxes: RubyBoxes): ColumnRuby[] {
  const rubies: ColumnRuby[] = [];
  let boxOffset = 0;
  for (const box of column.boxes) {
    for (const rubyBox of (rubyBoxes.get(box) ?? []).sort((left, right) => left.top - right.top)) {
      const text = rubyBox.text.replace(MISREAD_MARK_PATTERN, '');
      const { start, end } = findBaseRange(box, rubyBox);
      const previousRuby = rubies[rubies.length - 1];
      if (start >= end || !isKana(text)) {
        continue;
      }
      if (previousRuby && boxOffset + start <= previousRuby.end) {
        previousRuby.end = Math.max(previousRuby.end, boxOffset + end);
        previousRuby.text += text;
      } else {
        rubies.push({ start: boxOffset + start, end: boxOffset + end, text });
      }
    }
    boxOffset += box.text.length;
  }
  return rubies;
}
