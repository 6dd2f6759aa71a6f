import type { Annotation, AnnotationOf, Paragraph, TextRange } from '../../document/types';
import { roundToPixel } from '../lengths';
import type { FontFace, TextMetrics } from '../types';

const BOX_DRAWING_PATTERN = /[━-╋]/;

export const Flag = {
  /** Shares the cell of the previous code unit. */
  continuation: 1 << 0,
  noBreakBefore: 1 << 1,
  noSpaceBefore: 1 << 2,
  /** Set sideways at its own width. */
  proportional: 1 << 3,
  horizontalInVertical: 1 << 4,
  bold: 1 << 5,
  italic: 1 << 6,
  alignRight: 1 << 7,
  alignLeft: 1 << 8,
  inlineNote: 1 << 9,
  figure: 1 << 10,
  /** Has ruby, a side note or emphasis marks on its right. */
  annotated: 1 << 11,
} as const;

export type SideAnnotation = AnnotationOf<'ruby' | 'sideNote' | 'emphasisMark' | 'sideLine'>;

/** An annotation beside the text; start and end are indexes into the paragraph. */
export interface SideItem extends TextRange {
  annotation: SideAnnotation;
  /** From the centre line of the column to the item's inner edge. */
  distance: number;
  thickness: number;
  startOverhang: number;
  endOverhang: number;
  /** Within a two-row note, an item is set on the outer side of its own row. */
  isInNote: boolean;
}

/** The marks of one character: okurigana at its lower right and the order mark at its lower left. */
export interface KuntenGroup {
  index: number;
  okurigana: string;
  order: string;
  fontSize: number;
  /** The length that the marks take below the character; 0 if they are set beside the column. */
  length: number;
}

/** The arrays have one entry for each UTF-16 code unit of the paragraph, in points. */
export class MeasuredParagraph {
  readonly text: string;
  /** A table or diagram of box-drawing characters depends on every cell having one length. */
  readonly isDiagram: boolean;
  readonly flags: number[];
  readonly sizes: number[];
  /** The length of each cell along the line. */
  readonly advances: number[];
  /** From the top of a cell to the top of its glyph. */
  readonly insets: number[];
  /** The blank that a cell loses at a line start; negative where its ruby overhangs. */
  readonly startTrims: number[];
  /** The same at a line end. */
  readonly endTrims: number[];
  /** From the centre line of the column to the outer edge of the ink. */
  readonly extents: { right: number[]; left: number[] };
  readonly sideItems: SideItem[] = [];
  readonly kuntenGroups: KuntenGroup[] = [];

  constructor(
    readonly paragraph: Paragraph,
    readonly metrics: TextMetrics,
  ) {
    const createArray = (value: number) => new Array<number>(paragraph.text.length).fill(value);
    this.text = paragraph.text;
    this.isDiagram = BOX_DRAWING_PATTERN.test(paragraph.text);
    this.flags = createArray(0);
    this.sizes = createArray(metrics.fontSize);
    this.advances = createArray(metrics.characterPitch);
    this.insets = createArray(0);
    this.startTrims = createArray(0);
    this.endTrims = createArray(0);
    this.extents = {
      right: createArray(metrics.fontSize / 2),
      left: createArray(metrics.fontSize / 2),
    };
  }

  getIndexRange({ start, end }: Annotation): TextRange {
    return { start: start - this.paragraph.start, end: end - this.paragraph.start };
  }

  hasFlag(index: number, flag: number): boolean {
    return (this.flags[index] & flag) !== 0;
  }

  addFlag({ start, end }: TextRange, flag: number): void {
    for (let index = start; index < end; index++) {
      this.flags[index] |= flag;
    }
  }

  /** Returns the index of the first code unit of the cell that holds index. */
  getCellStart(index: number): number {
    let start = index;
    while (this.hasFlag(start, Flag.continuation)) {
      start--;
    }
    return start;
  }

  getCellEnd(index: number): number {
    let end = index + 1;
    while (this.hasFlag(end, Flag.continuation)) {
      end++;
    }
    return end;
  }

  listCellStarts({ start, end }: TextRange): number[] {
    const cellStarts: number[] = [];
    for (let index = start; index < end; index++) {
      if ((this.flags[index] & Flag.continuation) === 0) {
        cellStarts.push(index);
      }
    }
    return cellStarts;
  }

  getFace(index: number): FontFace {
    return { typeface: this.metrics.typeface, isBold: this.hasFlag(index, Flag.bold) };
  }

  /** Returns the length of a full-width glyph of this size, with character spacing. */
  getPitch(size: number): number {
    const { characterPitch, fontSize, pixelRatio } = this.metrics;
    return roundToPixel((size * characterPitch) / fontSize, pixelRatio);
  }

  /** Adds space above and below the glyph of one cell. */
  padCell(index: number, before: number, after: number): void {
    this.insets[index] += before;
    this.advances[index] += before + after;
  }
}
