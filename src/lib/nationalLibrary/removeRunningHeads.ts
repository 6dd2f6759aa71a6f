import type { OcrLine } from './readFrame';

const NUMERAL_PATTERN = /[0-9０-９〇○一二三四五六七八九十百（）ー―-]/g;
const MIN_INDENT = 1.5;
const MAX_LENGTH = 20;
const MAX_SMALL_SCALE = 0.85;
const MAX_BODY_SCALE = 1.15;
/** A title that stands in the margin of this many frames is a running head. */
const MIN_REPEAT_COUNT = 3;

function getTitle(line: OcrLine): string {
  return line.text.replace(NUMERAL_PATTERN, '');
}

/** A vertical running head or page number is a short, indented first or last line of its frame. */
function listCandidates(lines: OcrLine[]): OcrLine[] {
  return lines.filter(
    (line, index) =>
      (index === 0 || index === lines.length - 1) &&
      line.indent >= MIN_INDENT &&
      line.text.length <= MAX_LENGTH,
  );
}

/** Returns the lines of all frames, without the running heads and page numbers in side margins. */
export function removeRunningHeads(frames: OcrLine[][]): OcrLine[] {
  const candidates = frames.flatMap(listCandidates);
  const titleCounts = new Map<string, number>();
  for (const title of candidates.map(getTitle)) {
    titleCounts.set(title, (titleCounts.get(title) ?? 0) + 1);
  }

  const isMarginal = (line: OcrLine): boolean => {
    const title = getTitle(line);
    if (title === '') {
      // A section number stands near the top, a page number in the lower half.
      return line.indent > line.bottomSpace;
    }
    const isRepeated = (titleCounts.get(title) ?? 0) >= MIN_REPEAT_COUNT;
    const hasPageNumber = title !== line.text && line.scale <= MAX_SMALL_SCALE;
    return hasPageNumber || (isRepeated && line.scale <= MAX_BODY_SCALE);
  };
  const marginalLines = new Set(candidates.filter(isMarginal));
  return frames.flat().filter(line => !marginalLines.has(line));
}
