import { useCallback, useState } from 'react';
import type { TableName } from '../db/userDatabase';
import type { Database } from '../services/Database';
import { useDatabaseQuery } from './useDatabaseQuery';

const FIRST_PAGE_SIZE = 60;

/** Reads a list's first rows, and twice as many each time that loadMore is called at its end. */
export function usePagedQuery<Row>(
  tableName: TableName,
  query: (database: Database, limit: number) => Promise<Row[]>,
) {
  const [paging, setPaging] = useState({ query, limit: FIRST_PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : FIRST_PAGE_SIZE;
  const result = useDatabaseQuery(
    tableName,
    useCallback((database: Database) => query(database, limit), [query, limit]),
  );

  function loadMore() {
    if (result.data?.length === limit) {
      setPaging({ query, limit: limit * 2 });
    }
  }

  return { ...result, loadMore };
}
