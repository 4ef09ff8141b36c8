import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveToBankFields } from '@/components/domain/bank/SaveToBankFields';
import { QuestionForm } from '@/components/domain/question/QuestionForm';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useSaveToBank } from '@/hooks/bank/useSaveToBank';
import {
  calculateTargetNumber,
  storeQuestion,
  type QuestionTarget,
} from '@/lib/editor/question/questionTarget';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';
import type { Paper } from '@/lib/paper/paper';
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

/** The question form, with each edit stored in `paper`. */
export function PaperQuestionForm({
  paper,
  initialTarget,
  saveStatus,
  updatePaper,
}: PaperQuestionFormProps): ReactNode {
  const { t } = useTranslation('editor');
  const [target, setTarget] = useState(initialTarget);
  const bankState = useSaveToBank(target.question);
  const isInBank =
    bankState.status === 'absent' ? bankState.isEnabled : bankState.status !== 'loading';
  const { layout } = paper;
  const section = findSection(paper, target.sectionId);

  function changeQuestion(question: Question): void {
    setTarget((current) => ({ ...current, question }));
    updatePaper((current) => storeQuestion(current, { ...target, question }));
  }

  return (
    <QuestionForm
      title={t('title', { number: calculateTargetNumber(paper, target) })}
      subtitle={section?.title}
      saveStatus={saveStatus}
      initialQuestion={target.question}
      layout={layout}
      writtenSpaceStyle={section?.questionDefaults?.answerSpace.style}
      maxImageWidthPt={calculateColumnWidthPt(layout.pageSetup, layout.columnCount)}
      extraSettings={<SaveToBankFields state={bankState} />}
      extraSettingsSummary={t(isInBank ? 'settings.inBank' : 'settings.notInBank')}
      onChange={changeQuestion}
      onAddNext={(question) =>
        setTarget({ ...target, question, index: target.index + 1, isNew: true })
      }
      onClose={navigateBack}
    />
  );
}
