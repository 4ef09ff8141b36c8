import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useRecordDeletion } from '@/hooks/storage/useRecordDeletion';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { createDocumentRecord } from '@/lib/document/document';
import { getDocumentTitle } from '@/lib/document/documentSummary';
import {
  DOCUMENT_RECORD,
  setDocumentDeletedAt,
  writeDocumentCopy,
} from '@/lib/storage/documentRepository';

import { openDocument } from './documentNavigation';

export interface DocumentListActions {
  createDocument: () => void;
  renameDocument: (documentId: string, title: string) => Promise<void>;
  duplicateDocument: (documentId: string) => void;
  deleteDocument: (documentId: string) => void;
}

export function useDocumentListActions(): DocumentListActions {
  const { t } = useTranslation(['documents', 'common']);
  const { generateId, getCurrentTime } = useServices();
  const { database, recordStore, autosave } = useWorkspace();
  const deleteDocument = useRecordDeletion(
    DOCUMENT_RECORD,
    setDocumentDeletedAt,
    t('list.deleted'),
  );

  const createAction = useAsyncAction(async () => {
    const record = createDocumentRecord(generateId, getCurrentTime());
    recordStore.putRecord(DOCUMENT_RECORD, record);
    openDocument(record.id);
    await autosave.flush();
  });

  const duplicateAction = useAsyncAction(async (documentId: string) => {
    const record = await recordStore.loadRecord(DOCUMENT_RECORD, documentId);
    if (!record) return;
    const title = t('list.copyTitle', {
      title: getDocumentTitle(record) || t('common:untitledDocument'),
    });
    const copy = { ...record, id: generateId(), title, updatedAt: getCurrentTime() };
    await database.runTransaction((transaction) =>
      writeDocumentCopy(transaction, copy, documentId),
    );
    showToast(t('list.duplicated'), {
      label: t('list.open'),
      onPress: () => openDocument(copy.id),
    });
  });

  return {
    createDocument: createAction.run,
    renameDocument: (documentId, title) =>
      recordStore.updateRecord(DOCUMENT_RECORD, documentId, (record) => ({ ...record, title })),
    duplicateDocument: duplicateAction.run,
    deleteDocument,
  };
}
