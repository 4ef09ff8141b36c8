import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { showToast, showUndoToast } from '@/hooks/app/toastStore';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { getSectionQuestions, type Paper } from '@/lib/paper/paper';
import {
  applyStructureEdit,
  invertStructureEdit,
  type StructureEdit,
  type UndoableEdit,
} from '@/lib/paper/structureEdits';
import type { RecordUpdater } from '@/lib/storage/recordStore';

export interface StructureHistory {
  canUndo: boolean;
  /** Applies a move or a delete. A delete also shows a toast with Undo. */
  applyEdit: (edit: UndoableEdit) => void;
  undoLastEdit: () => void;
}

/** The undo stack of the paper editor's moves and deletes. */
export function useStructureHistory(
  paper: Paper,
  updatePaper: (updater: RecordUpdater<Paper>) => void,
): StructureHistory {
  const { t } = useTranslation('papers');
  // A store rather than state, because a toast's Undo can outlive the editor.
  const [inverseStore] = useState(() => createStore<StructureEdit[]>(() => []));
  const lastInverse = useStore(inverseStore, (inverses) => inverses.at(-1));

  function describeUndo(inverse: StructureEdit): string {
    if (inverse.kind === 'insertItem') return t(`${inverse.item.kind}.restored`);
    return inverse.kind === 'insertSection' ? t('section.restored') : t('editor.moveUndone');
  }

  function describeDeletion(inverse: StructureEdit): string | null {
    if (inverse.kind === 'insertItem') return t(`${inverse.item.kind}.deleted`);
    if (inverse.kind !== 'insertSection') return null;
    return t('section.deleted', { count: getSectionQuestions(inverse.section).length });
  }

  function applyInverse(inverse: StructureEdit | undefined): void {
    const inverses = inverseStore.getState();
    if (!inverse || !inverses.includes(inverse)) return;
    inverseStore.setState(
      inverses.filter((other) => other !== inverse),
      true,
    );
    updatePaper((current) => applyStructureEdit(current, inverse));
    showToast(describeUndo(inverse));
  }

  const applyEdit = useStableCallback((edit: UndoableEdit) => {
    const inverse = invertStructureEdit(paper, edit);
    if (!inverse) return;
    updatePaper((current) => applyStructureEdit(current, edit));
    inverseStore.setState((inverses) => [...inverses, inverse], true);
    const message = describeDeletion(inverse);
    if (message) showUndoToast(message, () => applyInverse(inverse));
  });

  return {
    canUndo: lastInverse !== undefined,
    applyEdit,
    undoLastEdit: () => applyInverse(lastInverse),
  };
}
