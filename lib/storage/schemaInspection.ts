import type { DatabaseReader } from './database';

export interface TableColumn {
  tableName: string;
  columnName: string;
  type: string;
}

export function listTableColumns(reader: DatabaseReader): Promise<TableColumn[]> {
  return reader.getAllAsync<TableColumn>(
    `SELECT tables.name AS tableName, columns.name AS columnName, columns.type
     FROM sqlite_schema tables JOIN pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     ORDER BY tableName, columnName`,
    [],
  );
}

export async function listTableNames(reader: DatabaseReader): Promise<string[]> {
  const columns = await listTableColumns(reader);
  return [...new Set(columns.map((column) => column.tableName))];
}

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

/** Reads every page, so its duration grows with the database. */
export async function assertIntegrity(reader: DatabaseReader): Promise<void> {
  const row = await reader.getFirstAsync<{ integrity_check: string }>(
    'PRAGMA integrity_check(1)',
    [],
  );
  if (row?.integrity_check !== 'ok') throw new Error(`Malformed database: ${row?.integrity_check}`);
}
