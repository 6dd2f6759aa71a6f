import { useEffect, useState } from 'react';
import { searchWork, type SearchMatch } from '../../../lib/reader/searchWork';
import { useReader } from '../ReaderContext';

interface TextSearch {
  status: 'searching' | 'done' | 'failed';
  matches: SearchMatch[];
}

/** Matches arrive as they are found. The last query's stay until the new query has some or ends. */
export function useTextSearch(query: string): TextSearch {
  const { storedWork } = useReader();
  const [search, setSearch] = useState<TextSearch>({ status: 'searching', matches: [] });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const showSearch = (newSearch: TextSearch) => !signal.aborted && setSearch(newSearch);
    setSearch(({ matches }) => ({ status: 'searching', matches }));
    searchWork(storedWork, query, {
      signal,
      onMatches: matches => showSearch({ status: 'searching', matches }),
    }).then(
      matches => showSearch({ status: 'done', matches }),
      () => showSearch({ status: 'failed', matches: [] }),
    );
    return () => abortController.abort();
  }, [query, storedWork]);

  return search;
}
