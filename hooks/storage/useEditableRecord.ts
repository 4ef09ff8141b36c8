import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/hooks/app/toastStore';
import { useAsyncValue, type AsyncValue } from '@/hooks/app/useAsyncValue';
import type { SaveStatus } from '@/lib/storage/autosave';
import {
  getRecordKey,
  type EditableRecord,
  type RecordKind,
  type RecordUpdater,
} from '@/lib/storage/recordStore';

import { useWorkspace } from './useWorkspace';

export interface RecordEditor<Value> {
  /** Its value is `null` when the record does not exist. */
  record: AsyncValue<Value | null>;
  saveStatus: SaveStatus;
  /** Applies an edit at once, sets `updatedAt` and schedules the autosave. */
  updateRecord: (updater: RecordUpdater<Value>) => void;
}

/** Opens a record for editing. It is saved when the calling component unmounts. */
export function useEditableRecord<Value extends EditableRecord>(
  kind: RecordKind<Value>,
  id: string,
): RecordEditor<Value> {
  const { recordStore, autosave } = useWorkspace();
  const key = getRecordKey(kind, id);

  useEffect(() => recordStore.retainRecord(key), [recordStore, key]);
  const loadResult = useAsyncValue(
    useCallback(() => recordStore.loadRecord(kind, id), [recordStore, kind, id]),
  );
  const value = useStore(recordStore.valueStore, () => recordStore.getLoadedRecord(kind, id));
  const saveStatus = useStore(
    autosave.statusStore,
    (statuses): SaveStatus => statuses[key] ?? 'saved',
  );

  const record = useMemo<AsyncValue<Value | null>>(
    () => (value ? { status: 'ready', value, reload: loadResult.reload } : loadResult),
    [value, loadResult],
  );
  const updateRecord = useCallback(
    (updater: RecordUpdater<Value>) =>
      void recordStore.updateRecord(kind, id, updater).catch(showErrorToast),
    [recordStore, kind, id],
  );

  return { record, saveStatus, updateRecord };
}
