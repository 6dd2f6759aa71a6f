import type { Side, TextRange } from '../../document/types';
import { floorToPixel, getRubySize } from '../lengths';
import { fitLabel, isReading } from './fitLabel';
import { Flag, type MeasuredParagraph, type SideAnnotation } from './MeasuredParagraph';

/** From the text outwards. */
const STACKING_ORDER = ['sideLine', 'ruby', 'sideNote', 'emphasisMark'] as const;

const SIDES: Side[] = ['right', 'left'];

/** In em of the body text: ruby in a two-row note, which at half the note's size is illegible. */
const NOTE_RUBY_SCALE = 0.34;

/** In em. */
const SIDE_LINE_THICKNESS = 0.24;

function getThickness(measured: MeasuredParagraph, { kind }: SideAnnotation, index: number) {
  const { fontSize, pixelRatio } = measured.metrics;
  if (kind === 'sideLine') {
    return fontSize * SIDE_LINE_THICKNESS;
  }
  return measured.hasFlag(index, Flag.inlineNote)
    ? floorToPixel(fontSize * NOTE_RUBY_SCALE, pixelRatio)
    : getRubySize(measured.sizes[index], pixelRatio);
}

function stackItem(measured: MeasuredParagraph, annotation: SideAnnotation, range: TextRange) {
  const { start, end } = range;
  const isSideLine = annotation.kind === 'sideLine';
  const isInNote =
    measured.hasFlag(start, Flag.inlineNote) &&
    (!isSideLine || measured.hasFlag(end - 1, Flag.inlineNote));
  // The row of a note's character is known only after line breaking.
  const sides = isInNote ? SIDES : [annotation.side];
  const thickness = getThickness(measured, annotation, start);
  let distance = 0;
  for (const side of sides) {
    distance = Math.max(distance, ...measured.extents[side].slice(start, end));
  }
  sides.forEach(side => measured.extents[side].fill(distance + thickness, start, end));
  if (sides.includes('right') && !isSideLine) {
    measured.addFlag(range, Flag.annotated);
  }
  measured.sideItems.push({
    annotation,
    start,
    end,
    distance,
    thickness,
    isInNote,
    startOverhang: 0,
    endOverhang: 0,
  });
}

function stackAnnotation(measured: MeasuredParagraph, annotation: SideAnnotation): void {
  const range = measured.getIndexRange(annotation);
  range.start = measured.getCellStart(range.start);
  if (annotation.kind === 'emphasisMark') {
    // Each mark moves outwards only if its own character has ruby.
    for (const start of measured.listCellStarts(range)) {
      stackItem(measured, annotation, { start, end: start + 1 });
    }
  } else {
    stackItem(measured, annotation, range);
  }
}

/** Stacks the annotations beside the text, and lengthens each base that its label exceeds. */
export function measureSideAnnotations(
  measured: MeasuredParagraph,
  annotations: SideAnnotation[],
): void {
  for (const kind of STACKING_ORDER) {
    for (const annotation of annotations) {
      const isHidden = kind === 'ruby' && !measured.metrics.hasRuby;
      if (annotation.kind === kind && annotation.start < annotation.end && !isHidden) {
        stackAnnotation(measured, annotation);
      }
    }
  }
  // Readings come last, because their overhang depends on the final length of the base.
  for (const isReadingPass of [false, true]) {
    for (const item of measured.sideItems) {
      if (
        !item.isInNote &&
        'text' in item.annotation &&
        isReading(item.annotation) === isReadingPass
      ) {
        fitLabel(measured, item, item.annotation.text);
      }
    }
  }
}
