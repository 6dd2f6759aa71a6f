import { memo, useDeferredValue } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { BookCover } from '../../../components/BookCover';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Work } from '../../../lib/catalogue/types';
import { coverWidths } from '../../../theme/tokens';

export const COVER_ROW_WORK_COUNT = 10;

const CoverButton = memo(function Button({ work }: { work: Work }) {
  const { openWorkDetail } = usePushScreen();
  return (
    <RowPressable
      aria-label={joinFacts([work.title, work.subtitle, work.authorName])}
      onPress={() => openWorkDetail(work.id)}
      style={{ width: coverWidths.shelf }}
    >
      <BookCover work={work} size="shelf" />
      <Typography variant="caption" numberOfLines={2} className="mt-2">
        {work.title}
      </Typography>
    </RowPressable>
  );
});

/** The covers beyond the window's edge are rendered in the background, after the first frame. */
export function CoverRow({ works }: { works: Work[] }) {
  const { width } = useWindowDimensions();
  const coverCount = useDeferredValue(Infinity, Math.ceil(width / coverWidths.shelf));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-gutter"
      className="grow-0"
    >
      {works.slice(0, coverCount).map(work => (
        <CoverButton key={work.id} work={work} />
      ))}
    </ScrollView>
  );
}
