import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { QuestionSettings } from '@/lib/editor/question/questionActions';
import type { OutlineNode } from '@/lib/editor/question/questionOutline';
import { isOptionOrderLocked } from '@/lib/paper/optionOrder';
import { MAX_ATTEMPT_COUNT } from '@/lib/paper/paper';
import { isQuestionGroup } from '@/lib/paper/question';
import { describeOwnWarnings } from '@/lib/paper/structureWarnings';

import { AnswerSpaceFields } from './AnswerSpaceFields';

export interface QuestionSettingsSheetProps {
  node: OutlineNode;
  showsPageBreak: boolean;
  onChange: (settings: QuestionSettings) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** The settings of a question, part or alternative. Each change applies at once. */
export function QuestionSettingsSheet({
  node,
  showsPageBreak,
  onChange,
  onClose,
  children,
}: QuestionSettingsSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { question, path } = node;
  const { parts, attemptCount } = question;
  const isLeaf = !isQuestionGroup(question);

  return (
    <BottomSheet
      title={path || t('settings.title')}
      footer={<ActionButton label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      {isLeaf && (
        <AnswerSpaceFields
          value={question.answerSpace}
          onChange={(answerSpace) => onChange({ answerSpace })}
        />
      )}
      {isLeaf && question.type === 'mcq' && (
        <SwitchRow
          label={t('settings.lock')}
          description={t('settings.lockHint')}
          value={isOptionOrderLocked(question)}
          onChange={(isLocked) => onChange({ isOptionOrderLocked: isLocked })}
        />
      )}
      {parts.length > 0 && (
        <SwitchRow
          label={t('settings.attemptToggle')}
          value={attemptCount !== null}
          onChange={(isOn) =>
            onChange({ attemptCount: isOn ? Math.max(1, parts.length - 1) : null })
          }
        />
      )}
      {parts.length > 0 && attemptCount !== null && (
        <StepperRow
          label={t('settings.attemptCount')}
          value={attemptCount}
          minimum={1}
          maximum={MAX_ATTEMPT_COUNT}
          isInteger
          onChange={(count) => onChange({ attemptCount: count })}
        />
      )}
      {describeOwnWarnings(question).map((warning) => (
        <NoticeBanner key={warning} message={warning} />
      ))}
      {showsPageBreak && (
        <SwitchRow
          label={t('settings.pageBreak')}
          description={t('settings.pageBreakHint')}
          value={question.hasPageBreakBefore}
          onChange={(hasPageBreakBefore) => onChange({ hasPageBreakBefore })}
        />
      )}
      {children}
    </BottomSheet>
  );
}
