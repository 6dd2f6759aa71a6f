import { listBookmarks, removeBookmarks, writeBookmark } from '../db/bookmarkRepository';
import { createAnchor } from '../lib/document/anchor';
import type { StoredWork, TextRange } from '../lib/document/types';
import { createId } from '../lib/random/createId';
import { findBookmarksIn, type Bookmark } from '../lib/reader/bookmarks';
import type { AppThunk } from './createStore';
import { attemptSave } from './saveFailureSlice';

/** Removes every bookmark within pageRange, or adds one at its start if there is none. */
export function toggleBookmark(
  workId: string,
  storedWork: StoredWork,
  pageRange: TextRange,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { clock, userDatabase }) => {
    async function writeChange() {
      const bookmarks = findBookmarksIn(await listBookmarks(userDatabase, workId), pageRange);
      if (bookmarks.length > 0) {
        return removeBookmarks(userDatabase, bookmarks);
      }
      const { offset: position, snippet } = await createAnchor(storedWork, pageRange.start);
      const createdAt = clock.getTime();
      return writeBookmark(userDatabase, { id: createId(), workId, position, snippet, createdAt });
    }
    return dispatch(attemptSave(() => userDatabase.runExclusive(writeChange)));
  };
}

export function deleteBookmark(bookmark: Bookmark): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { userDatabase }) =>
    dispatch(attemptSave(() => removeBookmarks(userDatabase, [bookmark])));
}

export function restoreBookmark(bookmark: Bookmark): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { userDatabase }) =>
    dispatch(attemptSave(() => writeBookmark(userDatabase, bookmark)));
}
