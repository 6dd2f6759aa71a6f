import { getBodyParagraphs, getBodyText, getReadings } from '../../src/lib/document/documentText';
import { readSource, type Source } from '../shared/readSource';

export function handleRequest(source: Source) {
  const document = readSource(source);
  const readings = getReadings(getBodyParagraphs(document));
  return {
    text: getBodyText(document),
    rubies: readings.map(({ start, end, text }) => ({ start, end, reading: text })),
    headings: document.headings.map(({ level, text }) => ({ level, text })),
    unknownAnnotations: document.unknownAnnotations,
  };
}
