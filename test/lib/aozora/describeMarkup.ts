import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { getBodyText } from '../../../src/lib/document/documentText';

/** Parses markup, and gives each annotation the text that it covers in place of its offsets. */
export function describeMarkup(markup: string) {
  const document = parseMarkup(markup);
  const text = getBodyText(document);
  return {
    text,
    annotations: document.paragraphs
      .flatMap(paragraph => paragraph.annotations)
      .map(({ start, end, ...style }) => ({ base: text.slice(start, end), ...style })),
    styles: document.paragraphs.map(paragraph => paragraph.style),
    headings: document.headings,
    unknownAnnotations: document.unknownAnnotations,
  };
}
