import type { Annotation, AnnotationStyle, Paragraph, TextRange } from '../document/types';
import { findRubyBase } from './findRubyBase';
import type { Target } from './parseAnnotation';

/** How far before an annotation its target is looked for. */
const TARGET_SEARCH_LENGTH = 5_000;

interface BackReference {
  target: Target;
  style: AnnotationStyle;
  offset: number;
  onTargetMissing(): void;
}

function findTarget(text: string, { text: lastText, firstText }: Target): TextRange | null {
  const lastStart = lastText === '' ? -1 : text.lastIndexOf(lastText);
  const start = firstText === undefined ? lastStart : text.lastIndexOf(firstText, lastStart);
  return lastStart < 0 || start < 0 ? null : { start, end: lastStart + lastText.length };
}

/**
 * Collects one line's text and annotations. Ruby bases and targets are resolved in build,
 * because reading a string while appending to it takes quadratic time.
 */
export class ParagraphBuilder {
  /** The absolute offset after the text so far. */
  offset: number;

  private readonly pieces: string[] = [];
  private readonly annotations: Annotation[] = [];
  /** Each start is the earliest possible one until build. */
  private readonly implicitRubies: Annotation[] = [];
  private readonly namedBases = new Map<Annotation, string>();
  private readonly backReferences: BackReference[] = [];
  private explicitBaseStart: number | null = null;
  private lastRubyEnd: number;
  private previousRubyEnd: number;
  /** The last two distinct offsets of annotations, which an implicit ruby base does not cross. */
  private lastBoundary = 0;
  private previousBoundary = 0;

  constructor(readonly start: number) {
    this.offset = start;
    this.lastRubyEnd = start;
    this.previousRubyEnd = start;
  }

  appendText(text: string): void {
    this.pieces.push(text);
    this.offset += text.length;
  }

  /** Returns false, changing nothing, unless the last appended text ends with suffix. */
  replaceSuffix(suffix: string, replacement: string): boolean {
    const lastPiece = this.pieces[this.pieces.length - 1] ?? '';
    const suffixStart = this.offset - suffix.length;
    const lastMarkup = Math.max(this.lastRubyEnd, this.lastBoundary, this.explicitBaseStart ?? 0);
    if (suffix === '' || !lastPiece.endsWith(suffix) || lastMarkup > suffixStart) {
      return false;
    }
    this.pieces[this.pieces.length - 1] = lastPiece.slice(0, -suffix.length);
    this.offset = suffixStart;
    this.appendText(replacement);
    return true;
  }

  markBoundary(): void {
    if (this.offset > this.lastBoundary) {
      this.previousBoundary = this.lastBoundary;
      this.lastBoundary = this.offset;
    }
  }

  startRubyBase(): void {
    this.explicitBaseStart = this.offset;
  }

  /** Returns false if no text is available as the base. */
  addRuby(reading: string): boolean {
    const end = this.offset;
    const isImplicit = this.explicitBaseStart === null;
    const boundary = this.lastBoundary < end ? this.lastBoundary : this.previousBoundary;
    const start = this.explicitBaseStart ?? Math.max(this.lastRubyEnd, boundary);
    this.explicitBaseStart = null;
    if (start === end || reading === '') {
      return false;
    }
    const ruby: Annotation = { kind: 'ruby', side: 'right', text: reading, start, end };
    this.annotations.push(ruby);
    if (isImplicit) {
      this.implicitRubies.push(ruby);
    }
    this.previousRubyEnd = this.lastRubyEnd;
    this.lastRubyEnd = end;
    return true;
  }

  /** Returns false unless a ruby without ｜ ends at the current offset and base fits before it. */
  nameRubyBase(base: string): boolean {
    const ruby = this.implicitRubies[this.implicitRubies.length - 1];
    const isApplicable =
      ruby?.end === this.offset && base !== '' && this.offset - base.length >= this.previousRubyEnd;
    if (isApplicable) {
      this.namedBases.set(ruby, base);
    }
    return isApplicable;
  }

  /** Annotates the text from start to the current offset. */
  addAnnotation(style: AnnotationStyle, start = this.offset): void {
    this.annotations.push({ ...style, start, end: this.offset });
  }

  addBackReference(reference: Omit<BackReference, 'offset'>): void {
    this.backReferences.push({ ...reference, offset: this.offset });
  }

  build(): Paragraph {
    const { start, annotations } = this;
    const text = this.pieces.join('');
    for (const ruby of this.implicitRubies) {
      const base = this.namedBases.get(ruby);
      ruby.start =
        base && text.endsWith(base, ruby.end - start)
          ? ruby.end - base.length
          : start + findRubyBase(text, ruby.start - start, ruby.end - start);
    }
    for (const { target, style, offset, onTargetMissing } of this.backReferences) {
      const searchStart = Math.max(start, offset - TARGET_SEARCH_LENGTH);
      const range = findTarget(text.slice(searchStart - start, offset - start), target);
      if (range) {
        annotations.push({
          ...style,
          start: searchStart + range.start,
          end: searchStart + range.end,
        });
      } else {
        onTargetMissing();
      }
    }
    annotations.sort((left, right) => left.start - right.start);
    return { start, text, annotations };
  }
}
