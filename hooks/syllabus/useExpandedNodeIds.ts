import { useState } from 'react';

import { showErrorToast } from '@/hooks/app/toastStore';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { toggleItem } from '@/lib/common/toggleItem';
import { writeSetting } from '@/lib/storage/settingRepository';
import { EXPANDED_NODE_IDS } from '@/lib/storage/syllabusRepository';

/** Holds the expanded nodes of the Syllabus tab. A toggle is stored without reloading the tree. */
export function useExpandedNodeIds(storedIds: string[]): [string[], (nodeId: string) => void] {
  const { database } = useWorkspace();
  const [expandedIds, setExpandedIds] = useState(storedIds);
  const [previousStoredIds, setPreviousStoredIds] = useState(storedIds);
  if (storedIds !== previousStoredIds) {
    setPreviousStoredIds(storedIds);
    setExpandedIds(storedIds);
  }

  function toggleNode(nodeId: string): void {
    const nextIds = toggleItem(expandedIds, nodeId);
    setExpandedIds(nextIds);
    database
      .runTransaction((transaction) => writeSetting(transaction, EXPANDED_NODE_IDS, nextIds), {
        isSilent: true,
      })
      .catch(showErrorToast);
  }

  return [expandedIds, toggleNode];
}
