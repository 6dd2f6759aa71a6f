import { FIGURE_PLACEHOLDER } from '../document/documentText';
import type { AnnotationStyle, Paragraph, ParagraphStyle } from '../document/types';
import { isMissingIdeograph } from '../typesetting/fonts';
import { ParagraphBuilder } from './ParagraphBuilder';
import { parseAnnotation, parseFigure, type Command } from './parseAnnotation';
import { getNoteText, getPlainText } from './plainText';
import { getRangeStyles, type OpenRange, type RangeStack } from './RangeStack';
import { GAIJI_PLACEHOLDER, resolveGaiji } from './resolveGaiji';
import { tokenizeLine, type Token } from './tokenizeLine';

export interface ParsedLine {
  paragraph: Paragraph;
  layout: ParagraphStyle;
  boxedBlock?: OpenRange;
  headingBlock?: OpenRange;
  hasMarker: boolean;
  pageBreak?: 'before' | 'after';
}

export interface LineContext {
  start: number;
  rangeStack: RangeStack;
  unknownAnnotations: string[];
}

class LineParser {
  private readonly builder: ParagraphBuilder;
  private readonly rangeStack: RangeStack;
  private readonly line: Omit<ParsedLine, 'paragraph'> = {
    layout: {},
    hasMarker: false,
  };

  constructor(private readonly context: LineContext) {
    this.builder = new ParagraphBuilder(context.start);
    this.rangeStack = context.rangeStack;
    this.readBlockState();
  }

  parseToken({ type, content }: Token): void {
    if (type === 'text') {
      this.builder.appendText(content);
    } else if (type === 'ruby') {
      const reading = getPlainText(content);
      if (!this.builder.addRuby(reading)) {
        this.builder.appendText(`《${reading}》`);
      }
    } else if (type === 'baseStart') {
      this.builder.startRubyBase();
    } else if (type === 'gaiji') {
      this.parseGaiji(content);
    } else {
      this.runCommands(parseAnnotation(content), content);
    }
  }

  finishLine(): ParsedLine {
    const { builder, rangeStack, line } = this;
    if (rangeStack.ranges.length > 0) {
      Object.assign(line.layout, rangeStack.getLayout(false));
      // A marker that is alone on its line applies to the next line.
      const isMarkerOnly = line.hasMarker && builder.offset === builder.start;
      for (const range of isMarkerOnly ? [] : rangeStack.closeLineRanges()) {
        // Older files put a marker such as 地付き after the text that it applies to.
        this.annotateRange(range.start === builder.offset ? { ...range, start: 0 } : range);
      }
      rangeStack.ranges.forEach(range => this.annotateRange(range));
    }
    return { ...line, paragraph: builder.build() };
  }

  /** A block marker affects its own line only if it comes before the text. */
  private readBlockState(): void {
    const { builder, rangeStack, line } = this;
    if (builder.offset === builder.start) {
      line.layout = rangeStack.getLayout(true);
      line.boxedBlock = rangeStack.findBlock('box');
      line.headingBlock = rangeStack.findBlock('heading');
    }
  }

  private parseGaiji(description: string): void {
    const character = resolveGaiji(description);
    const figureCommands = character === null ? parseFigure(description) : null;
    if (character !== null && !isMissingIdeograph(character)) {
      this.builder.appendText(character);
    } else if (figureCommands) {
      this.runCommands(figureCommands, description);
    } else {
      const text = getNoteText(description);
      this.appendPlaceholder(character ?? GAIJI_PLACEHOLDER, { kind: 'gaijiDescription', text });
    }
  }

  private runCommands(commands: Command[] | null, content: string): void {
    if (commands) {
      commands.forEach(command => this.runCommand(command, content));
    } else {
      this.builder.appendText(this.logAnnotation(content));
    }
    this.builder.markBoundary();
  }

  private runCommand(command: Command, content: string): void {
    const { builder, rangeStack, line } = this;
    switch (command.type) {
      case 'styleTarget':
        builder.addBackReference({ ...command, onTargetMissing: () => this.keepAsNote(content) });
        break;
      case 'replaceTarget':
        if (!builder.replaceSuffix(command.target.text, command.replacement)) {
          this.keepAsNote(content);
        }
        break;
      case 'nameRubyBase':
        if (!builder.nameRubyBase(command.base)) {
          this.addNote(content);
        }
        break;
      case 'insertMark':
        builder.addAnnotation(command.style);
        break;
      case 'insertFigure':
        this.appendPlaceholder(FIGURE_PLACEHOLDER, command.style);
        break;
      case 'openRange': {
        const { attributes, isBlock } = command;
        this.endRanges(rangeStack.openRange({ attributes, isBlock, start: builder.offset }));
        break;
      }
      case 'closeRange': {
        const closedRanges = rangeStack.closeRanges(command.keys);
        if (closedRanges.length === 0) {
          this.logAnnotation(content);
        }
        this.endRanges(closedRanges, command.style);
        break;
      }
      case 'breakPage':
        line.hasMarker = true;
        line.pageBreak = builder.offset === builder.start ? 'before' : 'after';
        break;
      case 'breakRow': {
        const noteRange = rangeStack.findRange('inlineNote');
        if (noteRange) {
          noteRange.rowBreakOffset ??= builder.offset;
        }
        break;
      }
    }
  }

  private endRanges(ranges: OpenRange[], endMarkerStyle?: AnnotationStyle): void {
    ranges.forEach(range => this.annotateRange(range, endMarkerStyle));
    this.line.hasMarker = true;
    this.readBlockState();
  }

  private annotateRange(range: OpenRange, endMarkerStyle?: AnnotationStyle): void {
    const start = Math.max(range.start, this.builder.start);
    if (start < this.builder.offset) {
      const styles = endMarkerStyle ? [endMarkerStyle] : getRangeStyles(range);
      styles.forEach(style => this.builder.addAnnotation(style, start));
    }
    range.rowBreakOffset = undefined;
  }

  private appendPlaceholder(placeholder: string, style: AnnotationStyle): void {
    const start = this.builder.offset;
    this.builder.appendText(placeholder);
    this.builder.addAnnotation(style, start);
  }

  private keepAsNote(content: string): void {
    this.logAnnotation(content);
    this.addNote(content);
  }

  private addNote(content: string): void {
    this.builder.addAnnotation({ kind: 'editorialNote', text: getNoteText(content) });
  }

  /** Returns the annotation as plain text. */
  private logAnnotation(content: string): string {
    const text = `［＃${getNoteText(content)}］`;
    this.context.unknownAnnotations.push(text);
    return text;
  }
}

/** Parses one source line, and updates the open ranges and the log in context. */
export function parseLine(line: string, context: LineContext): ParsedLine {
  const parser = new LineParser(context);
  for (const token of tokenizeLine(line)) {
    parser.parseToken(token);
  }
  return parser.finishLine();
}
