import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { palette } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

export interface ConfirmPromptProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. A rejection shows a toast. */
  onConfirm: () => unknown;
  onClose: () => void;
  /** Details shown under the message. */
  children?: ReactNode;
}

/** Asks before an action, open while mounted. */
export function ConfirmPrompt({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmPromptProps): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useAsyncAction(() => {
    onClose();
    return onConfirm();
  });

  const footer = (
    <>
      <ActionButton
        label={confirmLabel}
        tone={isDestructive ? 'danger' : undefined}
        onPress={confirmAction.run}
      />
      <ActionButton
        label={cancelLabel ?? t('cancel')}
        variant="tinted"
        tone="neutral"
        onPress={onClose}
      />
    </>
  );

  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <AppText color={palette.muted}>{message}</AppText>
      {children}
    </BottomSheet>
  );
}
