import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useRecordDeletion } from '@/hooks/storage/useRecordDeletion';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { copyPaper } from '@/lib/paper/copies';
import type { Paper } from '@/lib/paper/paper';
import { getPaperName } from '@/lib/paper/screenLabels';
import { createPaperFromTemplate, type TemplateName } from '@/lib/paper/templates';
import { UnreadableRecordError } from '@/lib/storage/errors';
import {
  listPaperSummaries,
  PAPER_RECORD,
  setPaperDeletedAt,
  writePaperCopy,
} from '@/lib/storage/paperRepository';
import { getUnsavedRecords } from '@/lib/storage/unsavedRecords';
import type { Workspace } from '@/lib/storage/workspace';

import { openPaper } from './paperNavigation';
import { useUneditedPaperDiscard } from './useUneditedPaperDiscard';

export interface PaperListActions {
  createPaper: (templateName: TemplateName) => void;
  renamePaper: (paperId: string, title: string) => Promise<void>;
  duplicatePaper: (paperId: string) => void;
  deletePaper: (paperId: string) => void;
}

/** Loads the most recently updated paper that is readable. */
export async function loadLastPaper(workspace: Workspace): Promise<Paper | null> {
  const unsavedPapers = getUnsavedRecords(workspace, PAPER_RECORD);
  for (const { id } of await listPaperSummaries(workspace.database, unsavedPapers)) {
    try {
      return await workspace.recordStore.loadRecord(PAPER_RECORD, id);
    } catch (error) {
      if (!(error instanceof UnreadableRecordError)) throw error;
    }
  }
  return null;
}

export function usePaperListActions(): PaperListActions {
  const { t } = useTranslation('papers');
  const { generateId, getCurrentTime } = useServices();
  const workspace = useWorkspace();
  const { database, recordStore } = workspace;
  const deletePaper = useRecordDeletion(PAPER_RECORD, setPaperDeletedAt, t('list.deleted'));
  const registerCreatedPaper = useUneditedPaperDiscard();

  const createAction = useAsyncAction(async (templateName: TemplateName) => {
    const lastPaper = await loadLastPaper(workspace);
    const paper = createPaperFromTemplate(templateName, lastPaper, generateId, getCurrentTime());
    recordStore.putRecord(PAPER_RECORD, paper);
    registerCreatedPaper(paper);
    openPaper(paper.id);
  });

  const duplicateAction = useAsyncAction(async (paperId: string) => {
    const paper = await recordStore.loadRecord(PAPER_RECORD, paperId);
    if (!paper) return;
    const customTitle = t('list.copyTitle', { title: getPaperName(paper) });
    const copy = { ...copyPaper(paper, generateId, getCurrentTime()), customTitle };
    await database.runTransaction((transaction) => writePaperCopy(transaction, copy, paperId));
    showToast(t('list.duplicated'), { label: t('list.open'), onPress: () => openPaper(copy.id) });
  });

  return {
    createPaper: createAction.run,
    renamePaper: (paperId, customTitle) =>
      recordStore.updateRecord(PAPER_RECORD, paperId, (paper) => ({ ...paper, customTitle })),
    duplicatePaper: duplicateAction.run,
    deletePaper,
  };
}
