import type { SqlValue, Transaction } from './database';

/**
 * Inserts `rows`, which all have the same keys, with one statement. `tableName` and the keys
 * become SQL identifiers, so they must be literals in the calling code.
 */
export async function insertRows(
  transaction: Transaction,
  tableName: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const expressions = columns.map((column) => `value ->> '${column}'`);
  await transaction.runAsync(
    `INSERT INTO ${tableName} (${columns.join(', ')})
     SELECT ${expressions.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
