import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { BackupError, type BackupErrorCode } from '@/lib/backup/backupError';
import { stageRestore, type StagedRestore } from '@/lib/backup/stageRestore';
import { clearUnusedSlots } from '@/lib/storage/slotState';

import { showStorageErrorToast } from './showStorageErrorToast';
import { useStorage } from './useStorage';
import { useTransfer, type Transfer } from './useTransfer';

export interface RestoreFlow {
  /** Picks a file and checks it, which sets `stagedRestore` or `errorCode`. */
  pickBackup: () => Promise<void>;
  transfer: Transfer | null;
  stagedRestore: StagedRestore | null;
  /** One action for both decisions, so that a slot is never cleared while it is being activated. */
  finishRestore: AsyncAction<[decision: 'activate' | 'discard']>;
  errorCode: BackupErrorCode | null;
  dismissError: () => void;
}

/** The steps of a restore. It needs no open workspace. */
export function useRestore(): RestoreFlow {
  const { t } = useTranslation('backup');
  const { pickFile } = useServices();
  const { storage, switchWorkspace } = useStorage();
  const { transfer, runTransfer } = useTransfer();
  const [stagedRestore, setStagedRestore] = useState<StagedRestore | null>(null);
  const [errorCode, setErrorCode] = useState<BackupErrorCode | null>(null);

  async function pickAndStageBackup(): Promise<void> {
    // The picker can take a minute to copy a large file. The dialog stops a backup from starting
    // meanwhile, since the two would delete each other's scratch databases.
    const result = await runTransfer(t('restore.progress'), async (options) => {
      const file = await pickFile();
      if (!file) return null;
      return stageRestore(storage, file, options).finally(() =>
        storage.fileStore.deleteTemporaryFile(file.uri),
      );
    });
    if (result) setStagedRestore(result);
    else await clearUnusedSlots(storage);
  }

  function showStagingError(error: unknown): void {
    if (error instanceof BackupError) setErrorCode(error.code);
    else showStorageErrorToast(error);
  }

  async function applyDecision(decision: 'activate' | 'discard'): Promise<void> {
    if (!stagedRestore) return;
    if (decision === 'activate') {
      await switchWorkspace(stagedRestore.slotIndex, 'restore');
      showToast(t('restore.done'));
    } else {
      setStagedRestore(null);
      await clearUnusedSlots(storage);
    }
  }

  return {
    pickBackup: useAsyncAction(pickAndStageBackup, showStagingError).run,
    transfer,
    stagedRestore,
    finishRestore: useAsyncAction(applyDecision, showStorageErrorToast),
    errorCode,
    dismissError: () => setErrorCode(null),
  };
}
