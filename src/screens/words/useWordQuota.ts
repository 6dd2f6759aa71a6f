import { useCallback } from 'react';
import { readWordQuota } from '../../db/wordRepository';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getWordLimit } from '../../lib/plan/planRules';
import type { Database } from '../../services/Database';
import { selectEntitlement } from '../../store/planSlice';

export function useWordQuota() {
  const wordLimit = getWordLimit(useAppSelector(selectEntitlement));
  return useDatabaseQuery(
    'words',
    useCallback((database: Database) => readWordQuota(database, wordLimit), [wordLimit]),
  );
}
