import { getColumnText, getColumnX, groupColumns, type Column } from './groupColumns';
import { getMedianByArea, getPitch, type OcrBox } from './ocrBoxes';
import { getColumnRubies, separateRuby, type ColumnRuby } from './ocrRuby';
import { splitTiers } from './splitTiers';

export interface OcrLine {
  text: string;
  rubies: ColumnRuby[];
  headnotes: string[];
  /** The space above and below the line, in characters. */
  indent: number;
  bottomSpace: number;
  /** The character size relative to the frame's body text. */
  scale: number;
}

/** The top and bottom of a full line of body text. */
interface TextArea {
  top: number;
  bottom: number;
}

const MIN_BODY_SCALE = 0.85;
const HORIZONTAL_ASPECT_RATIO = 1.3;
/** How many columns on each side show where a rotated page's text area lies. */
const NEIGHBOUR_COUNT = 3;
/** Rotation moves the text area by less than this many characters across a frame. */
const MAX_AREA_DRIFT = 1.5;
/** With fewer columns, a frame does not show where its margins are. */
const MIN_AREA_COLUMN_COUNT = 4;
const MIN_HEADNOTE_LENGTH = 4;
/** In widths of body text. */
const MAX_HEADNOTE_COLUMN_DISTANCE = 1.3;

/** Running heads and page numbers are often set horizontally; body text never is. */
function isHorizontal({ text, width, top, bottom }: OcrBox): boolean {
  return text.length > 1 && width > (bottom - top) * HORIZONTAL_ASPECT_RATIO;
}

/** Takes the second most extreme column at each end, since one can include a stray mark. */
function findTextArea(columns: Column[]): TextArea {
  const rank = columns.length >= MIN_AREA_COLUMN_COUNT ? 1 : 0;
  return {
    top: columns.map(column => column.top).sort((left, right) => left - right)[rank],
    bottom: columns.map(column => column.bottom).sort((left, right) => right - left)[rank],
  };
}

function getIndent(columns: Column[], index: number, area: TextArea, pitch: number): number {
  const nearbyTops = columns
    .slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT + 1)
    .map(column => column.top);
  const localTop = Math.min(...nearbyTops);
  const top = Math.abs(localTop - area.top) < pitch * MAX_AREA_DRIFT ? localTop : area.top;
  return Math.max(0, (columns[index].top - top) / pitch);
}

/** Joins neighbouring columns of the top margin into notes, each with the x of its first column. */
function readHeadnotes(boxes: OcrBox[], bodyWidth: number): { text: string; x: number }[] {
  const notes: { text: string; x: number }[] = [];
  let previousX = Infinity;
  for (const column of groupColumns(
    boxes,
    getMedianByArea(boxes, box => box.width),
  )) {
    const x = getColumnX(column);
    if (previousX - x > bodyWidth * MAX_HEADNOTE_COLUMN_DISTANCE) {
      notes.push({ text: '', x });
    }
    notes[notes.length - 1].text += getColumnText(column);
    previousX = x;
  }
  return notes.filter(note => note.text.length >= MIN_HEADNOTE_LENGTH);
}

function readTier(boxes: OcrBox[]): OcrLine[] {
  const bodyWidth = getMedianByArea(boxes, box => box.width);
  const { textBoxes, rubyBoxes } = separateRuby(boxes, bodyWidth);
  const pitch = getMedianByArea(textBoxes, getPitch);
  const bodyBoxes = textBoxes.filter(box => getPitch(box) >= pitch * MIN_BODY_SCALE);
  // A single character has no reliable pitch, and can be part of a horizontal running head.
  const areaColumns = groupColumns(
    bodyBoxes.filter(box => box.text.length > 1),
    bodyWidth,
  );
  if (areaColumns.length === 0) {
    return [];
  }
  const area = findTextArea(areaColumns);
  const hasMargins = areaColumns.length >= MIN_AREA_COLUMN_COUNT;
  const isAbove = (box: OcrBox) => hasMargins && box.bottom < area.top;
  const isBelow = (box: OcrBox) => hasMargins && box.top > area.bottom + pitch / 2;

  const columns = groupColumns(
    textBoxes.filter(box => !isAbove(box) && !isBelow(box)),
    bodyWidth,
  );
  const lines = columns.map((column, index): OcrLine => ({
    text: getColumnText(column),
    rubies: getColumnRubies(column, rubyBoxes),
    headnotes: [],
    indent: getIndent(columns, index, area, pitch),
    bottomSpace: (area.bottom - column.bottom) / pitch,
    scale: getMedianByArea(column.boxes, getPitch) / pitch,
  }));
  const headnoteBoxes = textBoxes.filter(box => isAbove(box) && box.text.length > 1);
  for (const { text, x } of readHeadnotes(headnoteBoxes, bodyWidth)) {
    const index = columns.findIndex(column => getColumnX(column) < x + bodyWidth);
    lines[index < 0 ? lines.length - 1 : index].headnotes.push(text);
  }
  return lines;
}

/** Returns a frame's printed lines in reading order, without its top and bottom margins. */
export function readFrame(boxes: OcrBox[]): OcrLine[] {
  return splitTiers(boxes.filter(box => !isHorizontal(box))).flatMap(readTier);
}
