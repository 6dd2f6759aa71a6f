import { FlashList } from '@shopify/flash-list';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { useShowNotice } from '../../../components/Snackbar';
import { Typography } from '../../../components/Typography';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { formats } from '../../../i18n/formats';
import { readerStrings } from '../../../i18n/reader';
import type { Bookmark } from '../../../lib/reader/bookmarks';
import { formatExcerpt } from '../../../lib/reader/excerpts';
import { deleteBookmark, restoreBookmark, toggleBookmark } from '../../../store/bookmarkThunks';
import { useCurrentPage, useReader } from '../ReaderContext';
import { useBookmarks } from '../WorkData';
import { PassageRow } from './PassageRow';

export function BookmarkList() {
  const { work, storedWork, jumpTo, closeSheet } = useReader();
  const dispatch = useAppDispatch();
  const showNotice = useShowNotice();
  const { contents: strings, toolbar } = useStrings(readerStrings);
  const { undo, delete: deleteLabel } = useStrings(commonStrings);
  const { formatDate } = useStrings(formats);
  const page = useCurrentPage();
  const bookmarks = useBookmarks();

  async function deleteWithUndo(bookmark: Bookmark) {
    if (await dispatch(deleteBookmark(bookmark))) {
      const onPress = () => dispatch(restoreBookmark(bookmark));
      showNotice({ message: strings.bookmarkDeleted, action: { label: undo, onPress } });
    }
  }

  if (bookmarks.length === 0) {
    const action = page && {
      label: toolbar.addBookmark,
      onPress: () => dispatch(toggleBookmark(work.id, storedWork, page)),
    };
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon="bookmark" message={strings.noBookmarks} action={action ?? undefined} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={bookmarks}
      keyExtractor={({ id }) => id}
      renderItem={({ item: bookmark }) => (
        <PassageRow
          offset={bookmark.position}
          action={{ icon: 'trash', label: deleteLabel, onPress: () => deleteWithUndo(bookmark) }}
          onPress={() => {
            closeSheet();
            void jumpTo(bookmark.position);
          }}
        >
          <Typography variant="quotation" numberOfLines={2}>
            {formatExcerpt(bookmark.snippet).trim()}
          </Typography>
          <Typography variant="caption" color="foregroundSubtle">
            {formatDate(bookmark.createdAt)}
          </Typography>
        </PassageRow>
      )}
    />
  );
}
