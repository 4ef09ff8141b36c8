import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPrompt, type ConfirmPromptProps } from './ConfirmPrompt';

export type DiscardPromptProps = Pick<
  ConfirmPromptProps,
  'title' | 'message' | 'onConfirm' | 'onClose'
>;

/** Asks whether to discard unsaved changes or keep editing. */
export function DiscardPrompt(props: DiscardPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmPrompt
      {...props}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      isDestructive
    />
  );
}
