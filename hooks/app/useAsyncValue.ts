import { useCallback, useEffect, useMemo, useState } from 'react';

type AsyncResult<Value> =
  { status: 'loading' } | { status: 'error'; error: unknown } | { status: 'ready'; value: Value };

export type AsyncValue<Value> = AsyncResult<Value> & { reload: () => void };

/**
 * Runs `load` on mount and whenever its identity changes, so it must be memoised. The previous
 * result stays available until the next one arrives.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ status: 'ready', value }),
      (error: unknown) => isCurrent && setResult({ status: 'error', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  return useMemo(() => ({ ...result, reload }), [result, reload]);
}
