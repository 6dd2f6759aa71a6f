import { useCallback, useEffect, useState } from 'react';

export interface AsyncResult<Data> {
  /** The latest result; it stays while a newer one loads. */
  data: Data | undefined;
  error: Error | undefined;
  isLoading: boolean;
  reload(): void;
}

interface Settlement<Data> {
  load: () => Promise<Data>;
  runIndex: number;
  data?: Data;
  error?: Error;
}

/** Runs load whenever its identity changes, so memoize it. A superseded run is ignored. */
export function useAsyncResult<Data>(load: () => Promise<Data>): AsyncResult<Data> {
  const [runIndex, setRunIndex] = useState(0);
  const [settlement, setSettlement] = useState<Settlement<Data>>();

  useEffect(() => {
    let isCurrent = true;
    load().then(
      data => isCurrent && setSettlement({ load, runIndex, data }),
      error => isCurrent && setSettlement({ load, runIndex, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, runIndex]);

  const isLoading = settlement?.load !== load || settlement.runIndex !== runIndex;
  return {
    data: settlement?.data,
    error: isLoading ? undefined : settlement.error,
    isLoading,
    reload: useCallback(() => setRunIndex(index => index + 1), []),
  };
}
