import { ScrollView } from 'react-native';
import { BookCover } from '../../../components/BookCover';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import type { Work } from '../../../lib/catalogue/types';
import { coverWidths } from '../../../theme/tokens';
import { joinFacts } from '../formatFacts';
import { usePushScreen } from '../hooks/usePushScreen';

export const COVER_ROW_WORK_COUNT = 10;

export function CoverRow({ works }: { works: Work[] }) {
  const { openWorkDetail } = usePushScreen();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-gutter"
      className="grow-0"
    >
      {works.map(work => (
        <RowPressable
          key={work.id}
          aria-label={joinFacts([work.title, work.subtitle, work.authorName])}
          onPress={() => openWorkDetail(work.id)}
          style={{ width: coverWidths.shelf }}
        >
          <BookCover work={work} size="shelf" />
          <Typography variant="caption" numberOfLines={2} className="mt-2">
            {work.title}
          </Typography>
        </RowPressable>
      ))}
    </ScrollView>
  );
}
