import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { TableName } from '../db/userDatabase';
import type { Database } from '../services/Database';
import { useAsyncResult, type AsyncResult } from './useAsyncResult';
import { useServices } from './useServices';

/**
 * Runs a memoized query, and again after each write to tableName.
 * A screen that is not focused waits until it is, so that it does not slow page turns.
 */
export function useDatabaseQuery<Data>(
  tableName: TableName,
  query: (database: Database) => Promise<Data>,
): AsyncResult<Data> {
  const { userDatabase } = useServices();
  const result = useAsyncResult(useCallback(() => query(userDatabase), [query, userDatabase]));
  const { reload } = result;
  const isFocused = useRef(false);
  const isStale = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      if (isStale.current) {
        isStale.current = false;
        reload();
      }
      return () => {
        isFocused.current = false;
      };
    }, [reload]),
  );

  useEffect(
    () =>
      userDatabase.subscribe(tableName, () => {
        if (isFocused.current) {
          reload();
        } else {
          isStale.current = true;
        }
      }),
    [userDatabase, tableName, reload],
  );

  return result;
}
