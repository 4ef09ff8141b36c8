import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { showToast } from '@/hooks/app/toastStore';
import { showStorageErrorToast } from '@/hooks/backup/showStorageErrorToast';
import { useStorage } from '@/hooks/backup/useStorage';
import { formatDateTime } from '@/lib/backup/labels';
import type { PreviousSlot } from '@/lib/storage/slotState';

export interface SwitchWorkspacePromptProps {
  previousSlot: PreviousSlot;
  onClose: () => void;
}

/** Asks before the active and the previous workspace are swapped. */
export function SwitchWorkspacePrompt({
  previousSlot: { slotIndex, replacedAt },
  onClose,
}: SwitchWorkspacePromptProps): ReactNode {
  const { t } = useTranslation('backup');
  const { switchWorkspace } = useStorage();

  function switchToPreviousSlot(): Promise<void> {
    return switchWorkspace(slotIndex, 'undo').then(
      () => showToast(t('previous.switched')),
      showStorageErrorToast,
    );
  }

  return (
    <ConfirmPrompt
      title={t('previous.switchTitle')}
      message={t('previous.switchMessage', { date: formatDateTime(replacedAt) })}
      confirmLabel={t('previous.switchConfirm')}
      onConfirm={switchToPreviousSlot}
      onClose={onClose}
    />
  );
}
