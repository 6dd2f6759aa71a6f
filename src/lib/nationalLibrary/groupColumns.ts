import type { OcrBox } from './ocrBoxes';

/** One printed line. */
export interface Column {
  /** From top to bottom. */
  boxes: OcrBox[];
  top: number;
  bottom: number;
}

/** Boxes of one column overlap by less than this fraction of a character. */
const MAX_OVERLAP = 0.5;
const MAX_CENTER_DISTANCE = 0.55;

export function getColumnText(column: Column): string {
  return column.boxes.map(box => box.text).join('');
}

export function getColumnX(column: Column): number {
  return column.boxes[0].centerX;
}

/**
 * Chains boxes into columns, ordered from right to left. Each box is compared with the
 * box above it, not with a fixed position, because scans are slightly rotated.
 */
export function groupColumns(boxes: OcrBox[], characterWidth: number): Column[] {
  const columns: Column[] = [];
  for (const box of [...boxes].sort((left, right) => left.top - right.top)) {
    let nearestColumn: Column | undefined;
    let nearestDistance = characterWidth * MAX_CENTER_DISTANCE;
    for (const column of columns) {
      const distance = Math.abs(column.boxes[column.boxes.length - 1].centerX - box.centerX);
      if (distance < nearestDistance && column.bottom - box.top < characterWidth * MAX_OVERLAP) {
        nearestColumn = column;
        nearestDistance = distance;
      }
    }
    if (nearestColumn) {
      nearestColumn.boxes.push(box);
      nearestColumn.bottom = box.bottom;
    } else {
      columns.push({ boxes: [box], top: box.top, bottom: box.bottom });
    }
  }
  return columns.sort((left, right) => getColumnX(right) - getColumnX(left));
}
