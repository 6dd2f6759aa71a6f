import { useEffect, useReducer } from 'react';
import { Paginator } from '../../../lib/typesetting/Paginator';
import type { PageGeometry } from '../../../lib/typesetting/types';
import { useReader } from '../ReaderContext';

/** Cuts the pages for geometry and then counts them. Returns a function that does so again. */
export function usePagination(geometry: PageGeometry): () => void {
  const { storedWork, navigator, view } = useReader();
  const [attemptIndex, repaginate] = useReducer((index: number) => index + 1, 0);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    async function paginateAndCount() {
      const paginator = await navigator.paginate(
        anchorOffset => new Paginator({ work: storedWork, geometry, anchorOffset }),
      );
      const pageStarts = await paginator?.countPages(signal);
      if (pageStarts && !signal.aborted) {
        view.setState({ pageStarts });
      }
    }
    view.setState({ pageStarts: null });
    // An unreadable chunk is reported when a page needs it; until then only the count is missing.
    paginateAndCount().catch(() => undefined);
    return () => abortController.abort();
  }, [attemptIndex, geometry, navigator, storedWork, view]);

  return repaginate;
}
