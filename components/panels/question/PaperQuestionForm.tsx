import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveToBankFields } from '@/components/domain/bank/SaveToBankFields';
import { QuestionForm, type BankControls } from '@/components/domain/question/QuestionForm';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useServices } from '@/hooks/app/useServices';
import { useSaveToBank, type SaveToBankState } from '@/hooks/bank/useSaveToBank';
import { joinDetails } from '@/lib/common/joinDetails';
import {
  calculateTargetNumber,
  createNewTarget,
  findSuggestedSection,
  storeQuestion,
  type QuestionTarget,
} from '@/lib/editor/question/questionTarget';
import { i18n } from '@/lib/i18n';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';
import { calculatePaperMarks, formatMarks } from '@/lib/paper/marks';
import type { Paper, Section } from '@/lib/paper/paper';
import { findSection } from '@/lib/paper/paperEdits';
import type { Question } from '@/lib/paper/question';
import type { SaveStatus } from '@/lib/storage/autosave';
import type { RecordUpdater } from '@/lib/storage/recordStore';

export interface PaperQuestionFormProps {
  paper: Paper;
  /** Read on mount only. */
  initialTarget: QuestionTarget;
  saveStatus: SaveStatus;
  updatePaper: (updater: RecordUpdater<Paper>) => void;
}

function buildBankControls(state: SaveToBankState): BankControls {
  const fields = <SaveToBankFields state={state} />;
  if (state.status === 'loading') return { fields };
  if (state.status !== 'absent')
    return { fields, summary: i18n.t(`bank:saveOne.summaries.${state.status}`) };
  return {
    fields,
    summary: state.isEnabled ? i18n.t('bank:labelsSummary') : '',
    isSaving: state.isEnabled,
    onSavingChange: state.setIsEnabled,
  };
}

/** The question form, with each edit stored in `paper`. */
export function PaperQuestionForm({
  paper,
  initialTarget,
  saveStatus,
  updatePaper,
}: PaperQuestionFormProps): ReactNode {
  const { t } = useTranslation('editor');
  const { generateId } = useServices();
  const [target, setTarget] = useState(initialTarget);
  const bankState = useSaveToBank(target.question);
  const { layout } = paper;
  const section = findSection(paper, target.sectionId);
  const suggestedSection = findSuggestedSection(paper, target);

  function changeQuestion(question: Question): void {
    setTarget((current) => ({ ...current, question }));
    updatePaper((current) => storeQuestion(current, { ...target, question }));
  }

  function startSection(nextSection: Section): Question {
    const nextTarget = createNewTarget(nextSection, generateId);
    setTarget(nextTarget);
    return nextTarget.question;
  }

  const totalLabel = t(paper.targetMarks === null ? 'total' : 'totalOfTarget', {
    total: formatMarks(calculatePaperMarks(paper)),
    target: formatMarks(paper.targetMarks ?? 0),
  });
  const suggestion = suggestedSection && {
    message: t('sectionFull', { count: section?.suggestedQuestionCount }),
    actionLabel: t('nextSection'),
    onAccept: () => startSection(suggestedSection),
  };

  return (
    <QuestionForm
      title={t('title', { number: calculateTargetNumber(paper, target) })}
      subtitle={joinDetails([section?.title ?? '', totalLabel])}
      saveStatus={saveStatus}
      initialQuestion={target.question}
      layout={layout}
      writtenSpaceStyle={section?.questionDefaults?.answerSpace.style}
      maxImageWidthPt={calculateColumnWidthPt(layout.pageSetup, layout.columnCount)}
      bank={buildBankControls(bankState)}
      suggestion={suggestion}
      onChange={changeQuestion}
      onAddNext={(question) =>
        setTarget({ ...target, question, index: target.index + 1, isNew: true })
      }
      onClose={navigateBack}
    />
  );
}
