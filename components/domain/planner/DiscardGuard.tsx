import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardPrompt } from '@/components/ui/DiscardPrompt';

export interface DiscardGuardProps {
  hasChanges: boolean;
  onClose: () => void;
  /** Renders a form overlay that calls `requestClose` in place of `onClose`. */
  children: (requestClose: () => void) => ReactNode;
}

/** Asks before a form with unsaved changes closes. */
export function DiscardGuard({ hasChanges, onClose, children }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation('planner');
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  return (
    <>
      {children(hasChanges ? () => setIsPromptOpen(true) : onClose)}
      {isPromptOpen && (
        <DiscardPrompt
          title={t('settings.discardTitle')}
          message={t('settings.discardMessage')}
          onConfirm={onClose}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
