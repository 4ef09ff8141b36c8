import type { Database, Transaction } from './database';

/** Stores a cache entry or a shortcut. A failure, as on a full disk, loses no work and is ignored. */
export function runOptionalWrite(
  database: Database,
  write: (transaction: Transaction) => Promise<void>,
): void {
  database.runTransaction(write, { isSilent: true }).catch(() => undefined);
}
