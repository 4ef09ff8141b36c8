import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import type { QuestionAction, QuestionSheet } from '@/lib/editor/question/questionActions';
import { findOutlineNode } from '@/lib/editor/question/questionOutline';
import type { LabelLanguage } from '@/lib/paper/paper';
import { QUESTION_TYPES, type Question } from '@/lib/paper/question';

import { MatchPicker } from './MatchPicker';
import { PartMenu } from './PartMenu';
import { QuestionSettingsSheet } from './QuestionSettingsSheet';

export interface QuestionSheetViewProps {
  sheet: QuestionSheet;
  draft: Question;
  labelLanguage: LabelLanguage;
  isInPaper: boolean;
  /** Shown in the settings of the whole question, not in those of its parts. */
  bankFields: ReactNode;
  onAction: (action: QuestionAction) => void;
  onClose: () => void;
}

/** The sheet that a control of the question form has opened. */
export function QuestionSheetView({
  sheet,
  draft,
  labelLanguage,
  isInPaper,
  bankFields,
  onAction,
  onClose,
}: QuestionSheetViewProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { questionId } = sheet;
  const node = findOutlineNode(draft, questionId, labelLanguage);
  const isRoot = questionId === draft.id;

  switch (sheet.name) {
    case 'settings':
      return (
        <QuestionSettingsSheet
          node={node}
          showsPageBreak={isRoot && isInPaper}
          onChange={(settings) => onAction({ type: 'setSettings', questionId, settings })}
          onClose={onClose}
        >
          {isRoot && bankFields}
        </QuestionSettingsSheet>
      );
    case 'menu':
      return <PartMenu node={node} onAction={onAction} onClose={onClose} />;
    case 'type':
      return (
        <MenuSheet
          title={t('questionType')}
          items={QUESTION_TYPES.map((type) => ({
            label: t(`common:questionTypes.${type}`),
            isChecked: type === node.question.type,
            onPress: () => onAction({ type: 'setType', questionId, questionType: type }),
          }))}
          onClose={onClose}
        />
      );
    case 'match':
      return (
        <MatchPicker
          node={node}
          leftId={sheet.leftId}
          onSelect={(rightId) =>
            onAction({ type: 'setMatch', questionId, leftId: sheet.leftId, rightId })
          }
          onClose={onClose}
        />
      );
  }
}
