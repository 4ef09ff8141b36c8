import { useCallback, useEffect, useRef } from 'react';

import { useAsyncValue, type AsyncValue } from '@/hooks/app/useAsyncValue';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import type { DatabaseReader } from '@/lib/storage/database';

import { useWorkspace } from './useWorkspace';

/**
 * Runs the memoised `query`, and runs it again after each commit. In a hidden screen it waits
 * until the screen is shown.
 */
export function useDatabaseQuery<Value>(
  query: (reader: DatabaseReader) => Promise<Value>,
): AsyncValue<Value> {
  const { database } = useWorkspace();
  const isScreenActive = useIsScreenActive();
  const isStaleRef = useRef(false);
  const result = useAsyncValue(useCallback(() => query(database), [query, database]));
  const { reload } = result;

  useEffect(() => {
    function handleCommit(): void {
      isStaleRef.current = !isScreenActive;
      if (isScreenActive) reload();
    }
    if (isStaleRef.current) handleCommit();
    return database.addCommitListener(handleCommit);
  }, [database, isScreenActive, reload]);

  return result;
}
