import { showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import type { Transaction } from '@/lib/storage/database';
import type { EditableRecord, RecordKind } from '@/lib/storage/recordStore';

import { useWorkspace } from './useWorkspace';

/** Returns an action that soft-deletes a record and shows `message` with Undo. */
export function useRecordDeletion<Value extends EditableRecord>(
  kind: RecordKind<Value>,
  setDeletedAt: (transaction: Transaction, id: string, deletedAt: number | null) => Promise<void>,
  message: string,
): (id: string) => void {
  const { getCurrentTime } = useServices();
  const { database, recordStore, autosave } = useWorkspace();

  return useAsyncAction(async (id: string) => {
    await database.runTransaction(async (transaction) => {
      // A new record that could not be saved yet has no row to mark as deleted.
      const unsavedRecord = recordStore.getLoadedRecord(kind, id);
      if (unsavedRecord) await kind.write(transaction, unsavedRecord);
      await setDeletedAt(transaction, id, getCurrentTime());
    });
    await autosave.flush();
    showUndoToast(message, () =>
      database.runTransaction((transaction) => setDeletedAt(transaction, id, null)),
    );
  }).run;
}
