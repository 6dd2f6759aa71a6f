import { clamp } from '../math/clamp';
import { RunBuilder } from './draw/RunBuilder';
import { LENGTH_TOLERANCE } from './lengths';
import { getBottom, getRight } from './rects';
import type { PageGeometry, PageLine, Rect } from './types';

export interface LabelRequest {
  text: string;
  base: Rect;
  /** The words whose labels are still to come, which keep the room beside them. */
  laterBases: Rect[];
}

/** In em of the base text. */
interface LabelLimits {
  /** How far a label may reach past its word. */
  overhang: number;
  /** Its distance from other labels. */
  gap: number;
}

/** Allocates the free room in the gap to the right of one column. */
export class LineGap {
  readonly width: number;
  readonly builder: RunBuilder;
  private readonly occupiedRects: Rect[];

  constructor(
    readonly line: PageLine,
    readonly geometry: PageGeometry,
  ) {
    this.width = line.gapRight - line.gapLeft;
    this.builder = new RunBuilder(geometry.pixelRatio);
    this.occupiedRects = [...line.gapRects];
  }

  /** Returns the innermost free strip beside the base that holds the label, or else the longest. */
  findStrip(
    request: LabelRequest,
    { width, length }: { width: number; length: number },
    limits: LabelLimits,
  ): Rect | undefined {
    const strips = this.listStripLefts(request.base, width).flatMap(
      x => this.measureStrip(request, { x, width }, limits) ?? [],
    );
    return (
      strips.find(({ height }) => height >= length) ??
      strips.sort((left, right) => right.height - left.height)[0]
    );
  }

  /** Occupies a part of strip, centred on base as far as the strip allows. */
  reserveArea(strip: Rect, base: Rect, requestedLength: number) {
    const length = Math.min(strip.height, requestedLength);
    const centredTop = base.y + (base.height - length) / 2;
    const top = clamp(centredTop, strip.y, getBottom(strip) - length);
    this.occupiedRects.push({ ...strip, y: top, height: length });
    return { x: strip.x + strip.width / 2, top, length };
  }

  /** A label lies against the text, or against something that is already beside its base. */
  private listStripLefts(base: Rect, width: number): number[] {
    const innerLeft = this.line.gapLeft + Math.min(0, this.width - width) / 2;
    const outerLefts = this.occupiedRects
      .filter(rect => rect.y < getBottom(base) && getBottom(rect) > base.y)
      .map(getRight)
      .filter(left => left + width <= this.line.gapRight + LENGTH_TOLERANCE);
    return [innerLeft, ...outerLefts.sort((left, right) => left - right)];
  }

  private measureStrip(
    { base, laterBases }: LabelRequest,
    { x, width }: { x: number; width: number },
    limits: LabelLimits,
  ): Rect | null {
    const { fontSize, blockTop, lineLength } = this.geometry;
    const middle = base.y + base.height / 2;
    const obstacles = this.occupiedRects.filter(
      rect => rect.x < x + width - LENGTH_TOLERANCE && getRight(rect) > x + LENGTH_TOLERANCE,
    );
    let top = Math.max(blockTop, base.y - limits.overhang * fontSize);
    let bottom = Math.min(blockTop + lineLength, getBottom(base) + limits.overhang * fontSize);
    for (const rect of [...obstacles, ...laterBases]) {
      if (rect.y + rect.height / 2 < middle) {
        top = Math.max(top, getBottom(rect) + limits.gap * fontSize);
      } else {
        bottom = Math.min(bottom, rect.y - limits.gap * fontSize);
      }
    }
    return top < middle && middle < bottom ? { x, y: top, width, height: bottom - top } : null;
  }
}
