import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/common/scheduling';

import type { Database, Transaction } from './database';

export const AUTOSAVE_DELAY_MS = 1000;
export const AUTOSAVE_MAX_DELAY_MS = 5000;
export const AUTOSAVE_RETRY_DELAY_MS = 5000;

export type PendingWrite = (transaction: Transaction) => Promise<void>;
export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface Autosave {
  /** The status of each key that has an unsaved write. */
  statusStore: StoreApi<Record<string, Exclude<SaveStatus, 'saved'>>>;
  /** Schedules `write`, replacing any unsaved write with the same `key`. */
  schedule(key: string, write: PendingWrite): void;
  /** Runs the unsaved writes now. Resolves to false if one failed; that one is retried. */
  flush(): Promise<boolean>;
}

/**
 * The autosave of every editor. It outlives screens, so a failed write is retried after the
 * teacher navigates away. `onError` is called when a key starts to fail, not on each retry.
 */
export function createAutosave(database: Database, onError: (error: unknown) => void): Autosave {
  const pendingWrites = new Map<string, PendingWrite>();
  const statusStore: Autosave['statusStore'] = createStore(() => ({}));
  const enqueue = createTaskQueue();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  async function commitWrite(key: string, write: PendingWrite): Promise<boolean> {
    try {
      await database.runTransaction(write);
    } catch (error) {
      if (statusStore.getState()[key] !== 'failed') onError(error);
      statusStore.setState({ [key]: 'failed' });
      deadlineTimer ??= setTimeout(flush, AUTOSAVE_RETRY_DELAY_MS);
      return false;
    }
    const wasEditedDuringWrite = pendingWrites.get(key) !== write;
    if (wasEditedDuringWrite) {
      statusStore.setState({ [key]: 'saving' });
    } else {
      pendingWrites.delete(key);
      statusStore.setState(({ [key]: _saved, ...unsaved }) => unsaved, true);
    }
    return true;
  }

  function flush(): Promise<boolean> {
    clearTimeout(idleTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
    return enqueue(async () => {
      const results = await Promise.all(
        [...pendingWrites].map(([key, write]) => commitWrite(key, write)),
      );
      return results.every(Boolean);
    });
  }

  function schedule(key: string, write: PendingWrite): void {
    pendingWrites.set(key, write);
    if (!statusStore.getState()[key]) statusStore.setState({ [key]: 'saving' });
    clearTimeout(idleTimer);
    idleTimer = setTimeout(flush, AUTOSAVE_DELAY_MS);
    deadlineTimer ??= setTimeout(flush, AUTOSAVE_MAX_DELAY_MS);
  }

  return { statusStore, schedule, flush };
}
