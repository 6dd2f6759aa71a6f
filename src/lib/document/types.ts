/** A half-open range of UTF-16 offsets into a work's base text. */
export interface TextRange {
  start: number;
  end: number;
}

export type Side = 'right' | 'left';

export type HeadingLevel = 1 | 2 | 3;

export type EmphasisMark =
  | 'sesame'
  | 'openSesame'
  | 'circle'
  | 'openCircle'
  | 'triangle'
  | 'openTriangle'
  | 'doubleCircle'
  | 'fisheye'
  | 'cross';

export type SideLineStyle = 'solid' | 'double' | 'dotted' | 'dashed' | 'wavy';

export type AnnotationStyle =
  | { kind: 'ruby'; side: Side; text: string }
  /** Printed in the ruby position, but not a reading. */
  | { kind: 'sideNote'; side: Side; text: string }
  | { kind: 'emphasisMark'; side: Side; mark: EmphasisMark }
  | { kind: 'sideLine'; side: Side; lineStyle: SideLineStyle }
  | { kind: 'bold' }
  | { kind: 'italic' }
  /** A positive stepCount is larger than body text, a negative one smaller. */
  | { kind: 'size'; stepCount: number }
  | { kind: 'caption' }
  | { kind: 'box' }
  | { kind: 'horizontal' }
  | { kind: 'horizontalInVertical' }
  /** Small characters at one side of the line, including superscript and subscript. */
  | { kind: 'smallText'; side: Side }
  /** A two-row note; rowBreakOffset is the absolute offset of a forced row break. */
  | { kind: 'inlineNote'; rowBreakOffset?: number }
  | { kind: 'heading'; level: HeadingLevel; placement: 'block' | 'runIn' | 'cutIn' }
  /** Reaches to the end of its paragraph; inset is the space below it, in characters. */
  | { kind: 'alignBottom'; inset: number }
  /** An empty range after the character that the kanbun mark belongs to. */
  | { kind: 'kunten'; role: 'order' | 'okurigana'; text: string }
  /** Covers one U+FFFC; width and height are pixels. */
  | { kind: 'figure'; fileName: string; description: string; width?: number; height?: number }
  /** Not printed; the user can open it. The range may be empty. */
  | { kind: 'editorialNote'; text: string }
  /** Covers the ※ for a character with no code point, or a character that no bundled font has. */
  | { kind: 'gaijiDescription'; text: string };

/** Offsets are absolute, and the range lies within one paragraph. */
export type Annotation = TextRange & AnnotationStyle;

export type AnnotationOf<Kind extends Annotation['kind']> = Extract<Annotation, { kind: Kind }>;

/** Lengths are in characters. */
export interface ParagraphStyle {
  firstLineIndent?: number;
  wrappedLineIndent?: number;
  maxLineLength?: number;
  hasPageBreakBefore?: true;
  /** Set on every paragraph of a horizontally centred page. */
  isPageCentred?: true;
  /** The paragraph's position within a boxed block. */
  boxPosition?: 'only' | 'first' | 'middle' | 'last';
}

/** One source line. A line feed separates it from the next, which starts at start + text.length + 1. */
export interface Paragraph {
  start: number;
  text: string;
  /** Sorted by start. */
  annotations: Annotation[];
  style?: ParagraphStyle;
}

export interface Heading {
  offset: number;
  level: HeadingLevel;
  text: string;
}

export interface WorkDocument {
  /** The title and contributor lines, which have no offsets. */
  headerLines: string[];
  /** The body, then the colophon, which starts a new page. Never empty. */
  paragraphs: Paragraph[];
  /** The end offset of the last body paragraph. */
  bodyEnd: number;
  headings: Heading[];
  unknownAnnotations: string[];
}

/** The part of a stored work that is read on opening. */
export interface WorkIndex {
  /** The end offset of the last paragraph. */
  textEnd: number;
  bodyEnd: number;
  headings: Heading[];
  pageBreakOffsets: number[];
  /** The offset of each chunk's first paragraph, ascending from 0. */
  chunkOffsets: number[];
}

/** Random access to a work, in chunks of whole paragraphs, so that opening cost does not grow with length. */
export interface StoredWork {
  index: WorkIndex;
  /** Rejects with CorruptWorkError if the chunk is missing or unreadable. */
  readChunk(chunkIndex: number): Promise<Paragraph[]>;
  getFigureUri(fileName: string): Promise<string | null>;
}

/** A position that can be found again after the text shifts. */
export interface Anchor {
  offset: number;
  /** The text that starts at offset. */
  snippet: string;
}
