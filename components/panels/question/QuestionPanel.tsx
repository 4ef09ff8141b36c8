import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/app/useServices';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import {
  findQuestionTarget,
  type QuestionRouteParameters,
} from '@/lib/editor/question/questionTarget';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';

import { PaperQuestionForm } from './PaperQuestionForm';

export interface QuestionPanelProps extends QuestionRouteParameters {
  paperId: string;
}

/** Loads a paper and opens the form on one of its questions, or on a new one. */
export function QuestionPanel({ paperId, ...parameters }: QuestionPanelProps): ReactNode {
  const { t } = useTranslation('editor');
  const { generateId } = useServices();
  const { record, saveStatus, updateRecord } = useEditableRecord(PAPER_RECORD, paperId);
  const paper = record.status === 'ready' ? record.value : null;
  const target = paper && findQuestionTarget(paper, parameters, generateId);

  if (!paper || !target) {
    return (
      <Screen tone="papers">
        <TopBar title={t('stem.label')} leaveIcon="close" />
        <AsyncContent source={record}>{() => <NotFoundView />}</AsyncContent>
      </Screen>
    );
  }
  return (
    <PaperQuestionForm
      key={`${paper.id}/${parameters.questionId}`}
      paper={paper}
      initialTarget={target}
      saveStatus={saveStatus}
      updatePaper={updateRecord}
    />
  );
}
