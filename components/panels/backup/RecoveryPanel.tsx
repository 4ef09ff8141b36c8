import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreOverlays } from '@/components/domain/backup/RestoreOverlays';
import { SwitchWorkspacePrompt } from '@/components/domain/backup/SwitchWorkspacePrompt';
import { TransferDialog } from '@/components/domain/backup/TransferDialog';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { ErrorView } from '@/components/ui/ErrorView';
import { Screen } from '@/components/ui/Screen';
import { showStorageErrorToast } from '@/hooks/backup/showStorageErrorToast';
import { usePreviousSlots } from '@/hooks/backup/usePreviousSlots';
import { useRawCopyExport } from '@/hooks/backup/useRawCopyExport';
import { useRestore } from '@/hooks/backup/useRestore';
import { useStorage } from '@/hooks/backup/useStorage';
import { useTransfer } from '@/hooks/backup/useTransfer';
import { isDiskIoError, isStorageFullError, NewerDatabaseError } from '@/lib/storage/errors';
import { prepareUnusedSlot } from '@/lib/storage/slotState';

export interface RecoveryPanelProps {
  /** The reason that the workspace did not open. */
  error: unknown;
  onRetry: () => void;
}

function classifyOpenError(error: unknown): 'newer' | 'storageFull' | 'diskIo' | 'unreadable' {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (isStorageFullError(error)) return 'storageFull';
  return isDiskIoError(error) ? 'diskIo' : 'unreadable';
}

/** Replaces the app when its database does not open. No action here changes that database. */
export function RecoveryPanel({ error, onRetry }: RecoveryPanelProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { storage, switchWorkspace } = useStorage();
  const [previousSlot] = usePreviousSlots().previousSlots;
  const { transfer, runTransfer } = useTransfer();
  const rawCopyExport = useRawCopyExport(runTransfer);
  const restoreFlow = useRestore();
  const [prompt, setPrompt] = useState<'switch' | 'reset' | null>(null);
  const closePrompt = (): void => setPrompt(null);
  const cause = classifyOpenError(error);
  const hasFreeSpace = cause !== 'storageFull';

  function resetWorkspace(): Promise<void> {
    return prepareUnusedSlot(storage)
      .then((slotIndex) => switchWorkspace(slotIndex, 'reset'))
      .catch(showStorageErrorToast);
  }

  const footer = hasFreeSpace && (
    <>
      <ActionButton
        label={t('recovery.saveCopy')}
        icon="download-outline"
        isBusy={rawCopyExport.isRunning}
        onPress={rawCopyExport.run}
      />
      <ActionButton
        label={t('restore.title')}
        icon="folder-open-outline"
        variant="tinted"
        onPress={restoreFlow.pickBackup}
      />
    </>
  );

  return (
    <Screen tone="tools" footer={footer}>
      <ErrorView title={t(`recovery.${cause}.title`)} message={t(`recovery.${cause}.message`)}>
        <ActionButton
          label={t('common:tryAgain')}
          icon="refresh"
          variant={hasFreeSpace ? 'text' : 'filled'}
          isCompact={hasFreeSpace}
          onPress={onRetry}
        />
        {hasFreeSpace && previousSlot && (
          <ActionButton
            label={t('recovery.switchBack')}
            variant="text"
            tone="neutral"
            isCompact
            onPress={() => setPrompt('switch')}
          />
        )}
        {hasFreeSpace && (
          <ActionButton
            label={t('recovery.reset')}
            variant="text"
            tone="neutral"
            isCompact
            onPress={() => setPrompt('reset')}
          />
        )}
      </ErrorView>
      {transfer && <TransferDialog {...transfer} />}
      <RestoreOverlays restoreFlow={restoreFlow} currentDatabase={null} />
      {prompt === 'switch' && previousSlot && (
        <SwitchWorkspacePrompt previousSlot={previousSlot} onClose={closePrompt} />
      )}
      {prompt === 'reset' && (
        <ConfirmPrompt
          title={t('recovery.resetTitle')}
          message={t('recovery.resetMessage')}
          confirmLabel={t('recovery.resetConfirm')}
          onConfirm={resetWorkspace}
          onClose={closePrompt}
        />
      )}
    </Screen>
  );
}
