import { View } from 'react-native';
import { BookCover } from '../../../components/BookCover';
import { RowPressable } from '../../../components/RowPressable';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useStrings } from '../../../hooks/useStrings';
import { useToday } from '../../../hooks/useToday';
import { discoverStrings } from '../../../i18n/discover';
import { formats } from '../../../i18n/formats';
import { joinFacts } from '../../../i18n/joinFacts';
import { getDailyBooks } from '../../../lib/catalogue/todaysBook';
import { shadows } from '../../../theme/tokens';
import { useWorkFacts } from '../useWorkFacts';
import { COVER_ROW_WORK_COUNT, CoverRow } from './CoverRow';
import { DownloadControl } from './DownloadControl';

const NO_BREAK_SPACE = '\u00a0';

export function TodaysBook() {
  const strings = useStrings(discoverStrings);
  const { formatDay } = useStrings(formats);
  const today = useToday();
  const [work] = getDailyBooks(useCatalogue(), today, 1);
  const { durationText } = useWorkFacts(work);
  const { openWorkDetail } = usePushScreen();
  const direction = useIsNarrow() ? 'flex-col' : 'flex-row';
  const openDetail = () => openWorkDetail(work.id);
  return (
    <View
      className={`mx-gutter mt-2.5 gap-4 rounded-card border border-divider bg-elevatedBackground p-4 ${direction}`}
      style={shadows.card}
    >
      <RowPressable aria-hidden focusable={false} onPress={openDetail}>
        <BookCover work={work} size="feature" />
      </RowPressable>
      <View className="shrink grow justify-between gap-2">
        <RowPressable onPress={openDetail} className="gap-0.5">
          <Typography variant="caption" font="semibold" color="foregroundSubtle">
            {joinFacts([strings.todaysBook, formatDay(today).replace(' ', NO_BREAK_SPACE)])}
          </Typography>
          <Typography variant="statement" font="minchoBold" numberOfLines={2}>
            {work.title}
          </Typography>
          <Typography color="foregroundMuted" numberOfLines={1}>
            {work.authorName}
          </Typography>
          <Typography variant="caption" color="foregroundSubtle">
            {joinFacts([strings.filterValues[work.category], work.year, durationText])}
          </Typography>
        </RowPressable>
        <DownloadControl work={work} isShortcut />
      </View>
    </View>
  );
}

export function EarlierPicks() {
  const strings = useStrings(discoverStrings);
  const works = getDailyBooks(useCatalogue(), useToday(), COVER_ROW_WORK_COUNT + 1).slice(1);
  return (
    <>
      <SectionTitle title={strings.earlierPicks} />
      <CoverRow works={works} />
    </>
  );
}
