export interface WorkSections {
  headerLines: string[];
  bodyLines: string[];
  colophonLines: string[];
}

const MAX_HEADER_LINE_COUNT = 12;
const MAX_LEGEND_START = 12;
const MAX_LEGEND_LINE_COUNT = 80;
const COLOPHON_SEARCH_LINE_COUNT = 40;

const RULE_PATTERN = /^[-=]{8,}\s*$/;
const NAME_PATTERN = /^[^\s、。［「]{2,12}$/;
const LEGEND_LINE_PATTERN =
  /^[［【].{0,20}(?:表記|記号).{0,20}[］】]|^(?:《》|［＃］|｜|〔〕|〳〵)\s*[：:]/;
const IRREGULAR_COLOPHON_PATTERN =
  /^[-=\s]*(?:(?:翻訳の)?[底定]本(?:の親本|・初出)?[「『:：]|(?:テキスト)?入力者?[:：]|入力者注$)/;

function isBlank(line: string | undefined): boolean {
  return line?.trim() === '';
}

function isBodyEndMarker(line: string): boolean {
  return line.trim() === '［＃本文終わり］';
}

function trimBlankLines(lines: string[]): string[] {
  let end = lines.length;
  while (isBlank(lines[end - 1])) {
    end -= 1;
  }
  const start = lines.findIndex(line => !isBlank(line));
  return lines.slice(start, end);
}

function findHeaderEnd(lines: string[]): number {
  const end = lines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .findIndex(line => isBlank(line) || RULE_PATTERN.test(line));
  const hasDetachedAuthor = end === 1 && NAME_PATTERN.test(lines[2] ?? '') && isBlank(lines[3]);
  return hasDetachedAuthor ? 3 : Math.max(end, 1);
}

/** A rule can also open the body, so the legend is found by its title or its first entry. */
function removeLegend(lines: string[]): string[] {
  const openingLines = lines.slice(0, MAX_LEGEND_LINE_COUNT);
  const firstIndex = openingLines.findIndex(line => LEGEND_LINE_PATTERN.test(line));
  const end = openingLines.findIndex(
    (line, index) => index > firstIndex && RULE_PATTERN.test(line),
  );
  if (firstIndex < 0 || firstIndex > MAX_LEGEND_START || end < 0) {
    return lines;
  }
  const precedingLines = trimBlankLines(lines.slice(0, firstIndex));
  if (RULE_PATTERN.test(precedingLines[precedingLines.length - 1] ?? '')) {
    precedingLines.pop();
  }
  return precedingLines.concat(lines.slice(end + 1));
}

function findColophonStart(lines: string[]): number {
  const markerIndex = lines.findIndex(isBodyEndMarker);
  const start = markerIndex >= 0 ? markerIndex : lines.findIndex(line => line.startsWith('底本：'));
  if (start >= 0) {
    return start;
  }
  const searchStart = Math.max(0, lines.length - COLOPHON_SEARCH_LINE_COUNT);
  const index = lines.slice(searchStart).findIndex(line => IRREGULAR_COLOPHON_PATTERN.test(line));
  return index >= 0 ? searchStart + index : lines.length;
}

/** Divides an archive file's lines into its sections, without the legend of symbols. */
export function splitSections(fileLines: string[]): WorkSections {
  const lines = trimBlankLines(fileLines);
  const headerEnd = findHeaderEnd(lines);
  const textLines = removeLegend(trimBlankLines(lines.slice(headerEnd)));
  const colophonStart = findColophonStart(textLines);
  return {
    headerLines: lines.slice(0, headerEnd).filter(line => !isBlank(line)),
    bodyLines: trimBlankLines(textLines.slice(0, colophonStart)),
    colophonLines: trimBlankLines(
      textLines.slice(colophonStart).filter(line => !isBodyEndMarker(line)),
    ),
  };
}
