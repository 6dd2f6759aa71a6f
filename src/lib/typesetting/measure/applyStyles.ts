import type { Annotation, HeadingLevel, TextRange } from '../../document/types';
import { getRubySize, roundToPixel } from '../lengths';
import { Flag, type MeasuredParagraph } from './MeasuredParagraph';

const HEADING_SCALES: Record<HeadingLevel, number> = { 1: 1.3, 2: 1.15, 3: 1 };
const LARGER_SCALES = [1, 1.15, 1.3, 1.5, 1.75, 2];
const SMALLER_SCALES = [1, 0.85, 0.75, 0.65];
const CAPTION_SCALE = 0.75;
const SMALL_TEXT_SCALE = 0.6;
const MIN_DIAGRAM_SCALE = 0.5;

function getScale(annotation: Annotation): number {
  switch (annotation.kind) {
    case 'heading':
      return annotation.placement === 'block' ? HEADING_SCALES[annotation.level] : 1;
    case 'caption':
      return CAPTION_SCALE;
    case 'size': {
      const scales = annotation.stepCount > 0 ? LARGER_SCALES : SMALLER_SCALES;
      return scales[Math.min(Math.abs(annotation.stepCount), scales.length - 1)];
    }
    default:
      return 1;
  }
}

function getFlag(annotation: Annotation): number {
  switch (annotation.kind) {
    case 'bold':
    case 'heading':
      return Flag.bold;
    case 'italic':
      return Flag.italic;
    case 'horizontal':
      return Flag.proportional;
    case 'inlineNote':
      return Flag.inlineNote;
    case 'figure':
      return Flag.figure;
    case 'smallText':
      return annotation.side === 'right' ? Flag.alignRight : Flag.alignLeft;
    default:
      return 0;
  }
}

function setGlyphSize(
  measured: MeasuredParagraph,
  { start, end }: TextRange,
  size: number,
  columnWidth = size,
): void {
  measured.sizes.fill(size, start, end);
  measured.advances.fill(measured.getPitch(size), start, end);
  measured.extents.right.fill(columnWidth / 2, start, end);
  measured.extents.left.fill(columnWidth / 2, start, end);
}

function scaleText(measured: MeasuredParagraph, range: TextRange, scale: number): void {
  const { fontSize, pixelRatio } = measured.metrics;
  setGlyphSize(measured, range, roundToPixel(fontSize * scale, pixelRatio));
}

function shrinkDiagram(measured: MeasuredParagraph): void {
  const { text, metrics } = measured;
  const spacedLength = text.length * (metrics.characterPitch + 2 / metrics.pixelRatio);
  const scale = metrics.lineLength / spacedLength;
  if (text.length * metrics.characterPitch > metrics.lineLength && scale >= MIN_DIAGRAM_SCALE) {
    scaleText(measured, { start: 0, end: text.length }, scale);
  }
}

/** Sets each character's size and style flags. */
export function applyStyles(measured: MeasuredParagraph, annotations: Annotation[]): void {
  const { fontSize, pixelRatio } = measured.metrics;
  if (measured.isDiagram) {
    shrinkDiagram(measured);
  }
  for (const annotation of annotations) {
    measured.addFlag(measured.getIndexRange(annotation), getFlag(annotation));
    const scale = getScale(annotation);
    if (scale !== 1) {
      scaleText(measured, measured.getIndexRange(annotation), scale);
    }
  }
  for (const annotation of annotations.filter(({ kind }) => kind === 'smallText')) {
    const size = roundToPixel(fontSize * SMALL_TEXT_SCALE, pixelRatio);
    setGlyphSize(measured, measured.getIndexRange(annotation), size, fontSize);
  }
  for (const annotation of annotations.filter(({ kind }) => kind === 'inlineNote')) {
    const size = getRubySize(fontSize, pixelRatio);
    setGlyphSize(measured, measured.getIndexRange(annotation), size, fontSize);
  }
}
