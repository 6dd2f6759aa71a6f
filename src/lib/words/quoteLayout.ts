import { removeFigures } from '../reader/excerpts';
import { layoutVerticalText } from '../typesetting/layoutVerticalText';

interface QuoteArea {
  width: number;
  height: number;
  pixelRatio: number;
}

export interface QuoteLayout {
  text: string;
  fontSize: number;
  maxRowCount: number;
  maxColumnCount: number;
  columnSpacing: number;
  isTruncated: boolean;
}

/** Characters per column, from the largest type to the smallest. */
const ROW_COUNTS = [12, 14, 16, 19, 22, 26, 30];
const COLUMN_SPACING = 1.75;
/** More than the smallest type can show, so that a very long highlight costs no more to set. */
const MAX_TEXT_LENGTH = 600;

function layoutAtRowCount(text: string, area: QuoteArea, maxRowCount: number): QuoteLayout {
  const fontSize = Math.floor((area.height / maxRowCount) * area.pixelRatio) / area.pixelRatio;
  const maxColumnCount = 1 + Math.floor((area.width - fontSize) / (fontSize * COLUMN_SPACING));
  const layout = { text, fontSize, maxRowCount, maxColumnCount, columnSpacing: COLUMN_SPACING };
  const { width } = layoutVerticalText({
    ...layout,
    maxColumnCount: maxColumnCount + 1,
    face: { typeface: 'mincho', isBold: false },
    pixelRatio: area.pixelRatio,
  });
  return { ...layout, isTruncated: width > area.width };
}

/** Chooses the largest type in which quotation fits area, else the smallest. */
export function layoutQuote(quotation: string, area: QuoteArea): QuoteLayout {
  const characters = [...removeFigures(quotation).trim().replace(/\n+/g, '\n')];
  const text = characters.slice(0, MAX_TEXT_LENGTH).join('');
  const layouts = ROW_COUNTS.map(rowCount => layoutAtRowCount(text, area, rowCount));
  return layouts.find(layout => !layout.isTruncated) ?? layouts[layouts.length - 1];
}
