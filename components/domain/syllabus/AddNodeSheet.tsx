import type { ReactNode } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { insertSubtrees } from '@/lib/storage/syllabusRepository';
import { getChildLevels, type NodeFields, type SyllabusNode } from '@/lib/syllabus/syllabusNode';
import { suggestChildLevel, type SyllabusTree } from '@/lib/syllabus/syllabusTree';

import { NodeFormSheet } from './NodeFormSheet';

export interface AddNodeSheetProps {
  tree: SyllabusTree;
  /** `null` adds a root. */
  parent: SyllabusNode | null;
  onClose: () => void;
}

/** Appends nodes under `parent`, open while mounted. */
export function AddNodeSheet({ tree, parent, onClose }: AddNodeSheetProps): ReactNode {
  const { generateId } = useServices();
  const { database } = useWorkspace();

  function addNode(fields: NodeFields): Promise<unknown> {
    return database.runTransaction((transaction) =>
      insertSubtrees(transaction, parent?.id ?? null, [{ ...fields, children: [] }], generateId),
    );
  }

  return (
    <NodeFormSheet
      mode="add"
      initialFields={{ name: '', level: suggestChildLevel(tree, parent), plannedPeriods: 0 }}
      levels={getChildLevels(parent?.level ?? null)}
      onSubmit={addNode}
      onClose={onClose}
    />
  );
}
