import { useMemo, useState } from 'react';

import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useUndoableValue } from '@/hooks/app/useUndoableValue';
import { toggleItem } from '@/lib/common/toggleItem';
import { calculateQuestionNumbers } from '@/lib/paper/paper';
import type { SplitEntry } from '@/lib/questionImport/entries/entry';
import {
  assembleSections,
  summarizeEntries,
  type EntrySummary,
} from '@/lib/questionImport/review/summarizeEntries';

export type ImportDestination = 'newPaper' | 'paper' | 'bank';
export type ReviewFilter = 'all' | 'flagged' | 'unmarked';

export interface Review {
  entries: SplitEntry[];
  setEntries: (entries: SplitEntry[]) => void;
  canUndo: boolean;
  undoEdit: () => void;
  summary: EntrySummary;
  /** Maps a question's id to its number among the entries. */
  questionNumbers: Map<string, number>;
  filter: ReviewFilter;
  setFilter: (filter: ReviewFilter) => void;
  visibleEntries: SplitEntry[];
  /** `null` while the teacher is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (entryIds: ReadonlySet<string> | null) => void;
  toggleSelection: (entryId: string) => void;
}

/** The state of the review screen: the corrected entries, the filter and the selection. */
export function useReview(initialEntries: SplitEntry[]): Review {
  const {
    value: entries,
    setValue: setEntries,
    canUndo,
    undo: undoEdit,
  } = useUndoableValue(initialEntries);
  const [chosenFilter, setFilter] = useState<ReviewFilter>('all');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const summary = useMemo(() => summarizeEntries(entries), [entries]);
  const questionNumbers = useMemo(
    () => calculateQuestionNumbers(assembleSections(entries)),
    [entries],
  );
  // A filter ends when the last of its questions is corrected.
  const filter =
    chosenFilter !== 'all' && summary[`${chosenFilter}Ids`].size > 0 ? chosenFilter : 'all';
  const visibleEntries = useMemo(
    () =>
      filter === 'all' ? entries : entries.filter(({ id }) => summary[`${filter}Ids`].has(id)),
    [entries, filter, summary],
  );
  const toggleSelection = useStableCallback((entryId: string) =>
    setSelectedIds(new Set(toggleItem([...(selectedIds ?? [])], entryId))),
  );

  return {
    entries,
    setEntries,
    canUndo,
    undoEdit,
    summary,
    questionNumbers,
    filter,
    setFilter,
    visibleEntries,
    selectedIds,
    setSelectedIds,
    toggleSelection,
  };
}
