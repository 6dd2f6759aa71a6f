import type { AnnotationStyle, Side } from '../document/types';
import { isEditorialNote } from './isEditorialNote';
import { parseAttributes, type Attribute } from './parseAttributes';
import { getNoteText, getPlainText } from './plainText';
import { resolveGaiji } from './resolveGaiji';

/** Text before the annotation. With firstText, the range reaches back to that text. */
export interface Target {
  text: string;
  firstText?: string;
}

export type Command =
  | { type: 'styleTarget'; target: Target; style: AnnotationStyle }
  | { type: 'replaceTarget'; target: Target; replacement: string }
  /** Corrects the extent of the ruby that ends at the current offset. */
  | { type: 'nameRubyBase'; base: string }
  /** An annotation with an empty range at the current offset. */
  | { type: 'insertMark'; style: AnnotationStyle }
  | { type: 'insertFigure'; style: AnnotationStyle }
  /** A range that is not a block ends with its line at the latest. */
  | { type: 'openRange'; attributes: Attribute[]; isBlock: boolean }
  | { type: 'closeRange'; keys: string[]; style?: AnnotationStyle }
  | { type: 'breakPage' }
  | { type: 'breakRow' };

type AnnotationParser = (content: string) => Command[] | null;

const ORDER_MARK_PATTERN = /^(?:[一二三四五六七八九十上中下甲乙丙丁天地人][レ一二]?|レ)$/;
const OKURIGANA_PATTERN = /^（([^（）]+)）$/;
const FIGURE_PATTERN = /（([\w-]+\.png)(?:、横(\d*)×縦(\d*))?）入る。?$/;
const CAPTIONED_FIGURE_PATTERN = /^「(.+)」のキャプション付きの/;
const PAGE_BREAK_PATTERN = /^改(?:ページ|頁|丁|段|見開き右?)(?:、(.+))?$/;
const SIDE_TEXT_PATTERN = /^「(.+)」(に|の左に)(?:「(.+)」|(ママ))の?(ルビ|注記|傍記)$/;
const SIDE_TEXT_END_PATTERN = /^(左に)?「(.+)」の(ルビ|注記)付き終わり$/;
const RUBY_BASE_PATTERN = /^ルビは「([^「」]+)」に(?:かかる|付く)$/;
const TARGET_PATTERN = /^「(.+)」(?:の部分)?(?:[はに]|まで|の(?=左に))?([^「」]+)」?$/;
const UNQUOTED_TARGET_PATTERN = /^(（[^（）]+）)は([^「」]+)$/;
const CLAUSE_SEPARATOR_PATTERN = /、(?=「)/;
const TARGET_SPAN_PATTERN = /^(.+)」(?:〜|から)「(.+)$/;
const TARGET_PART_PATTERN = /^.+」内?の「(.+)$/;
const BLOCK_START_PATTERN = /^(?:ここから|ここより|これより)、?/;
const RANGE_END_PATTERN = /(?:終わり|終り|おわり|ここまで)」?$/;
const RANGE_WORD_PATTERN =
  /ここから|ここより|これより|ここで|この行は?|終わり|終り|おわり|ここまで|[「」]/g;

function createNote(content: string): Command {
  return { type: 'insertMark', style: { kind: 'editorialNote', text: getNoteText(content) } };
}

function createSideText(name: string, side: Side, markup: string): AnnotationStyle {
  return { kind: name === 'ルビ' ? 'ruby' : 'sideNote', side, text: getPlainText(markup) };
}

function parseTarget(markup: string): Target {
  const span = TARGET_SPAN_PATTERN.exec(markup);
  if (span) {
    return { firstText: getPlainText(span[1]), text: getPlainText(span[2]) };
  }
  return { text: getPlainText(TARGET_PART_PATTERN.exec(markup)?.[1] ?? markup) };
}

const parseKunten: AnnotationParser = content => {
  if (ORDER_MARK_PATTERN.test(content)) {
    return [{ type: 'insertMark', style: { kind: 'kunten', role: 'order', text: content } }];
  }
  const match = OKURIGANA_PATTERN.exec(content);
  if (!match) {
    return null;
  }
  const text = getPlainText(match[1]);
  return [{ type: 'insertMark', style: { kind: 'kunten', role: 'okurigana', text } }];
};

export const parseFigure: AnnotationParser = content => {
  const match = FIGURE_PATTERN.exec(content);
  if (!match) {
    return null;
  }
  const [, fileName, width, height] = match;
  const subject = content.slice(0, match.index);
  const description = getPlainText(CAPTIONED_FIGURE_PATTERN.exec(subject)?.[1] ?? subject);
  const size = Number(width) && Number(height) ? { width: +width, height: +height } : {};
  return [{ type: 'insertFigure', style: { kind: 'figure', fileName, description, ...size } }];
};

const parseBreak: AnnotationParser = content => {
  if (content === '改行') {
    return [{ type: 'breakRow' }];
  }
  const match = PAGE_BREAK_PATTERN.exec(content);
  return match && [{ type: 'breakPage' }, ...(parseRangeMarker(match[1] ?? '') ?? [])];
};

const parseSideText: AnnotationParser = content => {
  const reference = SIDE_TEXT_PATTERN.exec(content);
  if (reference) {
    const [, target, particle, quotedText, bareText, name] = reference;
    const side = particle === 'に' ? 'right' : 'left';
    const style = createSideText(name, side, quotedText ?? bareText);
    return [{ type: 'styleTarget', target: { text: getPlainText(target) }, style }];
  }
  const rangeEnd = SIDE_TEXT_END_PATTERN.exec(content);
  if (!rangeEnd) {
    return null;
  }
  const [, leftPrefix, text, name] = rangeEnd;
  const style = createSideText(name, leftPrefix ? 'left' : 'right', text);
  return [{ type: 'closeRange', keys: [name], style }];
};

const parseRubyBase: AnnotationParser = content => {
  const match = RUBY_BASE_PATTERN.exec(content);
  return match && [{ type: 'nameRubyBase', base: getPlainText(match[1]) }];
};

const parseBackReference: AnnotationParser = content => {
  const match = TARGET_PATTERN.exec(content) ?? UNQUOTED_TARGET_PATTERN.exec(content);
  if (!match) {
    return null;
  }
  const target = parseTarget(match[1]);
  const { attributes, isComplete } = parseAttributes(match[2]);
  const commands = attributes.flatMap(({ style }): Command[] =>
    style ? [{ type: 'styleTarget', target, style }] : [],
  );
  if (commands.length > 0) {
    return isComplete ? commands : [...commands, createNote(content)];
  }
  const replacement = content.includes('底本') ? null : resolveGaiji(match[2]);
  return replacement ? [{ type: 'replaceTarget', target, replacement }] : null;
};

/** Reads 「Ａ１」は縦中横、「１」は下付き小文字 as two back references. */
const parseClauses: AnnotationParser = content => {
  const clauses = content.split(CLAUSE_SEPARATOR_PATTERN);
  const commands = clauses.length > 1 ? clauses.map(parseBackReference) : [null];
  return commands.every(clauseCommands => clauseCommands !== null) ? commands.flat() : null;
};

const parseRangeMarker: AnnotationParser = content => {
  const { attributes, isComplete } = parseAttributes(content.replace(RANGE_WORD_PATTERN, ''));
  if (attributes.length === 0) {
    return null;
  }
  if (RANGE_END_PATTERN.test(content)) {
    return [{ type: 'closeRange', keys: attributes.map(attribute => attribute.key) }];
  }
  const isBlock = BLOCK_START_PATTERN.test(content);
  const command: Command = { type: 'openRange', attributes, isBlock };
  return isComplete || isBlock ? [command] : [command, createNote(content)];
};

const parseEditorialNote: AnnotationParser = content =>
  isEditorialNote(content) ? [createNote(content)] : null;

const PARSERS = [
  parseKunten,
  parseFigure,
  parseBreak,
  parseSideText,
  parseRubyBase,
  parseClauses,
  parseBackReference,
  parseRangeMarker,
  parseEditorialNote,
];

/** Interprets the text between ［＃ and ］. Returns null if its form is not known. */
export function parseAnnotation(content: string): Command[] | null {
  const trimmedContent = content.trim();
  for (const parse of PARSERS) {
    const commands = parse(trimmedContent);
    if (commands) {
      return commands;
    }
  }
  return null;
}
