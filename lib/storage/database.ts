import { createTaskQueue } from '@/lib/common/scheduling';

export type SqlValue = string | number | null;

export interface DatabaseReader {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends DatabaseReader {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection extends Transaction {
  closeAsync(): Promise<void>;
}

export interface TransactionOptions {
  /** Skips commit listeners, for writes that no query shows, such as a cache. */
  isSilent?: boolean;
}

export interface Database extends DatabaseReader {
  /** Inside `task`, read through `transaction`: a call on the database would deadlock. */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  /** Returns a function that removes the listener. */
  addCommitListener(listener: () => void): () => void;
  /** Writes a consistent, compacted copy to `sqlitePath`, where no file may exist. */
  writeSnapshot(sqlitePath: string): Promise<void>;
  close(): Promise<void>;
}

/** expo-sqlite's `withTransactionAsync` hides a full disk behind "cannot rollback". */
async function runAtomically<Result>(
  connection: SqliteConnection,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Serialises reads and transactions on `connection`, so no read sees an uncommitted write. */
export function createDatabase(connection: SqliteConnection): Database {
  const enqueue = createTaskQueue();
  const commitListeners = new Set<() => void>();

  return {
    getAllAsync: (sql, parameters) => enqueue(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => enqueue(() => connection.getFirstAsync(sql, parameters)),
    async runTransaction(task, { isSilent = false } = {}) {
      const result = await enqueue(() => runAtomically(connection, task));
      if (!isSilent) commitListeners.forEach((listener) => listener());
      return result;
    },
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => void commitListeners.delete(listener);
    },
    async writeSnapshot(sqlitePath) {
      await enqueue(() => connection.runAsync('VACUUM INTO ?', [sqlitePath]));
    },
    close: () => enqueue(() => connection.closeAsync()),
  };
}
