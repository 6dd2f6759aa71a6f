import { View } from 'react-native';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { formatByteCount, formats } from '../../../i18n/formats';
import { libraryStrings } from '../../../i18n/library';
import type { Work } from '../../../lib/catalogue/types';
import { estimateMinutesLeft } from '../../../lib/reading/readingSpeed';
import type { LibraryItem, LibrarySegment } from '../libraryItems';

interface LibraryProgressProps {
  work: Work;
  item: LibraryItem;
  segment: LibrarySegment;
  todayCharCount: number;
  charsPerMinute: number;
}

/** A row's progress bar, with the detail that matters in its segment. */
export function LibraryProgress(props: LibraryProgressProps) {
  const { work, item, segment, todayCharCount, charsPerMinute } = props;
  const { readingState, download } = item;
  const strings = useStrings(libraryStrings);
  const { formatTimeLeft, formatDate } = useStrings(formats);
  const percent = readingState?.percent ?? 0;

  function getDetail(): string | null {
    if (segment === 'downloaded' || !readingState) {
      return formatByteCount(download?.byteCount ?? 0);
    }
    if (segment === 'daily') {
      return strings.formatGoalProgress(todayCharCount, readingState.dailyGoalChars);
    }
    if (segment === 'finished') {
      return formatDate(readingState.lastOpenedAt);
    }
    const charCount = download?.charCount ?? work.charCount;
    return charCount === null
      ? null
      : formatTimeLeft(estimateMinutesLeft(charCount * (1 - percent / 100), charsPerMinute));
  }

  return (
    <View className="mt-2 gap-1.5">
      <ProgressTrack fraction={percent / 100} label={strings.progress} />
      <View className="flex-row justify-between gap-3">
        <Typography variant="caption" color="foregroundSubtle">
          {`${Math.floor(percent)}%`}
        </Typography>
        <Typography variant="caption" color="foregroundSubtle" className="shrink text-right">
          {getDetail()}
        </Typography>
      </View>
    </View>
  );
}
