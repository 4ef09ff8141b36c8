import { useState } from 'react';

import { useStableCallback } from '@/hooks/app/useStableCallback';
import { isPaperNew, type Directions, type Paper } from '@/lib/paper/paper';
import { findItem, type ItemLocation } from '@/lib/paper/paperEdits';
import type { RecordUpdater } from '@/lib/storage/recordStore';

import { openQuestion } from './paperNavigation';
import { useStructureHistory, type StructureHistory } from './useStructureHistory';

/** A sheet or full-screen overlay of the paper editor. */
export type EditorSheet =
  | { kind: 'details' | 'paperMenu' | 'rename' | 'syllabusLinks' | 'saveAllToBank' }
  | { kind: 'sectionMenu' | 'sectionForm' | 'bankPicker'; sectionId: string }
  | { kind: 'questionImport'; sectionId: string | null }
  | { kind: 'itemMenu' | 'moveToSection'; itemId: string }
  | { kind: 'directions'; directions: Directions; location: ItemLocation };

export interface PaperEditor extends StructureHistory {
  paper: Paper;
  updatePaper: (updater: RecordUpdater<Paper>) => void;
  sheet: EditorSheet | null;
  openSheet: (sheet: EditorSheet) => void;
  closeSheet: () => void;
  /** Opens a question in the question form, or a directions block in the text editor. */
  editItem: (itemId: string) => void;
}

/** The state that the paper editor's list, menus and sheets share. A new paper opens its details. */
export function usePaperEditor(paper: Paper, updatePaper: PaperEditor['updatePaper']): PaperEditor {
  const [sheet, setSheet] = useState<EditorSheet | null>(
    isPaperNew(paper) ? { kind: 'details' } : null,
  );
  const history = useStructureHistory(paper, updatePaper);

  const editItem = useStableCallback((itemId: string) => {
    const found = findItem(paper, itemId);
    if (!found) return;
    if (found.item.kind === 'question') openQuestion(paper.id, itemId);
    else setSheet({ kind: 'directions', directions: found.item, location: found });
  });

  return {
    ...history,
    editItem,
    paper,
    updatePaper,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
  };
}
