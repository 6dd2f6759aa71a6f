import type { AnnotationOf, Paragraph, SideLineStyle, TextRange } from '../document/types';
import type { Typeface } from './settings';

// All lengths and coordinates are in points, from the top left of the window.

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export interface FontFace {
  typeface: Typeface;
  isBold: boolean;
}

/** What line breaking depends on. */
export interface TextMetrics {
  typeface: Typeface;
  fontSize: number;
  /** The distance between character centres; a whole number of device pixels. */
  characterPitch: number;
  /** The distance between column centres. */
  linePitch: number;
  lineLength: number;
  /** The width that the columns of one page can use, including outerGapWidth. */
  blockWidth: number;
  /** The room for ruby to the right of a page's first column. */
  outerGapWidth: number;
  pixelRatio: number;
  hasRuby: boolean;
}

export interface PageGeometry extends TextMetrics {
  width: number;
  height: number;
  blockTop: number;
  blockRight: number;
  runningHead: Rect;
  runningFoot: Rect;
}

export type RunRole = 'body' | 'ruby' | 'gloss' | 'addedReading';

/** stacked: upright glyphs, one in each row. The others are one row of text, turned or not. */
export type RunOrientation = 'stacked' | 'horizontal' | 'rotated' | 'mirrored';

/** The content of one Text. x is its centre line and y its top. */
export interface TextRun extends Point {
  role: RunRole;
  orientation: RunOrientation;
  /** An empty row is a position that another run fills. */
  rows: string[];
  rowPitch: number;
  face: FontFace;
  fontSize: number;
  isItalic?: boolean;
  /** Condenses a horizontal run to the column's width. */
  scaleX?: number;
}

/** A dash, side line or box edge, along the longer side of its rectangle. */
export interface Rule extends Rect {
  lineStyle: SideLineStyle;
}

/** The area that one character occupies, including the spacing around it. */
export interface Cell extends TextRange, Rect {}

export interface PageLine extends TextRange {
  /** The edges of the line gap to the right of the column, in which its ruby is set. */
  gapLeft: number;
  gapRight: number;
  cells: Cell[];
  /** What occupies the line gap: ruby, marks, side lines, and anything wider than body text. */
  gapRects: Rect[];
}

export interface TapTarget {
  annotation: AnnotationOf<'figure' | 'editorialNote' | 'gaijiDescription'>;
  rect: Rect;
}

/** end is the start of the next page, so every offset belongs to exactly one page. */
export interface Page extends TextRange {
  geometry: PageGeometry;
  /** The whole paragraphs that have a line on this page. */
  paragraphs: Paragraph[];
  /** From right to left. A blank line that takes no room has no cells. */
  lines: PageLine[];
  runs: TextRun[];
  rules: Rule[];
  tapTargets: TapTarget[];
}

/** A gloss or a reading for a range of the base text. */
export interface OverlayText extends TextRange {
  text: string;
}
