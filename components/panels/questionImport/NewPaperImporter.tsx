import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/hooks/app/toastStore';
import { useServices } from '@/hooks/app/useServices';
import { openPaper } from '@/hooks/papers/paperNavigation';
import { loadLastPaper } from '@/hooks/papers/usePaperListActions';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import {
  addEntriesToBank,
  listEntriesWithTopic,
} from '@/lib/questionImport/destinations/addToBank';
import { createPaperFromEntries } from '@/lib/questionImport/destinations/addToPaper';
import { listQuestionEntries, type SplitEntry } from '@/lib/questionImport/entries/entry';
import { purgeBankEntries } from '@/lib/storage/bankImportRepository';
import { PAPER_RECORD, setPaperDeletedAt } from '@/lib/storage/paperRepository';

import { QuestionImporter } from './QuestionImporter';

export interface NewPaperImporterProps {
  onClose: () => void;
}

/** Creates a paper from text or a file, and opens it. */
export function NewPaperImporter({ onClose }: NewPaperImporterProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { generateId, getCurrentTime } = useServices();
  const workspace = useWorkspace();
  const { database } = workspace;

  async function removePaper(paperId: string, bankEntryIds: string[]): Promise<void> {
    router.dismissTo('/');
    await database.runTransaction(async (transaction) => {
      await setPaperDeletedAt(transaction, paperId, getCurrentTime());
      await purgeBankEntries(transaction, bankEntryIds);
    });
  }

  async function createPaper(entries: SplitEntry[]): Promise<void> {
    const paper = createPaperFromEntries(
      entries,
      await loadLastPaper(workspace),
      generateId,
      getCurrentTime(),
    );
    const bankEntryIds = await database.runTransaction(async (transaction) => {
      await PAPER_RECORD.write(transaction, paper);
      return addEntriesToBank(transaction, listEntriesWithTopic(entries), paper.createdAt);
    });
    onClose();
    openPaper(paper.id);
    showUndoToast(t('result.added', { count: listQuestionEntries(entries).length }), () =>
      removePaper(paper.id, bankEntryIds),
    );
  }

  return (
    <QuestionImporter destination={{ name: 'newPaper' }} onSubmit={createPaper} onClose={onClose} />
  );
}
