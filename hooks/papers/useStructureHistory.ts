import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { showToast, showUndoToast } from '@/hooks/app/toastStore';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { getSectionQuestions, type Paper } from '@/lib/paper/paper';
import { findSection } from '@/lib/paper/paperEdits';
import { getSectionName } from '@/lib/paper/screenLabels';
import {
  applyStructureEdit,
  invertStructureEdit,
  type StructureEdit,
  type UndoableEdit,
} from '@/lib/paper/structureEdits';
import type { RecordUpdater } from '@/lib/storage/recordStore';

type UndoStep = () => void;

export interface StructureHistory {
  canUndo: boolean;
  /** Applies a move or a delete. A delete or a move between sections also shows a toast with Undo. */
  applyEdit: (edit: UndoableEdit) => void;
  /** Records how to undo a change that the caller made. A `message` shows in a toast with Undo. */
  addUndoStep: (step: UndoStep, message: string | null) => void;
  undoLastEdit: () => void;
}

/** The undo stack of the paper editor's moves, deletes and imports. */
export function useStructureHistory(
  paper: Paper,
  updatePaper: (updater: RecordUpdater<Paper>) => void,
): StructureHistory {
  const { t } = useTranslation('papers');
  // A store rather than state, because a toast's Undo can outlive the editor.
  const [stepStore] = useState(() => createStore<UndoStep[]>(() => []));
  const lastStep = useStore(stepStore, (steps) => steps.at(-1));

  function describeUndo(inverse: StructureEdit): string {
    if (inverse.kind === 'insertItem') return t(`${inverse.item.kind}.restored`);
    return inverse.kind === 'insertSection' ? t('section.restored') : t('editor.moveUndone');
  }

  function describeDeletion(inverse: StructureEdit): string | null {
    if (inverse.kind === 'insertItem') return t(`${inverse.item.kind}.deleted`);
    if (inverse.kind !== 'insertSection') return null;
    return t('section.deleted', { count: getSectionQuestions(inverse.section).length });
  }

  /** An item that moves to another section can leave the screen. */
  function describeMove(edit: UndoableEdit): string | null {
    if (edit.kind !== 'moveItem') return null;
    const section = findSection(paper, edit.location.sectionId);
    if (!section || section.items.some(({ id }) => id === edit.itemId)) return null;
    return t('editor.movedTo', { name: getSectionName(section, paper.sections.indexOf(section)) });
  }

  function undoStep(step: UndoStep | undefined): void {
    const steps = stepStore.getState();
    if (!step || !steps.includes(step)) return;
    stepStore.setState(
      steps.filter((other) => other !== step),
      true,
    );
    step();
  }

  function addUndoStep(step: UndoStep, message: string | null): void {
    stepStore.setState((steps) => [...steps, step], true);
    if (message) showUndoToast(message, () => undoStep(step));
  }

  const applyEdit = useStableCallback((edit: UndoableEdit) => {
    const inverse = invertStructureEdit(paper, edit);
    if (!inverse) return;
    updatePaper((current) => applyStructureEdit(current, edit));
    addUndoStep(
      () => {
        updatePaper((current) => applyStructureEdit(current, inverse));
        showToast(describeUndo(inverse));
      },
      describeDeletion(inverse) ?? describeMove(edit),
    );
  });

  return {
    canUndo: lastStep !== undefined,
    applyEdit,
    addUndoStep,
    undoLastEdit: () => undoStep(lastStep),
  };
}
