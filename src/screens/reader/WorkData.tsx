import { createContext, useCallback, useContext, type PropsWithChildren } from 'react';
import { listBookmarks } from '../../db/bookmarkRepository';
import { listWorkHighlights } from '../../db/highlightRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsDailyGoalReached, useReadingSpeed } from '../../hooks/useReadingProgress';
import type { Bookmark } from '../../lib/reader/bookmarks';
import { getReadFraction } from '../../lib/reader/progress';
import { DEFAULT_CHARS_PER_MINUTE, estimateMinutesLeft } from '../../lib/reading/readingSpeed';
import type { Highlight } from '../../lib/reading/types';
import type { Database } from '../../services/Database';
import { useReader } from './ReaderContext';

const NO_ROWS: never[] = [];

// One context for each value, so that a session write does not re-render the tints.
const HighlightsContext = createContext<Highlight[]>(NO_ROWS);
const BookmarksContext = createContext<Bookmark[]>(NO_ROWS);
const ReadingSpeedContext = createContext(DEFAULT_CHARS_PER_MINUTE);
const IsGoalReachedContext = createContext(false);

/** Queries the open work's rows once for all pages and sheets. */
export function WorkDataProvider({ children }: PropsWithChildren) {
  const workId = useReader().work.id;
  const highlights = useDatabaseQuery(
    'highlights',
    useCallback((database: Database) => listWorkHighlights(database, workId), [workId]),
  );
  const bookmarks = useDatabaseQuery(
    'bookmarks',
    useCallback((database: Database) => listBookmarks(database, workId), [workId]),
  );
  return (
    <HighlightsContext.Provider value={highlights.data ?? NO_ROWS}>
      <BookmarksContext.Provider value={bookmarks.data ?? NO_ROWS}>
        <ReadingSpeedContext.Provider value={useReadingSpeed()}>
          <IsGoalReachedContext.Provider value={useIsDailyGoalReached(workId)}>
            {children}
          </IsGoalReachedContext.Provider>
        </ReadingSpeedContext.Provider>
      </BookmarksContext.Provider>
    </HighlightsContext.Provider>
  );
}

export function useHighlights(): Highlight[] {
  return useContext(HighlightsContext);
}

export function useBookmarks(): Bookmark[] {
  return useContext(BookmarksContext);
}

export function useIsGoalReached(): boolean {
  return useContext(IsGoalReachedContext);
}

/** The minutes from offset to the end of the body, at the user's own speed. */
export function useMinutesLeft(offset: number): number {
  const { storedWork, charCount } = useReader();
  const remainingCharCount = charCount * (1 - getReadFraction(storedWork.index, offset));
  return estimateMinutesLeft(remainingCharCount, useContext(ReadingSpeedContext));
}
