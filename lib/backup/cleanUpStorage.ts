import type { StorageServices } from '@/lib/services';
import {
  listDeletedRecords,
  purgeRecords,
  purgeUnlistedRecordsBefore,
} from '@/lib/storage/deletedRecordRepository';
import { clearUnusedSlots } from '@/lib/storage/slotState';
import type { Workspace } from '@/lib/storage/workspace';

import { deleteOrphanedAssets } from './orphanedAssets';
import { DAY_MS, DELETED_RECORD_RETENTION_DAYS } from './retention';
import { deleteScratchDatabases } from './scratchDatabases';

/** The app that received a shared file may still be reading it when Chalkleaf restarts. */
const TEMPORARY_FILE_RETENTION_MS = DAY_MS;

/** Deletes what earlier runs left behind. Call it before a backup or restore can start. */
export async function deleteStaleFiles(storage: StorageServices): Promise<void> {
  await storage.fileStore.deleteTemporaryFilesBefore(
    storage.getCurrentTime() - TEMPORARY_FILE_RETENTION_MS,
  );
  await deleteScratchDatabases(storage);
  await clearUnusedSlots(storage);
}

/** Purges expired records, then the figures and files that nothing refers to. */
export async function cleanUpWorkspace(workspace: Workspace, currentTime: number): Promise<void> {
  const expiryTime = currentTime - DELETED_RECORD_RETENTION_DAYS * DAY_MS;
  const deletedRecords = await listDeletedRecords(workspace.database);
  const expiredRecords = deletedRecords.filter((record) => record.deletedAt < expiryTime);
  await workspace.database.runTransaction(
    async (transaction) => {
      await purgeRecords(transaction, expiredRecords);
      await purgeUnlistedRecordsBefore(transaction, expiryTime);
    },
    { isSilent: expiredRecords.length === 0 },
  );
  await deleteOrphanedAssets(workspace, currentTime);
}
