import type { SqlValue, Transaction } from './database';

export type TableRow = { id: string } & Record<string, SqlValue>;

/**
 * Inserts `row`, or updates the given columns of the row with the same id. `tableName` and the
 * keys of `row` become SQL identifiers, so they must be literals in the calling code.
 */
export async function upsertRow(
  transaction: Transaction,
  tableName: string,
  row: TableRow,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await transaction.runAsync(
    `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}
