import { useCallback } from 'react';
import { listSearchEntries, listWords, listWordsByRowId } from '../../db/wordRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { searchWords } from '../../lib/words/wordSearch';
import type { Database } from '../../services/Database';

const skipSearchEntries = async () => undefined;

/**
 * The saved words that match query, in pages. query is null while the search field is closed.
 * The search texts are read once when it opens, so that a keystroke reads only the rows it shows.
 */
export function useWordList(query: string | null) {
  const search = useDatabaseQuery('words', query === null ? skipSearchEntries : listSearchEntries);
  const entries = query ? search.data : undefined;
  const list = usePagedQuery(
    'words',
    useCallback(
      (database: Database, limit: number) =>
        entries && query
          ? listWordsByRowId(database, searchWords(entries, query).slice(0, limit))
          : listWords(database, limit),
      [entries, query],
    ),
  );

  function reload() {
    search.reload();
    list.reload();
  }

  return { words: list.data, error: list.error ?? search.error, loadMore: list.loadMore, reload };
}
