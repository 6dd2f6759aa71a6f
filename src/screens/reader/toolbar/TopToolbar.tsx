import { IconButton } from '../../../components/IconButton';
import { StackTitleBar } from '../../../components/TitleBar';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { findBookmarksIn } from '../../../lib/reader/bookmarks';
import { toggleBookmark } from '../../../store/bookmarkThunks';
import { AssistButton } from '../assist/AssistControls';
import { useCurrentPage, useReader } from '../ReaderContext';
import { useBookmarks } from '../WorkData';

export function TopToolbar() {
  const { work, storedWork, openSheet } = useReader();
  const dispatch = useAppDispatch();
  const strings = useStrings(readerStrings).toolbar;
  const page = useCurrentPage();
  const bookmarks = useBookmarks();
  const isBookmarked = page !== null && findBookmarksIn(bookmarks, page).length > 0;
  return (
    <StackTitleBar title={work.title}>
      <AssistButton />
      <IconButton
        icon="search"
        label={strings.search}
        onPress={() => openSheet({ name: 'search' })}
      />
      <IconButton
        icon="bookmark"
        label={isBookmarked ? strings.removeBookmark : strings.addBookmark}
        color={isBookmarked ? 'accent' : 'foreground'}
        isFilled={isBookmarked}
        isDisabled={!page}
        onPress={() => page && dispatch(toggleBookmark(work.id, storedWork, page))}
      />
    </StackTitleBar>
  );
}
