import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { createBackup, type BackupFile } from '@/lib/backup/createBackup';
import { LAST_BACKUP_TIME } from '@/lib/backup/workspaceContents';
import { isCorruptDatabaseError } from '@/lib/storage/errors';
import { writeSetting } from '@/lib/storage/settingRepository';

import { showStorageErrorToast } from './showStorageErrorToast';
import { useRawCopyExport } from './useRawCopyExport';
import { useStorage } from './useStorage';
import { useTransfer, type Transfer } from './useTransfer';

export type BackupTarget = 'save' | 'share';

export interface BackupExport {
  exportBackup: (target: BackupTarget) => Promise<void>;
  activeTarget: BackupTarget | null;
  transfer: Transfer | null;
  /** The share sheet does not report a cancellation, so the teacher is asked. */
  shareConfirmation: { onConfirm: () => Promise<void>; onClose: () => void } | null;
}

/** Creates a backup, hands it to the system and records its time. */
export function useBackupExport(): BackupExport {
  const { t } = useTranslation('backup');
  const { saveFile, shareFile, fileStore } = useServices();
  const { storage } = useStorage();
  const workspace = useWorkspace();
  const { transfer, runTransfer } = useTransfer();
  const rawCopyExport = useRawCopyExport(runTransfer);
  const [lastTarget, setLastTarget] = useState<BackupTarget | null>(null);
  const [sharedFile, setSharedFile] = useState<BackupFile | null>(null);

  function recordBackup({ createdAt }: BackupFile): Promise<void> {
    return workspace.database.runTransaction((transaction) =>
      writeSetting(transaction, LAST_BACKUP_TIME, createdAt),
    );
  }

  async function saveBackup(file: BackupFile): Promise<void> {
    const outcome = await saveFile(file).finally(() => fileStore.deleteTemporaryFile(file.uri));
    if (outcome === 'cancelled') return;
    await recordBackup(file);
    showToast(t('export.saved'));
  }

  async function exportBackup(target: BackupTarget): Promise<void> {
    setLastTarget(target);
    const file = await runTransfer(t('export.progress'), (options) =>
      createBackup(storage, workspace, options),
    );
    if (!file) return;
    if (target === 'save') return saveBackup(file);
    await shareFile(file);
    setSharedFile(file);
  }

  function showExportError(error: unknown): void {
    if (!isCorruptDatabaseError(error)) return showStorageErrorToast(error);
    showToast(t('export.corruptDatabase'), {
      label: t('recovery.saveCopy'),
      onPress: rawCopyExport.run,
    });
  }

  const { run, isRunning } = useAsyncAction(exportBackup, showExportError);
  return {
    exportBackup: run,
    activeTarget: isRunning ? lastTarget : null,
    transfer,
    shareConfirmation: sharedFile && {
      onConfirm: () => recordBackup(sharedFile),
      onClose: () => setSharedFile(null),
    },
  };
}
