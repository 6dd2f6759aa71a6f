import fontMetrics from './fontMetrics.json';
import type { FontFace } from './types';

/** The centre of the ideographic em box above the baseline, in em, in all three families. */
const EM_BOX_CENTRE = 0.38;

const FIRST_FULL_WIDTH_CHARACTER = '\u2100';

/** In em, for a letter that only a system font has. */
const UNKNOWN_LETTER_ADVANCE = 0.6;

const SUPPLEMENTARY_IDEOGRAPH_PATTERN = /^[\ud840-\ud8bf]/;
const MISSING_GLYPH = '※';

/** The variants that make up most occurrences of missing ideographs, and their standard forms. */
const STANDARD_FORMS: Partial<Record<string, string>> = { '\u{2B779}': '念', '\u{24360}': '熱' };

function getFontMetrics({ typeface, isBold }: FontFace) {
  return fontMetrics[typeface][isBold ? 'bold' : 'regular'];
}

/** True for an ideograph above U+FFFF that the bundled fonts lack; system fonts rarely have one. */
export function isMissingIdeograph(character: string): boolean {
  return (
    SUPPLEMENTARY_IDEOGRAPH_PATTERN.test(character) &&
    !fontMetrics.supplementaryIdeographs.includes(character.slice(0, 2))
  );
}

/** Returns what is drawn for character, so that a missing glyph never shows as an empty box. */
export function substituteMissingIdeograph(character: string): string {
  return isMissingIdeograph(character) ? (STANDARD_FORMS[character] ?? MISSING_GLYPH) : character;
}

/** A native Text has one family, so text that Zen Maru Gothic lacks is set in Noto Sans. */
export function resolveFace(text: string, face: FontFace): FontFace {
  const isCovered =
    face.typeface !== 'rounded' ||
    [...text].every(character => fontMetrics.roundedCharacters.includes(character));
  return isCovered ? face : { ...face, typeface: 'gothic' };
}

/** Returns the width of text set horizontally, in em, without kerning. */
export function measureTextWidth(text: string, face: FontFace): number {
  const { advances } = getFontMetrics(resolveFace(text, face));
  let width = 0;
  for (const character of text) {
    const index = fontMetrics.proportionalCharacters.indexOf(character);
    if (index >= 0) {
      width += advances[index] / fontMetrics.unitsPerEm;
    } else {
      width += character < FIRST_FULL_WIDTH_CHARACTER ? UNKNOWN_LETTER_ADVANCE : 1;
    }
  }
  return width;
}

interface RowParameters {
  face: FontFace;
  fontSize: number;
  lineHeight: number;
  platform: string;
}

/**
 * Returns how far below the middle of its row a platform draws the centre of a glyph.
 * iOS centres the font's line box only if lineHeight can hold it; otherwise it keeps the whole
 * descent and cuts the ascent.
 */
export function getBaselineOffset({ face, fontSize, lineHeight, platform }: RowParameters): number {
  const metrics = getFontMetrics(face);
  const ascent = (metrics.ascent * fontSize) / fontMetrics.unitsPerEm;
  const descent = (metrics.descent * fontSize) / fontMetrics.unitsPerEm;
  const isBottomAligned = platform === 'ios' && lineHeight < ascent + descent;
  const baseline = isBottomAligned ? lineHeight - descent : (lineHeight + ascent - descent) / 2;
  return baseline - EM_BOX_CENTRE * fontSize - lineHeight / 2;
}
