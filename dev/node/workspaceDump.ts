import { OMITTED_PATH_PREFIX, OMITTED_TABLE_NAMES } from '@/lib/backup/omittedData';
import type { SqlValue } from '@/lib/storage/database';
import { listTableNames } from '@/lib/storage/schemaInspection';
import type { Workspace } from '@/lib/storage/workspace';
import { listWorkspaceFiles } from '@/lib/storage/workspaceSlot';

export interface WorkspaceDump {
  rowsByTable: Record<string, Record<string, SqlValue>[]>;
  md5ByPath: Record<string, string>;
}

/** Reads every row and every file's checksum, for comparing workspaces. */
export async function dumpWorkspace({ database, fileStore }: Workspace): Promise<WorkspaceDump> {
  const dump: WorkspaceDump = { rowsByTable: {}, md5ByPath: {} };
  for (const tableName of await listTableNames(database)) {
    dump.rowsByTable[tableName] = await database.getAllAsync(
      `SELECT * FROM ${tableName} ORDER BY rowid`,
      [],
    );
  }
  for (const { path, uri } of await listWorkspaceFiles(fileStore)) {
    dump.md5ByPath[path] = await fileStore.calculateMd5(uri);
  }
  return dump;
}

/** Covers the data that a backup holds. */
export function summarizeDump({ rowsByTable, md5ByPath }: WorkspaceDump): {
  rowCountByTable: Record<string, number>;
  md5ByPath: Record<string, string>;
} {
  const rowCounts = Object.entries(rowsByTable)
    .filter(([tableName]) => !OMITTED_TABLE_NAMES.includes(tableName))
    .map(([tableName, rows]) => [tableName, rows.length]);
  const md5s = Object.entries(md5ByPath).filter(([path]) => !path.startsWith(OMITTED_PATH_PREFIX));
  return { rowCountByTable: Object.fromEntries(rowCounts), md5ByPath: Object.fromEntries(md5s) };
}
