import type { Annotation, AnnotationOf } from '../../document/types';
import { isKanji } from '../../japanese/scripts';
import { floorToPixel, getRubySize } from '../lengths';
import { Flag, type KuntenGroup, type MeasuredParagraph } from './MeasuredParagraph';

/** The numbers of characters that a line of Chinese verse can have. */
const VERSE_LENGTHS = [4, 5, 7];

/** In em: smaller than ruby, so that two okurigana stay beside their own character. */
const VERSE_MARK_SCALE = 0.4;

function isKunten(annotation: Annotation): annotation is AnnotationOf<'kunten'> {
  return annotation.kind === 'kunten';
}

function isVerse(text: string): boolean {
  const verses = text.split(/[\s、。，．]+/).filter(verse => verse !== '');
  const lengths = new Set(
    verses.map(verse => (isKanji(verse.replace(/※/g, '')) ? [...verse].length : 0)),
  );
  return lengths.size === 1 && VERSE_LENGTHS.some(length => lengths.has(length));
}

/** True if a mark would meet ruby or another annotation on its side of the column. */
function hasSideConflict({ paragraph }: MeasuredParagraph, groups: KuntenGroup[]): boolean {
  const hasOkurigana = groups.some(group => group.okurigana !== '');
  return paragraph.annotations.some(item =>
    'side' in item ? item.side === 'left' || hasOkurigana : item.kind === 'inlineNote',
  );
}

function groupMarks(measured: MeasuredParagraph, marks: AnnotationOf<'kunten'>[]): KuntenGroup[] {
  const groups = new Map<number, KuntenGroup>();
  for (const mark of marks) {
    const index = measured.getCellStart(Math.max(0, measured.getIndexRange(mark).end - 1));
    const fontSize = getRubySize(measured.sizes[index], measured.metrics.pixelRatio);
    const group = groups.get(index) ?? { index, okurigana: '', order: '', fontSize, length: 0 };
    group[mark.role] += mark.text;
    groups.set(index, group);
  }
  return [...groups.values()].filter(({ index }) => !measured.hasFlag(index, Flag.inlineNote));
}

function reserveSpaceBelow(measured: MeasuredParagraph, group: KuntenGroup): void {
  const { index, okurigana, order } = group;
  // Multiples of half the pitch keep the column to few runs.
  group.length = Math.min(
    (measured.getPitch(measured.sizes[index]) / 2) * Math.max(okurigana.length, order.length),
    measured.metrics.lineLength / 2,
  );
  measured.padCell(index, 0, group.length);
  measured.endTrims[index] = 0;
}

function reserveSpaceBeside(measured: MeasuredParagraph, group: KuntenGroup): void {
  const { extents, metrics, sizes } = measured;
  group.fontSize = floorToPixel(sizes[group.index] * VERSE_MARK_SCALE, metrics.pixelRatio);
  extents.right[group.index] += group.okurigana === '' ? 0 : group.fontSize;
  extents.left[group.index] += group.order === '' ? 0 : group.fontSize;
}

/** In prose, kunten lengthen the column. In verse they go beside it, so that characters align. */
export function measureKunten(measured: MeasuredParagraph, annotations: Annotation[]): void {
  const marks = annotations.filter(isKunten);
  if (marks.length === 0 || measured.text === '') {
    return;
  }
  const groups = groupMarks(measured, marks);
  const isBeside = isVerse(measured.text) && !hasSideConflict(measured, groups);
  for (const group of groups) {
    (isBeside ? reserveSpaceBeside : reserveSpaceBelow)(measured, group);
    measured.kuntenGroups.push(group);
  }
}
