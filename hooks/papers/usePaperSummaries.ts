import { useCallback, useEffect } from 'react';

import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { PaperSummary } from '@/lib/paper/paperSummary';
import { listPaperSummaries, PAPER_RECORD } from '@/lib/storage/paperRepository';
import { getUnsavedRecords } from '@/lib/storage/unsavedRecords';

/** Lists every paper, including new papers and edits that could not be saved yet. */
export function usePaperSummaries(): AsyncValue<PaperSummary[]> {
  const workspace = useWorkspace();
  const isScreenActive = useIsScreenActive();
  const summaries = useDatabaseQuery(
    useCallback(
      (reader) => listPaperSummaries(reader, getUnsavedRecords(workspace, PAPER_RECORD)),
      [workspace],
    ),
  );
  const { reload } = summaries;

  // A failed write has no commit that would reload the query.
  useEffect(() => {
    if (isScreenActive && getUnsavedRecords(workspace, PAPER_RECORD).length > 0) reload();
  }, [isScreenActive, workspace, reload]);

  return summaries;
}
