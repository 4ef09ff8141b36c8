import { useMemo, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useUndoableValue } from '@/hooks/app/useUndoableValue';
import { toggleItem } from '@/lib/common/toggleItem';
import {
  calculateQuestionNumbers,
  DEFAULT_PAPER_LAYOUT,
  type Paper,
  type PaperLayout,
} from '@/lib/paper/paper';
import { deriveLabelLayout } from '@/lib/questionImport/destinations/addToPaper';
import { assembleSections } from '@/lib/questionImport/entries/assembleSections';
import type { QuestionEntry, SplitEntry } from '@/lib/questionImport/entries/entry';
import { relabelReferences } from '@/lib/questionImport/review/relabelReferences';
import { removeEntries, switchListKind } from '@/lib/questionImport/review/reviewEdits';
import { summarizeEntries, type EntrySummary } from '@/lib/questionImport/review/summarizeEntries';

export type ImportDestination = { name: 'newPaper' | 'bank' } | { name: 'paper'; paper: Paper };

type ReviewSheet =
  | { name: 'menu' | 'split'; entry: SplitEntry }
  | { name: 'answer'; entry: QuestionEntry }
  | { name: 'settings'; entryIds: ReadonlySet<string> };

/** What a card can do. Its identity is constant, so an edit renders only the cards that changed. */
export interface EntryActions {
  openSheet: (sheet: ReviewSheet) => void;
  switchList: (entry: QuestionEntry) => void;
  removeEntry: (entryId: string) => void;
  toggleSelection: (entryId: string) => void;
}

export interface Review {
  destination: ImportDestination;
  /** Decides the labels of options and parts. */
  layout: PaperLayout;
  entries: SplitEntry[];
  /** Replaces the entries as one undo step, and ends the selection and the open sheet. */
  applyEdit: (entries: SplitEntry[]) => void;
  canUndo: boolean;
  undoEdit: () => void;
  summary: EntrySummary;
  /** Maps a question's id to its number among the entries. */
  questionNumbers: Map<string, number>;
  showsOnlyFlagged: boolean;
  setShowsOnlyFlagged: (showsOnlyFlagged: boolean) => void;
  visibleEntries: SplitEntry[];
  /** `null` while the teacher is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (entryIds: ReadonlySet<string> | null) => void;
  sheet: ReviewSheet | null;
  closeSheet: () => void;
  actions: EntryActions;
}

/** The layout with whose labels `destination` will show the questions. */
function chooseLayout(entries: SplitEntry[], destination: ImportDestination): Review['layout'] {
  if (destination.name === 'paper') return destination.paper.layout;
  if (destination.name === 'bank') return DEFAULT_PAPER_LAYOUT;
  return { ...DEFAULT_PAPER_LAYOUT, ...deriveLabelLayout(entries) };
}

/** The state of the review screen: the corrected entries, the filter, the selection and the sheet. */
export function useReview(initialEntries: SplitEntry[], destination: ImportDestination): Review {
  const { generateId } = useServices();
  const {
    value: typedEntries,
    setValue: setEntries,
    canUndo,
    undo,
  } = useUndoableValue(initialEntries);
  const [isFilterOn, setShowsOnlyFlagged] = useState(false);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [sheet, setSheet] = useState<ReviewSheet | null>(null);
  const [layout] = useState(() => chooseLayout(initialEntries, destination));
  const entries = useMemo(
    () => relabelReferences(typedEntries, layout.optionLabelStyle),
    [typedEntries, layout],
  );
  const summary = useMemo(() => summarizeEntries(entries), [entries]);
  const questionNumbers = useMemo(
    () => calculateQuestionNumbers(assembleSections(entries)),
    [entries],
  );
  // The filter ends with its switch, which needs questions and a flagged entry.
  const showsOnlyFlagged = isFilterOn && summary.flaggedIds.size > 0 && summary.questionCount > 0;
  const visibleEntries = useMemo(
    () => (showsOnlyFlagged ? entries.filter(({ id }) => summary.flaggedIds.has(id)) : entries),
    [entries, showsOnlyFlagged, summary],
  );

  function applyEdit(editedEntries: SplitEntry[]): void {
    setEntries(editedEntries);
    setSelectedIds(null);
    setSheet(null);
  }

  const switchList = useStableCallback((entry: QuestionEntry) =>
    applyEdit(switchListKind(entries, entry, generateId)),
  );
  const removeEntry = useStableCallback((entryId: string) =>
    applyEdit(removeEntries(entries, new Set([entryId]))),
  );
  const toggleSelection = useStableCallback((entryId: string) =>
    setSelectedIds(new Set(toggleItem([...(selectedIds ?? [])], entryId))),
  );
  const [actions] = useState({ openSheet: setSheet, switchList, removeEntry, toggleSelection });

  return {
    destination,
    layout,
    entries,
    applyEdit,
    canUndo,
    undoEdit: undo,
    summary,
    questionNumbers,
    showsOnlyFlagged,
    setShowsOnlyFlagged,
    visibleEntries,
    selectedIds,
    setSelectedIds,
    sheet,
    closeSheet: () => setSheet(null),
    actions,
  };
}
