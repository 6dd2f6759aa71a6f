import { memo, useState } from 'react';
import { View } from 'react-native';
import { Slider } from '../../../components/Slider';
import { Typography } from '../../../components/Typography';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useStrings } from '../../../hooks/useStrings';
import { formats } from '../../../i18n/formats';
import { readerStrings } from '../../../i18n/reader';
import { clamp } from '../../../lib/math/clamp';
import {
  findContentsEntry,
  listChapterMarks,
  type ContentsEntry,
} from '../../../lib/reader/contents';
import { getReadFraction, getWholePercent } from '../../../lib/reader/progress';
import { useNavigatorState, useReader } from '../ReaderContext';
import { useMinutesLeft } from '../WorkData';

function ChapterMarksView({ entries }: { entries: ContentsEntry[] }) {
  const { index } = useReader().storedWork;
  return listChapterMarks(entries).map(offset => (
    <View
      key={offset}
      testID="chapter-mark"
      className="absolute h-1 w-0.5 bg-foregroundSubtle"
      style={{ right: `${getReadFraction(index, offset) * 100}%` }}
    />
  ));
}

const ChapterMarks = memo(ChapterMarksView);

/** The labels follow the thumb during a drag; the page changes when it is released. */
export function PositionSlider() {
  const { storedWork, jumpTo, loadContents } = useReader();
  const strings = useStrings(readerStrings).toolbar;
  const { formatTimeLeft } = useStrings(formats);
  const { data: entries } = useAsyncResult(loadContents);
  const currentOffset = useNavigatorState(state => state.offset);
  const [draggedOffset, setDraggedOffset] = useState<number | null>(null);
  const { index } = storedWork;
  const offset = clamp(draggedOffset ?? currentOffset, 0, index.bodyEnd);
  const minutesLeft = useMinutesLeft(offset);
  const entry = entries && findContentsEntry(entries, offset);
  const percentText = `${getWholePercent(index, offset)}%`;

  async function jumpToDraggedOffset(targetOffset: number) {
    await jumpTo(targetOffset);
    setDraggedOffset(null);
  }

  return (
    <>
      <View className="flex-row items-center gap-3 px-gutter">
        <Typography variant="caption" color="foregroundMuted">
          {minutesLeft > 0 && formatTimeLeft(minutesLeft)}
        </Typography>
        <Typography variant="caption" numberOfLines={1} className="flex-1 text-right">
          {entry && !entry.isExcerpt && entry.text}
        </Typography>
        <Typography variant="caption" color="foregroundMuted">
          {percentText}
        </Typography>
      </View>
      <View className="px-2">
        <Slider
          label={strings.position}
          valueText={percentText}
          value={offset}
          min={0}
          max={index.bodyEnd}
          step={1}
          isReversed
          onChange={setDraggedOffset}
          onCommit={jumpToDraggedOffset}
        >
          {entries && <ChapterMarks entries={entries} />}
        </Slider>
      </View>
    </>
  );
}
