import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreOverlays } from '@/components/domain/backup/RestoreOverlays';
import { SwitchWorkspacePrompt } from '@/components/domain/backup/SwitchWorkspacePrompt';
import { TransferDialog } from '@/components/domain/backup/TransferDialog';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { ErrorView } from '@/components/ui/ErrorView';
import { Screen } from '@/components/ui/Screen';
import { usePreviousSlot } from '@/hooks/backup/usePreviousSlot';
import { useRawCopyExport } from '@/hooks/backup/useRawCopyExport';
import { useRestore } from '@/hooks/backup/useRestore';
import { useStorage } from '@/hooks/backup/useStorage';
import { useTransfer } from '@/hooks/backup/useTransfer';
import { isStorageFullError, NewerDatabaseError } from '@/lib/storage/errors';
import { prepareSpareSlot } from '@/lib/storage/slotState';

export interface RecoveryPanelProps {
  /** The reason that the workspace did not open. */
  error: unknown;
  onRetry: () => void;
}

function classifyOpenError(error: unknown): 'newer' | 'storageFull' | 'unreadable' {
  if (error instanceof NewerDatabaseError) return 'newer';
  return isStorageFullError(error) ? 'storageFull' : 'unreadable';
}

/** Replaces the app when its database does not open. No action here changes that database. */
export function RecoveryPanel({ error, onRetry }: RecoveryPanelProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { storage, switchWorkspace } = useStorage();
  const { previousSlot } = usePreviousSlot();
  const { transfer, runTransfer } = useTransfer();
  const rawCopyExport = useRawCopyExport(runTransfer);
  const restoreFlow = useRestore();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const closePrompt = (): void => setIsPromptOpen(false);
  const cause = classifyOpenError(error);
  const hasFreeSpace = cause !== 'storageFull';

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
        isBusy={restoreFlow.pickBackup.isRunning}
        onPress={restoreFlow.pickBackup.run}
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
        {hasFreeSpace && (
          <ActionButton
            label={t(previousSlot ? 'recovery.switchBack' : 'recovery.reset')}
            variant="text"
            tone="neutral"
            isCompact
            onPress={() => setIsPromptOpen(true)}
          />
        )}
      </ErrorView>
      {transfer && <TransferDialog {...transfer} />}
      <RestoreOverlays restoreFlow={restoreFlow} currentDatabase={null} />
      {isPromptOpen && previousSlot && (
        <SwitchWorkspacePrompt previousSlot={previousSlot} onClose={closePrompt} />
      )}
      {isPromptOpen && !previousSlot && (
        <ConfirmPrompt
          title={t('recovery.resetTitle')}
          message={t('recovery.resetMessage')}
          confirmLabel={t('recovery.resetConfirm')}
          onConfirm={async () => switchWorkspace(await prepareSpareSlot(storage), 'reset')}
          onClose={closePrompt}
        />
      )}
    </Screen>
  );
}
