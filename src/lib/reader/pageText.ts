import { countCharacters } from '../document/documentText';
import type { Paragraph } from '../document/types';
import type { Page } from '../typesetting/types';

export function countPageCharacters({ paragraphs, start, end }: Page): number {
  return countCharacters(
    paragraphs.map(paragraph => ({
      ...paragraph,
      text: paragraph.text.slice(Math.max(0, start - paragraph.start), end - paragraph.start),
    })),
  );
}

/** offset must be on the page. */
export function findPageParagraph({ paragraphs }: Page, offset: number): Paragraph {
  return paragraphs.filter(paragraph => paragraph.start <= offset).at(-1) ?? paragraphs[0];
}
