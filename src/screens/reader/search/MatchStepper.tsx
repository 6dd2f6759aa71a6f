import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { hasOverlap } from '../../../lib/document/ranges';
import { MAX_MARGIN_TEXT_SCALE } from '../pager/RunningHead';
import { useCurrentPage, useReader, useViewState } from '../ReaderContext';
import { MarginChip } from '../toolbar/MarginChip';

/** Goes through the search matches while one of them is marked on the page. */
export function MatchStepper() {
  const { visitPassage } = useReader();
  const strings = useStrings(readerStrings).search;
  const page = useCurrentPage();
  const matches = useViewState(state => state.searchMatches);
  const passage = useViewState(state => state.marks.passage);
  const index = page && passage && hasOverlap(passage, page) ? matches.indexOf(passage) : -1;
  if (index < 0 || matches.length === 1) {
    return null;
  }
  const visitMatch = (step: number) =>
    visitPassage(matches[(index + step + matches.length) % matches.length]);
  return (
    <MarginChip>
      <IconButton
        icon="chevronLeft"
        size="medium"
        label={strings.nextMatch}
        onPress={() => visitMatch(1)}
      />
      <Typography
        role="status"
        variant="caption"
        font="semibold"
        maxFontSizeMultiplier={MAX_MARGIN_TEXT_SCALE}
      >
        {strings.formatMatchPosition(index + 1, matches.length)}
      </Typography>
      <IconButton
        icon="chevronRight"
        size="medium"
        label={strings.previousMatch}
        onPress={() => visitMatch(-1)}
      />
    </MarginChip>
  );
}
