import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';
import type { Transaction } from '@/lib/storage/database';

import { useWorkspace } from './useWorkspace';

/** An action that runs `write` in one transaction and then, if it commits, calls `onCommit`. */
export function useTransactionAction<Parameters extends unknown[]>(
  write: (transaction: Transaction, ...parameters: Parameters) => Promise<unknown>,
  onCommit?: () => void,
): AsyncAction<Parameters> {
  const { database } = useWorkspace();
  return useAsyncAction(async (...parameters: Parameters) => {
    await database.runTransaction((transaction) => write(transaction, ...parameters));
    onCommit?.();
  });
}
