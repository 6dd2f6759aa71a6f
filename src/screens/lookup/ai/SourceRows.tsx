import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Example } from '../../../lib/ai/types';
import { useReader } from '../../reader/ReaderContext';
import { MarkedExcerpt } from '../components/MarkedExcerpt';

function SourceRow({
  caption,
  onPress,
  children,
}: PropsWithChildren<{ caption: string; onPress(): void }>) {
  return (
    <RowPressable
      onPress={onPress}
      className="min-h-touchTarget flex-row items-center gap-3 py-1.5"
    >
      <View className="flex-1">
        {children}
        <Typography variant="caption" color="foregroundSubtle" numberOfLines={1}>
          {caption}
        </Typography>
      </View>
      <LineIcon name="chevronRight" size="medium" color="foregroundSubtle" />
    </RowPressable>
  );
}

/** Opens the example's page without moving the reading position of either work. */
export function ExampleRow({ example: { workId, anchor, excerpt } }: { example: Example }) {
  const { openReader } = usePushScreen();
  const reader = useReader();
  const work = useCatalogue().getWork(workId);
  const length = excerpt.end - excerpt.start;

  function openExample() {
    if (workId === reader.work.id) {
      reader.closeLookup();
      reader.visitPassage({ start: anchor.offset, end: anchor.offset + length });
    } else {
      openReader(workId, { ...anchor, length });
    }
  }

  return (
    work && (
      <SourceRow caption={joinFacts([work.title, work.authorName])} onPress={openExample}>
        <MarkedExcerpt excerpt={excerpt} />
      </SourceRow>
    )
  );
}

export function SourceWorkRow({ workId, detail }: { workId: string; detail: string }) {
  const { openWorkDetail } = usePushScreen();
  const work = useCatalogue().getWork(workId);
  return (
    work && (
      <SourceRow
        caption={joinFacts([work.authorName, detail])}
        onPress={() => openWorkDetail(workId)}
      >
        <Typography variant="quotation" accessibilityLanguage="ja" numberOfLines={2}>
          {`${work.title} ${work.subtitle}`.trim()}
        </Typography>
      </SourceRow>
    )
  );
}
