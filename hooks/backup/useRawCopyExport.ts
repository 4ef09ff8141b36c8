import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { createRawCopy } from '@/lib/backup/createBackup';

import { useStorage } from './useStorage';
import type { TransferRunner } from './useTransfer';

/** An action that saves the stored files as they are, without opening the database. */
export function useRawCopyExport(runTransfer: TransferRunner['runTransfer']): AsyncAction<[]> {
  const { t } = useTranslation('backup');
  const { saveFile } = useServices();
  const { storage } = useStorage();

  return useAsyncAction(async () => {
    const file = await runTransfer(t('recovery.copyProgress'), (options) =>
      createRawCopy(storage, options),
    );
    if (!file) return;
    const outcome = await saveFile(file).finally(() =>
      storage.fileStore.deleteTemporaryFile(file.uri),
    );
    if (outcome === 'saved') showToast(t('recovery.copySaved'));
  });
}
