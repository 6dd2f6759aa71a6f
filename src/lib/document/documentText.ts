import type { Annotation, AnnotationOf, Paragraph, WorkDocument } from './types';

/** Stands for a figure in the base text. */
export const FIGURE_PLACEHOLDER = '\uFFFC';

// Dropping low surrogates counts a surrogate pair once.
const UNCOUNTED_PATTERN = /[\s\uFFFC\uDC00-\uDFFF]+/g;

export function getParagraphEnd(paragraph: Paragraph): number {
  return paragraph.start + paragraph.text.length;
}

export function joinParagraphs(paragraphs: Paragraph[]): string {
  return paragraphs.map(paragraph => paragraph.text).join('\n');
}

export function getBodyParagraphs({ paragraphs, bodyEnd }: WorkDocument): Paragraph[] {
  return paragraphs.filter(paragraph => paragraph.start <= bodyEnd);
}

export function getBodyText(document: WorkDocument): string {
  return joinParagraphs(getBodyParagraphs(document));
}

/** Counts code points, without white space and figures. */
export function countCharacters(paragraphs: Paragraph[]): number {
  return joinParagraphs(paragraphs).replace(UNCOUNTED_PATTERN, '').length;
}

export function getAnnotations<Kind extends Annotation['kind']>(
  paragraphs: Paragraph[],
  kind: Kind,
): AnnotationOf<Kind>[] {
  return paragraphs.flatMap(paragraph =>
    paragraph.annotations.filter(
      (annotation): annotation is AnnotationOf<Kind> => annotation.kind === kind,
    ),
  );
}

/** Returns the right-side ruby; left-side ruby is a gloss or a second reading. */
export function getReadings(paragraphs: Paragraph[]): AnnotationOf<'ruby'>[] {
  return getAnnotations(paragraphs, 'ruby').filter(ruby => ruby.side === 'right');
}
