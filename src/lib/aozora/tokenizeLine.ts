import { assertWithinLimit, WORK_LIMITS } from '../document/limits';

export interface Token {
  /** A baseStart is a ｜ that a ruby follows; any other ｜ is text. */
  type: 'text' | 'baseStart' | 'ruby' | 'annotation' | 'gaiji';
  /** The markup between the token's delimiters. */
  content: string;
}

const MARKUP_START_PATTERN = /[｜《※［]/;
const DELIMITER_PATTERN = /[｜《》]|※?［＃?/g;
const BRACKET_PATTERN = /［＃?|］/g;
/** What makes ※［…］ without ＃ a gaiji: a quoted shape, a code or a page reference. */
const GAIJI_DESCRIPTION_PATTERN = /^「.+」|\d-/;

/** Returns the index of the ］ that closes the annotation whose content starts at contentStart, or -1. */
function findClosingBracket(line: string, contentStart: number, nestsPlainBrackets: boolean) {
  let depth = 1;
  BRACKET_PATTERN.lastIndex = contentStart;
  for (let match = BRACKET_PATTERN.exec(line); match; match = BRACKET_PATTERN.exec(line)) {
    if (match[0] === '］') {
      depth -= 1;
    } else if (nestsPlainBrackets || match[0] === '［＃') {
      depth += 1;
    }
    if (depth === 0) {
      return match.index;
    }
    if (nestsPlainBrackets && depth > WORK_LIMITS.nestingDepth) {
      return -1;
    }
    assertWithinLimit('nestingDepth', depth);
  }
  return -1;
}

/** Returns the token that opener begins, or null if the opener is ordinary text. */
function readBracketedToken(line: string, opener: string, contentStart: number): Token | null {
  if (opener === '［') {
    return null;
  }
  // An annotation can quote a ［ that has no partner.
  let end = findClosingBracket(line, contentStart, true);
  if (end < 0 && opener !== '※［') {
    end = findClosingBracket(line, contentStart, false);
  }
  const content = line.slice(contentStart, end);
  if (end < 0 || (opener === '※［' && !GAIJI_DESCRIPTION_PATTERN.test(content))) {
    return null;
  }
  assertWithinLimit('annotationLength', content.length);
  return { type: opener === '［＃' ? 'annotation' : 'gaiji', content };
}

export function hasMarkup(line: string): boolean {
  return MARKUP_START_PATTERN.test(line);
}

/** Splits one source line. Unbalanced delimiters stay as text. */
export function tokenizeLine(line: string): Token[] {
  const tokens: Token[] = [];
  let textStart = 0;
  let lastBar: Token | null = null;
  let openRuby: { tokenIndex: number; contentStart: number } | null = null;

  const flushText = (end: number) => {
    if (end > textStart) {
      tokens.push({ type: 'text', content: line.slice(textStart, end) });
    }
    textStart = end;
  };

  DELIMITER_PATTERN.lastIndex = 0;
  for (let match = DELIMITER_PATTERN.exec(line); match; match = DELIMITER_PATTERN.exec(line)) {
    const delimiter = match[0];
    const delimiterEnd = match.index + delimiter.length;
    if (delimiter === '《') {
      flushText(match.index);
      openRuby = { tokenIndex: tokens.length, contentStart: delimiterEnd };
    } else if (delimiter === '》') {
      const content = openRuby ? line.slice(openRuby.contentStart, match.index) : '';
      if (openRuby && content !== '' && content.length <= WORK_LIMITS.annotationLength) {
        tokens.length = openRuby.tokenIndex;
        tokens.push({ type: 'ruby', content });
        textStart = delimiterEnd;
        if (lastBar) {
          lastBar.type = 'baseStart';
          lastBar = null;
        }
      }
      openRuby = null;
    } else if (delimiter === '｜') {
      flushText(match.index);
      flushText(delimiterEnd);
      lastBar = tokens[tokens.length - 1];
    } else {
      const token = readBracketedToken(line, delimiter, delimiterEnd);
      if (token) {
        flushText(match.index);
        tokens.push(token);
        textStart = delimiterEnd + token.content.length + 1;
        DELIMITER_PATTERN.lastIndex = textStart;
      }
    }
  }
  flushText(line.length);
  return tokens;
}
