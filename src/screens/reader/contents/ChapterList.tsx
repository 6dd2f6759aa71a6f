import { FlashList } from '@shopify/flash-list';
import { ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Typography } from '../../../components/Typography';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { findContentsEntry, type ContentsEntry } from '../../../lib/reader/contents';
import { TITLE_OFFSET } from '../../../lib/reader/slides';
import { useNavigatorState, useReader } from '../ReaderContext';
import { PassageRow } from './PassageRow';

const INDENT_CLASSES = ['pl-0', 'pl-4', 'pl-8'];
/** The rows left in view above the current one. */
const LEADING_ROW_COUNT = 2;

function createEntry(offset: number, text: string): ContentsEntry {
  return { offset, text, depth: 0, isExcerpt: false };
}

export function ChapterList() {
  const { storedWork, loadContents, jumpTo, closeSheet } = useReader();
  const strings = useStrings(readerStrings).contents;
  const { data, error, reload } = useAsyncResult(loadContents);
  const lastVisibleOffset = useNavigatorState(({ current }) => (current?.end ?? 0) - 1);
  if (!data) {
    return error ? <ErrorState onRetry={reload} /> : <SkeletonRows />;
  }

  const { bodyEnd, textEnd } = storedWork.index;
  const entries = [
    createEntry(TITLE_OFFSET, strings.titlePage),
    ...(data.length === 0 || data[0].isExcerpt ? [createEntry(0, strings.beginning)] : []),
    ...data,
    ...(textEnd > bodyEnd ? [createEntry(bodyEnd + 1, strings.colophon)] : []),
  ];
  const currentIndex = entries.indexOf(findContentsEntry(entries, lastVisibleOffset) ?? entries[0]);
  return (
    <FlashList
      data={entries}
      initialScrollIndex={Math.max(0, currentIndex - LEADING_ROW_COUNT)}
      renderItem={({ item: entry, index }) => (
        <PassageRow
          offset={entry.offset}
          isCurrent={index === currentIndex}
          onPress={() => {
            closeSheet();
            void jumpTo(entry.offset);
          }}
        >
          <Typography
            variant="quotation"
            font={index === currentIndex ? 'minchoBold' : 'mincho'}
            color={index === currentIndex ? 'accent' : 'foreground'}
            numberOfLines={entry.isExcerpt ? 1 : 2}
            className={INDENT_CLASSES[entry.depth]}
          >
            {entry.isExcerpt ? `${entry.text}…` : entry.text}
          </Typography>
        </PassageRow>
      )}
    />
  );
}
