import {
  CLOSING_BRACKETS,
  HANGING_PUNCTUATION,
  MIDDLE_DOTS,
  OPENING_BRACKETS,
} from '../characterClasses';
import { Flag, type MeasuredParagraph } from './MeasuredParagraph';
import { visitMatches } from './visitMatches';

const CLOSING_PUNCTUATION = CLOSING_BRACKETS + HANGING_PUNCTUATION;
const PUNCTUATION_PATTERN = new RegExp(
  `[${OPENING_BRACKETS}${CLOSING_PUNCTUATION}${MIDDLE_DOTS}]+`,
  'g',
);

const OWN_SPACING = Flag.proportional | Flag.horizontalInVertical | Flag.inlineNote;

/** A bracket, comma or full stop is half ink and half blank; adjacent ones share one blank. */
function measureSequence(measured: MeasuredParagraph, start: number, end: number): void {
  const { text, advances, startTrims, endTrims } = measured;
  for (let index = start; index < end; index++) {
    if (measured.hasFlag(index, OWN_SPACING)) {
      continue;
    }
    const blankLength = advances[index] / 2;
    if (CLOSING_PUNCTUATION.includes(text[index])) {
      if (index + 1 < end) {
        advances[index] -= blankLength;
      } else {
        endTrims[index] = blankLength;
      }
    } else if (OPENING_BRACKETS.includes(text[index])) {
      if (index > start && !CLOSING_PUNCTUATION.includes(text[index - 1])) {
        measured.padCell(index, -blankLength, 0);
      } else {
        startTrims[index] = blankLength;
      }
    } else {
      startTrims[index] = blankLength / 2;
      endTrims[index] = blankLength / 2;
    }
  }
}

export function measurePunctuation(measured: MeasuredParagraph): void {
  visitMatches(measured.text, PUNCTUATION_PATTERN, ({ start, end }) =>
    measureSequence(measured, start, end),
  );
}
