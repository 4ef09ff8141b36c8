import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TopBar } from '@/components/ui/TopBar';
import { TopBarChip } from '@/components/ui/TopBarChip';
import type { SubmitIntent } from '@/hooks/question/useQuestionSubmit';

export interface QuestionTopBarProps {
  title: string;
  subtitle: string;
  onSubmit: (intent: SubmitIntent) => void;
}

/** The form's title between Close and Done. */
export const QuestionTopBar = memo(function QuestionTopBar({
  title,
  subtitle,
  onSubmit,
}: QuestionTopBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TopBar title={title} subtitle={subtitle} leaveIcon="close" onLeave={() => onSubmit('leave')}>
      <TopBarChip label={t('done')} isSelected onPress={() => onSubmit('done')} />
    </TopBar>
  );
});
