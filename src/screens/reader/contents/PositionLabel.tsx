import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { formatCount } from '../../../i18n/formats';
import { readerStrings } from '../../../i18n/reader';
import { getWholePercent } from '../../../lib/reader/progress';
import { getPageNumber } from '../../../lib/typesetting/Paginator';
import { useReader, useViewState } from '../ReaderContext';

/** The page number of offset, or its percentage until the pages are counted. */
export function PositionLabel({ offset }: { offset: number }) {
  const { index } = useReader().storedWork;
  const strings = useStrings(readerStrings).page;
  const pageNumber = useViewState(
    ({ pageStarts }) => pageStarts && getPageNumber(pageStarts, offset),
  );
  return (
    <Typography
      variant="caption"
      color="foregroundSubtle"
      aria-label={pageNumber === null ? undefined : strings.formatNumber(pageNumber)}
    >
      {pageNumber === null ? `${getWholePercent(index, offset)}%` : formatCount(pageNumber)}
    </Typography>
  );
}
