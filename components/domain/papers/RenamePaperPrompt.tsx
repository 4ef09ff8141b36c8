import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPrompt, type TextPromptProps } from '@/components/ui/TextPrompt';

export type RenamePaperPromptProps = Pick<TextPromptProps, 'initialValue' | 'onSubmit' | 'onClose'>;

/** Asks for the name under which a paper is listed. */
export function RenamePaperPrompt(promptProps: RenamePaperPromptProps): ReactNode {
  const { t } = useTranslation('papers');
  return (
    <TextPrompt {...promptProps} title={t('renamePrompt.title')} label={t('renamePrompt.label')} />
  );
}
