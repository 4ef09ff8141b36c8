import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { showErrorToast } from '@/hooks/app/toastStore';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { paperSchema, type Paper } from '@/lib/paper/paper';
import { PAPER_RECORD, purgeUnlinkedPaper } from '@/lib/storage/paperRepository';
import type { Workspace } from '@/lib/storage/workspace';

/** Serialises `paper` without its save time and with the schema's key order. */
function serializeContent(paper: Paper): string {
  return JSON.stringify(paperSchema.parse({ ...paper, updatedAt: 0 }));
}

async function discardIfUnedited(
  { database, recordStore, autosave }: Workspace,
  createdPaper: Paper,
): Promise<void> {
  await autosave.flush();
  const paper = await recordStore.loadRecord(PAPER_RECORD, createdPaper.id);
  if (!paper || serializeContent(paper) !== serializeContent(createdPaper)) return;
  await database.runTransaction((transaction) => purgeUnlinkedPaper(transaction, paper.id));
}

/**
 * Returns a function that registers a paper just created from a template. When the calling screen
 * is next focused, that paper is removed unless it has been edited.
 */
export function useUneditedPaperDiscard(): (createdPaper: Paper) => void {
  const workspace = useWorkspace();
  const createdPaperRef = useRef<Paper>(null);

  useFocusEffect(
    useCallback(() => {
      const createdPaper = createdPaperRef.current;
      createdPaperRef.current = null;
      if (createdPaper) discardIfUnedited(workspace, createdPaper).catch(showErrorToast);
    }, [workspace]),
  );

  return (createdPaper) => {
    createdPaperRef.current = createdPaper;
  };
}
