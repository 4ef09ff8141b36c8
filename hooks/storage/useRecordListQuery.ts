import { useCallback, useEffect } from 'react';

import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import type { DatabaseReader } from '@/lib/storage/database';
import type { EditableRecord, RecordKind } from '@/lib/storage/recordStore';
import { getUnsavedRecords } from '@/lib/storage/unsavedRecords';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useWorkspace } from './useWorkspace';

/** Like `useDatabaseQuery`, for a list that must also show records that could not be saved yet. */
export function useRecordListQuery<Value extends EditableRecord, Result>(
  kind: RecordKind<Value>,
  query: (reader: DatabaseReader, unsavedRecords: Value[]) => Promise<Result>,
): AsyncValue<Result> {
  const workspace = useWorkspace();
  const isScreenActive = useIsScreenActive();
  const result = useDatabaseQuery(
    useCallback(
      (reader) => query(reader, getUnsavedRecords(workspace, kind)),
      [query, workspace, kind],
    ),
  );
  const { reload } = result;

  // A failed write has no commit that would reload the query.
  useEffect(() => {
    if (!isScreenActive) return;
    function reloadIfUnsaved(): void {
      if (getUnsavedRecords(workspace, kind).length > 0) reload();
    }
    reloadIfUnsaved();
    return workspace.autosave.statusStore.subscribe(reloadIfUnsaved);
  }, [isScreenActive, workspace, kind, reload]);

  return result;
}
