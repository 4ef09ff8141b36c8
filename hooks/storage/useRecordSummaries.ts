import { useCallback, useEffect } from 'react';

import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import type { DatabaseReader } from '@/lib/storage/database';
import type { EditableRecord, RecordKind } from '@/lib/storage/recordStore';
import { getUnsavedRecords } from '@/lib/storage/unsavedRecords';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useWorkspace } from './useWorkspace';

/** Lists every record of `kind`, including new ones and edits that could not be saved yet. */
export function useRecordSummaries<Value extends EditableRecord, Summary>(
  kind: RecordKind<Value>,
  listSummaries: (reader: DatabaseReader, unsavedRecords: Value[]) => Promise<Summary[]>,
): AsyncValue<Summary[]> {
  const workspace = useWorkspace();
  const isScreenActive = useIsScreenActive();
  const summaries = useDatabaseQuery(
    useCallback(
      (reader) => listSummaries(reader, getUnsavedRecords(workspace, kind)),
      [workspace, kind, listSummaries],
    ),
  );
  const { reload } = summaries;

  // A failed write has no commit that would reload the query.
  useEffect(() => {
    if (isScreenActive && getUnsavedRecords(workspace, kind).length > 0) reload();
  }, [isScreenActive, workspace, kind, reload]);

  return summaries;
}
