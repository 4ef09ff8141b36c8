import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, showUndoToast } from '@/hooks/app/toastStore';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { addEntriesToBank, attachDirections } from '@/lib/questionImport/destinations/addToBank';
import type { SplitEntry } from '@/lib/questionImport/entries/entry';
import { purgeBankEntries } from '@/lib/storage/bankImportRepository';

import { QuestionImporter } from './QuestionImporter';

export interface BankImporterProps {
  onClose: () => void;
}

/** Adds many questions to the bank. */
export function BankImporter({ onClose }: BankImporterProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { getCurrentTime } = useServices();
  const { database } = useWorkspace();

  async function addQuestions(entries: SplitEntry[]): Promise<void> {
    const questions = attachDirections(entries);
    const entryIds = await database.runTransaction((transaction) =>
      addEntriesToBank(transaction, questions, getCurrentTime()),
    );
    const existingCount = questions.length - entryIds.length;
    const sentences: string[] = [t('result.added', { count: entryIds.length })];
    if (existingCount > 0) sentences.push(t('result.existing', { count: existingCount }));
    onClose();
    if (entryIds.length === 0) showToast(sentences.join(' '));
    else
      showUndoToast(sentences.join(' '), () =>
        database.runTransaction((transaction) => purgeBankEntries(transaction, entryIds)),
      );
  }

  return (
    <QuestionImporter destination={{ name: 'bank' }} onSubmit={addQuestions} onClose={onClose} />
  );
}
