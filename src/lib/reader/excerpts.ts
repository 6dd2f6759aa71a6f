import { FIGURE_PLACEHOLDER } from '../document/documentText';

const SPLIT_SURROGATE_PATTERN = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;
const FIGURE_PATTERN = new RegExp(FIGURE_PLACEHOLDER, 'g');

export function removeFigures(text: string): string {
  return text.replace(FIGURE_PATTERN, '');
}

/** Makes a slice of base text printable on one line. */
export function formatExcerpt(text: string): string {
  return removeFigures(text.replace(SPLIT_SURROGATE_PATTERN, '')).replace(/\s+/g, ' ');
}
