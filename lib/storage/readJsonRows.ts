import type { DatabaseReader, SqlValue } from './database';

/**
 * Runs `sql`, which selects one JSON array as `json`. For thousands of rows this is faster than
 * `getAllAsync`, which converts every value separately between SQLite and JavaScript.
 */
export async function readJsonRows<Row>(
  reader: DatabaseReader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const result = await reader.getFirstAsync<{ json: string }>(sql, parameters);
  return result ? (JSON.parse(result.json) as Row[]) : [];
}
