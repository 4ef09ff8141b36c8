import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { palette } from '@/constants/tokens';
import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { EMPTY_BANK_LABELS } from '@/lib/bank/bankEntry';
import type { Question } from '@/lib/paper/question';
import { isQuestionComplete } from '@/lib/paper/questionValidation';
import { addMissingBankEntries } from '@/lib/storage/bankRepository';

import { BankLabelFields } from './BankLabelFields';

export interface SaveAllToBankSheetProps {
  questions: Question[];
  onClose: () => void;
}

/** Saves a paper's complete questions to the bank under one topic and set of tags. */
export function SaveAllToBankSheet({ questions, onClose }: SaveAllToBankSheetProps): ReactNode {
  const { t } = useTranslation('bank');
  const { getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const [labels, setLabels] = useState(EMPTY_BANK_LABELS);

  const saveAction = useAsyncAction(async () => {
    const completeQuestions = questions.filter((question) => isQuestionComplete(question));
    const savedCount = await database.runTransaction((transaction) =>
      addMissingBankEntries(transaction, completeQuestions, getCurrentTime(), labels),
    );
    const existingCount = completeQuestions.length - savedCount;
    const incompleteCount = questions.length - completeQuestions.length;
    const sentences: string[] = [t('saveAll.saved', { count: savedCount })];
    if (existingCount > 0) sentences.push(t('saveAll.existing', { count: existingCount }));
    if (incompleteCount > 0) sentences.push(t('saveAll.incomplete', { count: incompleteCount }));
    onClose();
    showToast(sentences.join(' '));
  });

  return (
    <BottomSheet
      title={t('saveAll.title')}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('saveAll.submit')}
          isBusy={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <AppText color={palette.muted}>{t('saveAll.message')}</AppText>
      <BankLabelFields labels={labels} onChange={setLabels} />
    </BottomSheet>
  );
}
