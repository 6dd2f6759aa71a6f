import { View } from 'react-native';
import { LineIcon } from '../../../components/LineIcon';
import { containsOffset, hasOverlap, isSameRange } from '../../../lib/document/ranges';
import type { TextRange } from '../../../lib/document/types';
import type { Highlight } from '../../../lib/reading/types';
import { getRangeRects } from '../../../lib/typesetting/hitTesting';
import type { Page } from '../../../lib/typesetting/types';
import { useTheme } from '../../../theme/ThemeScope';
import { highlightColors, iconSizes, markTints } from '../../../theme/tokens';
import type { ViewState } from '../createReader';
import { RangeTint } from '../page/RangeTint';
import { useViewState } from '../ReaderContext';
import { useHighlights } from '../WorkData';

type RangeSelector = (state: ViewState) => TextRange | null | undefined;

const MARK_SELECTORS: RangeSelector[] = [
  state => state.marks.speech,
  state => state.marks.lookup,
  state => state.selection,
];

function useTintName() {
  return useTheme().isDark ? 'darkTint' : 'lightTint';
}

function MarkTint({ page, selectRange }: { page: Page; selectRange: RangeSelector }) {
  const color = markTints[useTintName()];
  const range = useViewState(state => {
    const markedRange = selectRange(state);
    return markedRange && hasOverlap(markedRange, page) ? markedRange : null;
  });
  return range && <RangeTint page={page} range={range} color={color} />;
}

/** Above the column in which a highlight with a note starts. */
function NoteIcon({ page, highlight }: { page: Page; highlight: Highlight }) {
  const rect = getRangeRects(page, highlight).at(0);
  if (!rect) {
    return null;
  }
  const left = rect.x + (rect.width - iconSizes.small) / 2;
  return (
    <View className="absolute" style={{ left, top: page.geometry.blockTop - iconSizes.medium }}>
      <LineIcon name="note" size="small" color="foregroundSubtle" />
    </View>
  );
}

/** The highlights and transient marks behind a page's text. */
export function PageTints({ page }: { page: Page }) {
  const tintName = useTintName();
  const highlights = useHighlights().filter(highlight => hasOverlap(highlight, page));
  // A highlight that was opened from a list is already marked, in its own colour.
  const selectPassage: RangeSelector = ({ marks: { passage } }) =>
    highlights.some(highlight => isSameRange(highlight, passage)) ? null : passage;
  return (
    <>
      {highlights.map(highlight => (
        <RangeTint
          key={highlight.id}
          page={page}
          range={highlight}
          color={highlightColors[highlight.color][tintName]}
        />
      ))}
      {highlights
        .filter(({ note, start }) => note !== null && containsOffset(page, start))
        .map(highlight => (
          <NoteIcon key={highlight.id} page={page} highlight={highlight} />
        ))}
      {[selectPassage, ...MARK_SELECTORS].map((selectRange, index) => (
        <MarkTint key={index} page={page} selectRange={selectRange} />
      ))}
    </>
  );
}
