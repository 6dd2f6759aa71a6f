import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useCatalogue } from '../../hooks/useCatalogue';
import { EMPTY_FILTERS, FILTER_NAMES } from '../../lib/catalogue/facets';
import type { Filters, SearchResult } from '../../lib/catalogue/types';

export type WorkSearch = ReturnType<typeof useWorkSearch>['search'];

/**
 * A query and filters over the catalogue, or over scopeWorkIds if given.
 * search follows query in the background, so a keystroke first renders only the field.
 */
export function useWorkSearch(scopeWorkIds?: string[]) {
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const appliedQuery = useDeferredValue(query);
  const scope = useMemo(() => scopeWorkIds && new Set(scopeWorkIds), [scopeWorkIds]);

  const searchWithFilters = useCallback(
    (appliedFilters: Filters): SearchResult => {
      const result = catalogue.searchWorks(appliedQuery, appliedFilters);
      return scope
        ? { ...result, authors: [], workIds: result.workIds.filter(id => scope.has(id)) }
        : result;
    },
    [appliedQuery, catalogue, scope],
  );
  const search = useMemo(() => {
    const hasFilters = FILTER_NAMES.some(name => filters[name].length > 0);
    return {
      filters,
      result: searchWithFilters(filters),
      hasFilters,
      isActive: hasFilters || appliedQuery.trim() !== '',
      setFilters,
      clearQuery: () => setQuery(''),
      clearFilters: () => setFilters(EMPTY_FILTERS),
      searchWithFilters,
    };
  }, [appliedQuery, filters, searchWithFilters]);

  return { query, setQuery, search };
}
