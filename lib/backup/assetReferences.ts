/** An asset is a figure or a stored file. Its key is the figure's id or the file's path. */
import type { DatabaseReader, SqlValue } from '@/lib/storage/database';
import {
  listTableColumns,
  quoteIdentifier,
  type TableColumn,
} from '@/lib/storage/schemaInspection';

import { CACHE_TABLE_NAMES } from './omittedData';

const DEFAULT_BATCH_ROW_COUNT = 250;
const BATCH_ROW_COUNT_BY_TABLE: Record<string, number> = { papers: 10, documents: 10 };

const FILE_PATH_SQL = 'SELECT file_path AS assetKey FROM batch';
const JSON_REFERENCE_SQL = `
  SELECT DISTINCT atom AS assetKey FROM batch, json_tree(content)
  WHERE (instr(content, '"figureId"') OR instr(content, '"filePath"'))
    AND json_valid(content) AND key IN ('figureId', 'filePath')`;
const REFERENCE_SQL_BY_TABLE = {
  resources: FILE_PATH_SQL,
  recent_files: FILE_PATH_SQL,
  papers: JSON_REFERENCE_SQL,
  documents: JSON_REFERENCE_SQL,
  bank_questions: JSON_REFERENCE_SQL,
};

/** Runs `sql` on each `batch` of the table's rows, so that screens' queries run in between. */
async function selectKeysInBatches(
  reader: DatabaseReader,
  tableName: string,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<string[]> {
  const table = quoteIdentifier(tableName);
  const batchRowCount = BATCH_ROW_COUNT_BY_TABLE[tableName] ?? DEFAULT_BATCH_ROW_COUNT;
  const bounds = await reader.getFirstAsync<{ maxRowId: number | null }>(
    `SELECT max(rowid) AS maxRowId FROM ${table}`,
    [],
  );
  const assetKeys: string[] = [];
  for (let rowId = 1; rowId <= (bounds?.maxRowId ?? 0); rowId += batchRowCount) {
    const rows = await reader.getAllAsync<{ assetKey: string }>(
      `WITH batch AS (SELECT * FROM ${table} WHERE rowid >= ? AND rowid < ?) ${sql}`,
      [rowId, rowId + batchRowCount, ...parameters],
    );
    assetKeys.push(...rows.map((row) => row.assetKey));
  }
  return assetKeys;
}

/** Fast, but reads only the well-formed records of the tables that usually refer to assets. */
export async function listParsedReferences(reader: DatabaseReader): Promise<Set<string>> {
  const assetKeys = new Set<string>();
  for (const [tableName, sql] of Object.entries(REFERENCE_SQL_BY_TABLE)) {
    for (const key of await selectKeysInBatches(reader, tableName, sql)) assetKeys.add(key);
  }
  return assetKeys;
}

function canHoldReference({ tableName, columnName, type }: TableColumn): boolean {
  return type === 'TEXT' && columnName !== 'id' && !CACHE_TABLE_NAMES.includes(tableName);
}

function buildSearchSql(columns: TableColumn[]): string {
  const conditions = columns.map(
    ({ columnName }) =>
      `instr(CAST(batch.${quoteIdentifier(columnName)} AS BLOB), CAST(asset.value AS BLOB))`,
  );
  return `SELECT asset.value AS assetKey FROM batch CROSS JOIN json_each(?) asset
          WHERE ${conditions.join(' OR ')}`;
}

/** Returns those of `assetKeys` that occur in any table's text, even in an unreadable record. */
export async function searchRawReferences(
  reader: DatabaseReader,
  assetKeys: string[],
): Promise<Set<string>> {
  const columns = (await listTableColumns(reader)).filter(canHoldReference);
  const foundKeys = new Set<string>();
  for (const tableName of new Set(columns.map((column) => column.tableName))) {
    const sql = buildSearchSql(columns.filter((column) => column.tableName === tableName));
    const keys = await selectKeysInBatches(reader, tableName, sql, [JSON.stringify(assetKeys)]);
    for (const key of keys) foundKeys.add(key);
  }
  return foundKeys;
}
