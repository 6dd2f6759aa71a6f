import type { TextRange } from '../../document/types';

/** pattern must have the g flag and must not match ''. */
export function visitMatches(
  text: string,
  pattern: RegExp,
  visit: (range: TextRange) => void,
): void {
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    visit({ start: match.index, end: pattern.lastIndex });
  }
}
