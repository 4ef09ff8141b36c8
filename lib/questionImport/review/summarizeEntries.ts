import { calculateSectionMarks, sumMarks } from '@/lib/paper/marks';
import { assembleSections } from '@/lib/questionImport/entries/assembleSections';
import {
  getPaperDetails,
  isEntryFlagged,
  listQuestionEntries,
  type SplitEntry,
} from '@/lib/questionImport/entries/entry';
import { writeInstructionText } from '@/lib/questionImport/instructions/references';
import {
  listSectionChoices,
  mentionsChoice,
} from '@/lib/questionImport/instructions/sectionChoices';
import { joinTexts } from '@/lib/questionImport/text/line';

export interface EntrySummary {
  questionCount: number;
  totalMarks: number;
  /** The maximum marks that the heading states, when they differ from `totalMarks`. */
  conflictingTotal: number | null;
  /** True when the instructions offer a choice that `totalMarks` does not allow for. */
  hasUnappliedChoice: boolean;
  marksBySectionId: Map<string, number>;
  flaggedIds: Set<string>;
  unmarkedIds: Set<string>;
}

function hasUnappliedChoice(entries: SplitEntry[]): boolean {
  const headings = entries.filter((entry) => entry.kind === 'heading' || entry.kind === 'section');
  const appliedCounts = headings.flatMap(
    (entry) => (entry.kind === 'section' && entry.fields.attemptCount) || [],
  );
  if (appliedCounts.length === 0)
    return headings.some(({ lines }) => mentionsChoice(joinTexts(lines)));
  return headings
    .flatMap(({ lines }) => listSectionChoices(writeInstructionText(lines), []))
    .some(
      ({ symbols, attemptCount }) => symbols.length > 1 && !appliedCounts.includes(attemptCount),
    );
}

export function summarizeEntries(entries: SplitEntry[]): EntrySummary {
  const questions = listQuestionEntries(entries);
  const marksBySectionId = new Map(
    assembleSections(entries).map((section) => [section.id, calculateSectionMarks(section)]),
  );
  const totalMarks = sumMarks([...marksBySectionId.values()]);
  const { targetMarks = null } = getPaperDetails(entries);
  return {
    questionCount: questions.length,
    totalMarks,
    conflictingTotal: targetMarks === totalMarks ? null : targetMarks,
    hasUnappliedChoice: targetMarks !== totalMarks && hasUnappliedChoice(entries),
    marksBySectionId,
    flaggedIds: new Set(entries.filter(isEntryFlagged).map(({ id }) => id)),
    unmarkedIds: new Set(questions.filter(({ hasMarks }) => !hasMarks).map(({ id }) => id)),
  };
}
