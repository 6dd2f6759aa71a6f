import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { FindBookState } from '../../../components/FindBookState';
import type { IconName } from '../../../components/iconPaths';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useReadingSpeed, useTodayCharCounts } from '../../../hooks/useReadingProgress';
import { useStrings } from '../../../hooks/useStrings';
import { formatByteCount } from '../../../i18n/formats';
import { libraryStrings } from '../../../i18n/library';
import { selectDownloads } from '../../../store/downloadsSlice';
import { selectReadingStates } from '../../../store/librarySlice';
import { listLibraryItems, sumByteCounts, type LibrarySegment } from '../libraryItems';
import { useDownloadDeletion } from '../useDownloadDeletion';
import { LibraryRow } from './LibraryRow';
import { TodayStatement } from './TodayStatement';

const SEGMENT_ICONS: Record<LibrarySegment, IconName> = {
  reading: 'book',
  daily: 'calendar',
  setAside: 'archive',
  finished: 'checkCircle',
  downloaded: 'download',
};

export function LibraryList({ segment }: { segment: LibrarySegment }) {
  const strings = useStrings(libraryStrings);
  const catalogue = useCatalogue();
  const readingStates = useFocusedSelector(selectReadingStates);
  const downloads = useFocusedSelector(selectDownloads);
  const charsPerMinute = useReadingSpeed();
  const todayCharCounts = useTodayCharCounts();
  const { hiddenWorkId, requestDeletion } = useDownloadDeletion();

  const items = useMemo(() => {
    const visibleDownloads = { ...downloads };
    if (hiddenWorkId !== null) {
      delete visibleDownloads[hiddenWorkId];
    }
    return listLibraryItems(segment, readingStates, visibleDownloads);
  }, [segment, readingStates, downloads, hiddenWorkId]);

  if (items.length === 0) {
    return <FindBookState icon={SEGMENT_ICONS[segment]} message={strings.emptyMessages[segment]} />;
  }
  if (!todayCharCounts) {
    return <SkeletonRows hasCover />;
  }

  const todayStatement = (
    <TodayStatement
      readingStates={readingStates}
      todayCharCounts={todayCharCounts}
      charsPerMinute={charsPerMinute}
    />
  );
  const headers = {
    reading: todayStatement,
    daily: todayStatement,
    setAside: null,
    finished: null,
    downloaded: (
      <Typography variant="caption" color="foregroundSubtle" className="px-gutter pb-1 pt-4">
        {strings.formatDownloadTotal(items.length, formatByteCount(sumByteCounts(items)))}
      </Typography>
    ),
  };

  return (
    <FlashList
      key={segment}
      data={items}
      keyExtractor={({ workId }) => workId}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={headers[segment]}
      renderItem={({ item }) => {
        const work = catalogue.getWork(item.workId);
        return work ? (
          <LibraryRow
            work={work}
            item={item}
            segment={segment}
            todayCharCount={todayCharCounts[item.workId] ?? 0}
            charsPerMinute={charsPerMinute}
            onDeleteDownload={requestDeletion}
          />
        ) : null;
      }}
    />
  );
}
