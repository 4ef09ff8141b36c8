import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { hideToast } from '@/hooks/app/toastStore';
import type { FormDraft } from '@/hooks/storage/useFormDraft';

export interface DiscardGuardProps {
  draft: Pick<FormDraft<unknown>, 'hasChanges' | 'isRetained' | 'releaseValue'>;
  onClose: () => void;
  /** Renders a form overlay that calls `requestClose` in place of `onClose`. */
  children: (requestClose: () => void) => ReactNode;
}

/** Asks before a form with unsaved changes closes. After a failed save it offers to keep them. */
export function DiscardGuard({ draft, onClose, children }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function openPrompt(): void {
    // The toast of a failed save would cover the prompt's message.
    hideToast();
    setIsPromptOpen(true);
  }

  const prompt = draft.isRetained ? (
    <ConfirmPrompt
      title={t('draft.keepTitle')}
      message={t('draft.keepMessage')}
      confirmLabel={t('common:discard')}
      cancelLabel={t('draft.keep')}
      isDestructive
      onConfirm={draft.releaseValue}
      onClose={onClose}
    />
  ) : (
    <DiscardPrompt
      title={t('draft.discardTitle')}
      message={t('draft.discardMessage')}
      onConfirm={onClose}
      onClose={() => setIsPromptOpen(false)}
    />
  );

  return (
    <>
      {children(draft.hasChanges || draft.isRetained ? openPrompt : onClose)}
      {isPromptOpen && prompt}
    </>
  );
}
