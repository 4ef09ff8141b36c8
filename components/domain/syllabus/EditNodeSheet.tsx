import type { ReactNode } from 'react';

import { updateNode } from '@/lib/storage/syllabusRepository';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import { listAllowedLevels, type SyllabusTree } from '@/lib/syllabus/syllabusTree';

import { NodeFormSheet, type NodeFormSheetProps } from './NodeFormSheet';

export interface EditNodeSheetProps extends Pick<NodeFormSheetProps, 'focusedField' | 'onClose'> {
  tree: SyllabusTree;
  node: SyllabusNode;
}

/** Edits `node`, open while mounted. */
export function EditNodeSheet({ tree, node, ...sheetProps }: EditNodeSheetProps): ReactNode {
  return (
    <NodeFormSheet
      {...sheetProps}
      mode="edit"
      draftKey={`node:${node.id}`}
      initialFields={node}
      levels={listAllowedLevels(tree, node)}
      writeFields={(transaction, fields) => updateNode(transaction, node.id, fields)}
    />
  );
}
