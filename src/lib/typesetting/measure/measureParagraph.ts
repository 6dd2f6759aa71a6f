import type { Annotation, Paragraph } from '../../document/types';
import type { TextMetrics } from '../types';
import { applyStyles } from './applyStyles';
import { measureCells } from './measureCells';
import { MeasuredParagraph, type SideAnnotation } from './MeasuredParagraph';
import { measureInlineObjects } from './measureInlineObjects';
import { measureKunten } from './measureKunten';
import { measurePunctuation } from './measurePunctuation';
import { measureSideAnnotations } from './measureSideAnnotations';

function isSideAnnotation(annotation: Annotation): annotation is SideAnnotation {
  return 'side' in annotation && annotation.kind !== 'smallText';
}

/** Computes the length and width of every character, before the text is broken into lines. */
export function measureParagraph(paragraph: Paragraph, metrics: TextMetrics): MeasuredParagraph {
  const measured = new MeasuredParagraph(paragraph, metrics);
  const inlineAnnotations = paragraph.annotations.filter(item => !isSideAnnotation(item));
  applyStyles(measured, inlineAnnotations);
  measureCells(measured, inlineAnnotations);
  if (!measured.isDiagram) {
    measurePunctuation(measured);
  }
  measureInlineObjects(measured, inlineAnnotations);
  measureKunten(measured, inlineAnnotations);
  measureSideAnnotations(measured, paragraph.annotations.filter(isSideAnnotation));
  return measured;
}
