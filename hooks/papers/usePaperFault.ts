import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { isPaperMalformed, PAPER_RECORD } from '@/lib/storage/paperRepository';
import { getRecordKey } from '@/lib/storage/recordStore';

/** Reports a storage fault of one paper. Only visible cards call it, so the list stays quick. */
export function usePaperFault(paperId: string): 'malformed' | 'unsaved' | null {
  const { database, autosave } = useWorkspace();
  const key = getRecordKey(PAPER_RECORD, paperId);
  const hasFailedSave = useStore(autosave.statusStore, (statuses) => statuses[key] === 'failed');
  // The result holds the id because a recycled card keeps the previous paper's result.
  const malformedId = useAsyncValue(
    useCallback(
      async () => ((await isPaperMalformed(database, paperId)) ? paperId : null),
      [database, paperId],
    ),
  );

  if (hasFailedSave) return 'unsaved';
  return malformedId.status === 'ready' && malformedId.value === paperId ? 'malformed' : null;
}
