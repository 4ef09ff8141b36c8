import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { isBlankDocument } from '@/lib/document/document';
import { DOCUMENT_RECORD, setDocumentDeletedAt } from '@/lib/storage/documentRepository';

/** Returns a function that deletes a document if it is blank, so that it leaves no row in the list. */
export function useBlankDocumentDiscard(): (documentId: string) => Promise<void> {
  const { getCurrentTime } = useServices();
  const { database, recordStore, autosave } = useWorkspace();

  return async (documentId) => {
    const record = recordStore.getLoadedRecord(DOCUMENT_RECORD, documentId);
    if (!record || !isBlankDocument(record)) return;
    await autosave.flush();
    await database.runTransaction((transaction) =>
      setDocumentDeletedAt(transaction, documentId, getCurrentTime()),
    );
  };
}
