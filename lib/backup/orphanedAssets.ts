/** An asset is a figure or a stored file. Its key is the figure's id or the file's path. */
import { z } from 'zod';

import type { DatabaseReader, Transaction } from '@/lib/storage/database';
import {
  listTableColumns,
  quoteIdentifier,
  type TableColumn,
} from '@/lib/storage/schemaInspection';
import { readSetting, writeSetting, type SettingDefinition } from '@/lib/storage/settingRepository';
import type { Workspace } from '@/lib/storage/workspace';
import { listWorkspaceFiles } from '@/lib/storage/workspaceSlot';

import { CACHE_TABLE_NAMES } from './omittedData';
import { DAY_MS } from './retention';

const LAST_SCAN: SettingDefinition<{ scannedAt: number; candidateKeys: string[] }> = {
  key: 'backup.lastOrphanScan',
  schema: z.object({ scannedAt: z.number(), candidateKeys: z.array(z.string()) }),
  defaultValue: { scannedAt: 0, candidateKeys: [] },
};

const USUAL_REFERENCE_QUERIES = [
  'SELECT file_path AS assetKey FROM resources',
  'SELECT file_path AS assetKey FROM recent_files',
  ...['papers', 'documents', 'bank_questions'].map(
    (tableName) => `
      SELECT DISTINCT atom AS assetKey FROM ${tableName}, json_tree(content)
      WHERE (instr(content, '"figureId"') OR instr(content, '"filePath"'))
        AND json_valid(content) AND key IN ('figureId', 'filePath')`,
  ),
];

interface Asset {
  key: string;
  delete(transaction: Transaction): Promise<unknown>;
}

async function listAssets({ database, fileStore }: Workspace): Promise<Asset[]> {
  const figures = await database.getAllAsync<{ id: string }>('SELECT id FROM figures', []);
  const files = await listWorkspaceFiles(fileStore);
  return [
    ...figures.map<Asset>(({ id }) => ({
      key: id,
      delete: (transaction) => transaction.runAsync('DELETE FROM figures WHERE id = ?', [id]),
    })),
    ...files.map<Asset>(({ path }) => ({ key: path, delete: () => fileStore.deleteFile(path) })),
  ];
}

/** A fast filter that reads only well-formed records. `isReferenced` makes the decision. */
async function listCandidates(workspace: Workspace): Promise<Asset[]> {
  const assets = await listAssets(workspace);
  const referencedKeys = new Set<string>();
  for (const sql of USUAL_REFERENCE_QUERIES) {
    const rows = await workspace.database.getAllAsync<{ assetKey: string }>(sql, []);
    rows.forEach((row) => referencedKeys.add(row.assetKey));
  }
  return assets.filter((asset) => !referencedKeys.has(asset.key));
}

function canHoldReference({ tableName, columnName, type }: TableColumn): boolean {
  return type === 'TEXT' && columnName !== 'id' && !CACHE_TABLE_NAMES.includes(tableName);
}

/** Searches the raw text of every table, so an unreadable record protects its assets too. */
async function isReferenced(reader: DatabaseReader, assetKey: string): Promise<boolean> {
  const columns = await listTableColumns(reader);
  const conditions = columns.filter(canHoldReference).map(
    ({ tableName, columnName }) => `EXISTS (SELECT 1 FROM ${quoteIdentifier(tableName)}
      WHERE instr(CAST(${quoteIdentifier(columnName)} AS BLOB), CAST(?1 AS BLOB)))`,
  );
  const row = await reader.getFirstAsync(`SELECT 1 WHERE ${conditions.join(' OR ')}`, [assetKey]);
  return row !== null;
}

/** No save can commit between the check and the deletion, as both are in one transaction. */
function deleteIfUnreferenced({ database, recordStore }: Workspace, asset: Asset): Promise<void> {
  return database.runTransaction(
    async (transaction) => {
      if (await isReferenced(transaction, asset.key)) return;
      const openRecordsJson = JSON.stringify(recordStore.valueStore.getState());
      if (!openRecordsJson.includes(asset.key)) await asset.delete(transaction);
    },
    { isSilent: true },
  );
}

/**
 * Deletes the assets that two scans, at least a day apart, both find unreferenced. One scan could
 * catch an asset that only an open sheet, an undo history or the clipboard holds.
 */
export async function deleteOrphanedAssets(
  workspace: Workspace,
  currentTime: number,
): Promise<void> {
  function recordScan(candidateKeys: string[]): Promise<void> {
    return workspace.database.runTransaction(
      (transaction) =>
        writeSetting(transaction, LAST_SCAN, { scannedAt: currentTime, candidateKeys }),
      { isSilent: true },
    );
  }

  const lastScan = await readSetting(workspace.database, LAST_SCAN);
  if (Math.abs(currentTime - lastScan.scannedAt) < DAY_MS) return;
  const previousKeys = new Set(lastScan.candidateKeys);
  // `isReferenced` would otherwise find each key in this setting.
  await recordScan([]);

  const candidates = await listCandidates(workspace);
  for (const asset of candidates) {
    if (previousKeys.has(asset.key)) await deleteIfUnreferenced(workspace, asset);
  }
  await recordScan(candidates.map((asset) => asset.key));
}
