import type { ReactNode } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { insertSubtrees } from '@/lib/storage/syllabusRepository';
import { getChildLevels, type SyllabusNode } from '@/lib/syllabus/syllabusNode';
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
  const parentId = parent?.id ?? null;

  return (
    <NodeFormSheet
      mode="add"
      draftKey={`newNode:${parentId}`}
      initialFields={{ name: '', level: suggestChildLevel(tree, parent), plannedPeriods: 0 }}
      levels={getChildLevels(parent?.level ?? null)}
      writeFields={(transaction, fields) =>
        insertSubtrees(transaction, parentId, [{ ...fields, children: [] }], generateId)
      }
      onClose={onClose}
    />
  );
}
