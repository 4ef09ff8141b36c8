import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';

export interface DiscardGuardProps {
  hasChanges: boolean;
  onClose: () => void;
  /** Renders a form overlay that calls `requestClose` in place of `onClose`. */
  children: (requestClose: () => void) => ReactNode;
}

/** Asks before a form with unsaved changes closes. */
export function DiscardGuard({ hasChanges, onClose, children }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  return (
    <>
      {children(hasChanges ? () => setIsPromptOpen(true) : onClose)}
      {isPromptOpen && (
        <ConfirmPrompt
          title={t('settings.discardTitle')}
          message={t('settings.discardMessage')}
          confirmLabel={t('common:discard')}
          cancelLabel={t('common:keepEditing')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
