import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import type { RestoreFlow } from '@/hooks/backup/useRestore';

import { RestoreSheet, type RestoreSheetProps } from './RestoreSheet';
import { TransferDialog } from './TransferDialog';

export interface RestoreOverlaysProps extends Pick<RestoreSheetProps, 'currentDatabase'> {
  restoreFlow: RestoreFlow;
}

/** The overlay for the current step of a restore. */
export function RestoreOverlays({ restoreFlow, currentDatabase }: RestoreOverlaysProps): ReactNode {
  const { t } = useTranslation('backup');
  const { transfer, stagedRestore, errorCode, finishRestore } = restoreFlow;

  if (transfer) return <TransferDialog {...transfer} />;
  if (stagedRestore) {
    return (
      <RestoreSheet
        stagedRestore={stagedRestore}
        currentDatabase={currentDatabase}
        isBusy={finishRestore.isRunning}
        onConfirm={() => finishRestore.run('activate')}
        onClose={() => finishRestore.run('discard')}
      />
    );
  }
  if (!errorCode) return null;
  return (
    <ConfirmPrompt
      title={t('restore.refusedTitle')}
      message={t(`restore.errors.${errorCode}`)}
      confirmLabel={t('restore.chooseAnother')}
      onConfirm={restoreFlow.pickBackup}
      onClose={restoreFlow.dismissError}
    >
      <NoticeBanner tone="success" icon="checkmark-circle" message={t('restore.unchanged')} />
    </ConfirmPrompt>
  );
}
