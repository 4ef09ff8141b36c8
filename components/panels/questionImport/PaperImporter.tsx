import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/app/toastStore';
import { useServices } from '@/hooks/app/useServices';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import {
  addEntriesToBank,
  listEntriesWithTopic,
} from '@/lib/questionImport/destinations/addToBank';
import { addEntriesToPaper, removeAddition } from '@/lib/questionImport/destinations/addToPaper';
import { listQuestionEntries, type SplitEntry } from '@/lib/questionImport/entries/entry';
import { purgeBankEntries } from '@/lib/storage/bankImportRepository';

import { QuestionImporter } from './QuestionImporter';

export interface PaperImporterProps {
  editor: PaperEditor;
  /** Takes the questions that have no section heading. `null` adds a section for them. */
  sectionId: string | null;
}

/** Adds many questions to the open paper, as one step of its undo history. */
export function PaperImporter({ editor, sectionId }: PaperImporterProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { generateId, getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const { paper, updatePaper, addUndoStep, closeSheet } = editor;

  async function addQuestions(entries: SplitEntry[]): Promise<void> {
    const bankEntryIds = await database.runTransaction((transaction) =>
      addEntriesToBank(transaction, listEntriesWithTopic(entries), getCurrentTime()),
    );
    const extendedPaper = addEntriesToPaper(paper, entries, sectionId, generateId);
    updatePaper(() => extendedPaper);
    closeSheet();

    function removeQuestions(): void {
      updatePaper((current) => removeAddition(current, paper, extendedPaper));
      showToast(t('result.undone'));
      database
        .runTransaction((transaction) => purgeBankEntries(transaction, bankEntryIds))
        .catch(showErrorToast);
    }
    addUndoStep(removeQuestions, t('result.added', { count: listQuestionEntries(entries).length }));
  }

  return (
    <QuestionImporter
      destination={{ name: 'paper', paper }}
      onSubmit={addQuestions}
      onClose={closeSheet}
    />
  );
}
