import { FIGURE_PLACEHOLDER, getParagraphEnd } from '../document/documentText';
import type { Heading, Paragraph, ParagraphStyle, WorkDocument } from '../document/types';
import { parseLine, type ParsedLine } from './parseLine';
import { RangeStack, type OpenRange } from './RangeStack';

function isBlank({ text, annotations }: Paragraph): boolean {
  return text.trim() === '' && annotations.every(({ start, end }) => start < end);
}

/** Turns source lines into paragraphs, keeping the state that spans lines. */
export class DocumentBuilder {
  private readonly paragraphs: Paragraph[] = [];
  private readonly headings: Heading[] = [];
  private readonly unknownAnnotations: string[] = [];
  private rangeStack = new RangeStack();
  /** Applies to the next paragraph. */
  private hasPageBreak = false;
  private isPageCentred = false;
  private lastBox: { block: OpenRange; style: ParagraphStyle } | null = null;
  private lastHeadingBlock: OpenRange | undefined;
  private bodyEnd = 0;

  addLine(line: string): void {
    const { paragraphs, rangeStack, unknownAnnotations } = this;
    const start = paragraphs.length === 0 ? 0 : this.getTextEnd() + 1;
    const parsedLine = parseLine(line, { start, rangeStack, unknownAnnotations });
    if (parsedLine.pageBreak === 'before') {
      this.breakPage();
    }
    this.isPageCentred ||= parsedLine.layout.isPageCentred === true;
    if (!(parsedLine.hasMarker && isBlank(parsedLine.paragraph))) {
      this.addParagraph(parsedLine);
    }
    if (parsedLine.pageBreak === 'after') {
      this.breakPage();
    }
  }

  /** Closes every open block; the lines that follow are the colophon. */
  endBody(): void {
    const { paragraphs } = this;
    while (paragraphs.length > 0 && isBlank(paragraphs[paragraphs.length - 1])) {
      paragraphs.pop();
    }
    if (paragraphs.length === 0) {
      paragraphs.push({ start: 0, text: '', annotations: [] });
    }
    this.bodyEnd = this.getTextEnd();
    this.rangeStack = new RangeStack();
    this.breakPage();
  }

  build(headerLines: string[]): WorkDocument {
    const { paragraphs, bodyEnd, unknownAnnotations } = this;
    const headings = this.headings.filter(heading => heading.offset < bodyEnd);
    return { headerLines, paragraphs, bodyEnd, headings, unknownAnnotations };
  }

  private getTextEnd(): number {
    return getParagraphEnd(this.paragraphs[this.paragraphs.length - 1]);
  }

  private breakPage(): void {
    this.hasPageBreak = this.paragraphs.length > 0;
    this.isPageCentred = false;
  }

  private addParagraph({ paragraph, layout, boxedBlock, headingBlock }: ParsedLine): void {
    const style: ParagraphStyle = {};
    for (const name of ['firstLineIndent', 'wrappedLineIndent', 'maxLineLength'] as const) {
      if (layout[name]) {
        style[name] = layout[name];
      }
    }
    if (this.hasPageBreak) {
      style.hasPageBreakBefore = true;
    }
    if (this.isPageCentred) {
      style.isPageCentred = true;
    }
    if (boxedBlock) {
      this.extendBox(boxedBlock, style);
    }
    this.hasPageBreak = false;
    this.paragraphs.push(Object.keys(style).length > 0 ? { ...paragraph, style } : paragraph);
    this.addHeadings(paragraph, headingBlock);
  }

  private extendBox(block: OpenRange, style: ParagraphStyle): void {
    if (this.lastBox?.block === block) {
      const previousStyle = this.lastBox.style;
      previousStyle.boxPosition = previousStyle.boxPosition === 'only' ? 'first' : 'middle';
      style.boxPosition = 'last';
    } else {
      style.boxPosition = 'only';
    }
    this.lastBox = { block, style };
  }

  private addHeadings(paragraph: Paragraph, headingBlock: OpenRange | undefined): void {
    for (const annotation of paragraph.annotations) {
      if (annotation.kind !== 'heading') {
        continue;
      }
      const text = paragraph.text
        .slice(annotation.start - paragraph.start, annotation.end - paragraph.start)
        .replaceAll(FIGURE_PLACEHOLDER, '')
        .trim();
      const lastHeading = this.headings[this.headings.length - 1];
      if (headingBlock && headingBlock === this.lastHeadingBlock) {
        lastHeading.text = `${lastHeading.text}\u3000${text}`.trim();
      } else {
        this.headings.push({ offset: annotation.start, level: annotation.level, text });
      }
      this.lastHeadingBlock = headingBlock;
    }
  }
}
