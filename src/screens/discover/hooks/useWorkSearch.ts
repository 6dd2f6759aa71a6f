import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { EMPTY_FILTERS, FILTER_NAMES } from '../../../lib/catalogue/facets';
import type { Filters, SearchResult } from '../../../lib/catalogue/types';

export type WorkSearch = ReturnType<typeof useWorkSearch>;

/** A query and filters over the catalogue, or over scopeWorkIds if given. */
export function useWorkSearch(scopeWorkIds?: string[]) {
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // The field shows each keystroke before the list is rendered for it.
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
  const result = useMemo(() => searchWithFilters(filters), [filters, searchWithFilters]);
  const clearQuery = useCallback(() => setQuery(''), []);
  const clearFilters = useCallback(() => setFilters(EMPTY_FILTERS), []);
  const hasFilters = FILTER_NAMES.some(name => filters[name].length > 0);

  return {
    query,
    filters,
    result,
    hasFilters,
    isActive: hasFilters || appliedQuery.trim() !== '',
    setQuery,
    setFilters,
    clearQuery,
    clearFilters,
    searchWithFilters,
  };
}
