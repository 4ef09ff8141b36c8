import type { Database, DatabaseReader } from './database';

/** Wraps `query` so that it reads a database only once between commits. */
export function cacheUntilCommit<Value>(
  query: (reader: DatabaseReader) => Promise<Value>,
): (database: Database) => Promise<Value> {
  const resultsByDatabase = new WeakMap<Database, Promise<Value>>();

  return (database) => {
    const cachedResult = resultsByDatabase.get(database);
    if (cachedResult) return cachedResult;

    const removeListener = database.addCommitListener(evictResult);
    function evictResult(): void {
      resultsByDatabase.delete(database);
      removeListener();
    }
    const result = query(database);
    result.catch(evictResult);
    resultsByDatabase.set(database, result);
    return result;
  };
}
