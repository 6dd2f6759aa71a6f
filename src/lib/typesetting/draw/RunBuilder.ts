import { resolveFace } from '../fonts';
import { isLatinLabel, measureLabel, splitGraphemes } from '../labels';
import { floorToPixel, roundToPixel } from '../lengths';
import type { FontFace, Point, RunRole, TextRun } from '../types';
import { getRepeatMarkShift, getVerticalForm } from '../verticalForms';

/** In points: how far a glyph may lie from a row of an existing run and still join it. */
const MERGE_TOLERANCE = 0.4;

export interface RunStyle {
  role: RunRole;
  face: FontFace;
  fontSize: number;
  isItalic?: boolean;
}

interface LabelArea {
  x: number;
  top: number;
  length: number;
  /** Whether a shorter label is spaced 1:2:1 over the length, or centred in it. */
  isSpread: boolean;
}

/** Collects the glyphs of one column into as few runs as possible, since each is a native view. */
export class RunBuilder {
  readonly runs: TextRun[] = [];

  constructor(private readonly pixelRatio: number) {}

  /** Adds one character in its vertical form. pitch is the likely distance to the next one. */
  addGlyph(character: string, centre: Point, pitch: number, style: RunStyle): void {
    if (character.trim() === '') {
      return;
    }
    const { glyph, orientation, shift } = getVerticalForm(character);
    const x = centre.x + shift * style.fontSize;
    const y = centre.y - shift * style.fontSize;
    const face = resolveFace(glyph, style.face);
    const glyphStyle = face === style.face ? style : { ...style, face };
    const canMerge = orientation === 'stacked' && !style.isItalic;
    if (!canMerge || !this.appendToRun(glyph, { x, y }, glyphStyle)) {
      const rowPitch = roundToPixel(pitch, this.pixelRatio);
      this.runs.push({
        ...glyphStyle,
        orientation,
        rows: [glyph],
        rowPitch,
        x,
        y: y - rowPitch / 2,
      });
    }
  }

  /** Adds text that is set in one row: sideways, or across the column. */
  addRow(
    text: string,
    row: Pick<TextRun, 'orientation' | 'x' | 'y' | 'rowPitch' | 'scaleX'>,
    style: RunStyle,
  ): void {
    this.runs.push({ ...style, ...row, face: resolveFace(text, style.face), rows: [text] });
  }

  /** Adds a label, smaller if it exceeds its area, and returns the span that it covers. */
  addLabel(text: string, area: LabelArea, style: RunStyle): { top: number; length: number } {
    const emLength = measureLabel(text, style.face);
    const fontSize = Math.min(
      style.fontSize,
      floorToPixel(area.length / emLength, this.pixelRatio),
    );
    const isLatin = isLatinLabel(text);
    const pitch =
      area.isSpread && !isLatin ? floorToPixel(area.length / emLength, this.pixelRatio) : fontSize;
    const top = area.top + (area.length - emLength * pitch) / 2;
    const labelStyle = { ...style, fontSize };
    if (isLatin) {
      const rowPitch = emLength * pitch;
      this.addRow(text, { orientation: 'rotated', x: area.x, y: top, rowPitch }, labelStyle);
    } else {
      splitGraphemes(text).forEach((character, row) => {
        const y = top + (row + 0.5) * pitch + getRepeatMarkShift(character, pitch - fontSize);
        this.addGlyph(character, { x: area.x, y }, pitch, labelStyle);
      });
    }
    const endSpace = (pitch - fontSize) / 2;
    return { top: top + endSpace, length: emLength * pitch - 2 * endSpace };
  }

  private appendToRun(glyph: string, centre: Point, style: RunStyle): boolean {
    for (let runIndex = this.runs.length - 1; runIndex >= 0; runIndex--) {
      const run = this.runs[runIndex];
      const exactRow = (centre.y - run.y) / run.rowPitch - 0.5;
      const row = Math.round(exactRow);
      if (
        row >= run.rows.length &&
        Math.abs(exactRow - row) * run.rowPitch <= MERGE_TOLERANCE &&
        Math.abs(run.x - centre.x) <= MERGE_TOLERANCE &&
        canHoldStyle(run, style)
      ) {
        while (run.rows.length < row) {
          run.rows.push('');
        }
        run.rows.push(glyph);
        return true;
      }
    }
    return false;
  }
}

function canHoldStyle(run: TextRun, { role, fontSize, face }: RunStyle): boolean {
  return (
    run.orientation === 'stacked' &&
    !run.isItalic &&
    run.role === role &&
    run.fontSize === fontSize &&
    run.face.typeface === face.typeface &&
    run.face.isBold === face.isBold
  );
}
