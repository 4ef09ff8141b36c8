import { z } from 'zod';

import type { Transaction } from '@/lib/storage/database';
import { readSetting, writeSetting, type SettingDefinition } from '@/lib/storage/settingRepository';
import type { Workspace } from '@/lib/storage/workspace';
import { listWorkspaceFiles } from '@/lib/storage/workspaceSlot';

import { listParsedReferences, searchRawReferences } from './assetReferences';
import { DAY_MS } from './retention';

/** The raw search takes time in proportion to this. The next scan continues with the rest. */
const MAX_DELETION_COUNT = 100;

const LAST_SCAN: SettingDefinition<{ scannedAt: number; candidateKeys: string[] }> = {
  key: 'backup.lastOrphanScan',
  schema: z.object({ scannedAt: z.number(), candidateKeys: z.array(z.string()) }),
  defaultValue: { scannedAt: 0, candidateKeys: [] },
};

interface Asset {
  key: string;
  delete(transaction: Transaction): Promise<unknown>;
}

async function listAssets({ database, fileStore }: Workspace): Promise<Asset[]> {
  const files = await listWorkspaceFiles(fileStore);
  const figures = await database.getAllAsync<{ id: string }>('SELECT id FROM figures', []);
  return [
    ...files.map<Asset>(({ path }) => ({ key: path, delete: () => fileStore.deleteFile(path) })),
    ...figures.map<Asset>(({ id }) => ({
      key: id,
      delete: (transaction) => transaction.runAsync('DELETE FROM figures WHERE id = ?', [id]),
    })),
  ];
}

/** Deletes nothing if a save commits during the search, since it may have added a reference. */
async function deleteUnlessReferenced(
  { database, recordStore }: Workspace,
  assets: Asset[],
): Promise<void> {
  let commitCount = 0;
  const removeCommitListener = database.addCommitListener(() => commitCount++);
  try {
    const referencedKeys = await searchRawReferences(
      database,
      assets.map((asset) => asset.key),
    );
    await database.runTransaction(
      async (transaction) => {
        if (commitCount > 0) return;
        const openRecordsJson = JSON.stringify(recordStore.valueStore.getState());
        for (const asset of assets) {
          const isReferenced = referencedKeys.has(asset.key) || openRecordsJson.includes(asset.key);
          if (!isReferenced) await asset.delete(transaction);
        }
      },
      { isSilent: true },
    );
  } finally {
    removeCommitListener();
  }
}

/**
 * Deletes the assets that two scans, at least a day apart, both find unreferenced. One scan could
 * catch an asset that only an open sheet, an undo history or the clipboard holds.
 */
export async function deleteOrphanedAssets(
  workspace: Workspace,
  currentTime: number,
): Promise<void> {
  const { database } = workspace;

  function recordScan(candidateKeys: string[]): Promise<void> {
    return database.runTransaction(
      (transaction) =>
        writeSetting(transaction, LAST_SCAN, { scannedAt: currentTime, candidateKeys }),
      { isSilent: true },
    );
  }

  const lastScan = await readSetting(database, LAST_SCAN);
  if (Math.abs(currentTime - lastScan.scannedAt) < DAY_MS) return;

  const assets = await listAssets(workspace);
  const referencedKeys = await listParsedReferences(database);
  const candidates = assets.filter((asset) => !referencedKeys.has(asset.key));
  const previousKeys = new Set(lastScan.candidateKeys);
  const repeatedCandidates = candidates.filter((asset) => previousKeys.has(asset.key));
  if (repeatedCandidates.length > 0) {
    // The raw search would otherwise find each key in this setting.
    await recordScan([]);
    await deleteUnlessReferenced(workspace, repeatedCandidates.slice(0, MAX_DELETION_COUNT));
  }
  await recordScan(candidates.map((asset) => asset.key));
}
