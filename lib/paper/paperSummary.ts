import { normalizeSearchText } from '@/lib/storage/textSearch';

import { formatClassLabel } from './classLabel';
import { calculatePaperMarks } from './marks';
import { getPaperQuestions, getPaperTitle, type Paper } from './paper';

/** What the Papers list shows and searches. */
export interface PaperSummary extends Pick<
  Paper,
  'id' | 'examType' | 'className' | 'subject' | 'updatedAt'
> {
  title: string;
  totalMarks: number;
  questionCount: number;
  searchText: string;
}

export interface PaperFilter {
  query: string;
  examType: Paper['examType'] | null;
}

export const EMPTY_PAPER_FILTER: PaperFilter = { query: '', examType: null };

export function summarizePaper(paper: Paper): PaperSummary {
  const { id, examType, examTitle, className, subject, updatedAt } = paper;
  const title = getPaperTitle(paper);
  return {
    id,
    title,
    examType,
    className,
    subject,
    updatedAt,
    totalMarks: calculatePaperMarks(paper),
    questionCount: getPaperQuestions(paper).length,
    searchText: normalizeSearchText(
      [title, examTitle, formatClassLabel(className), subject].join(' '),
    ),
  };
}

/** Replaces stored summaries with those of `unsavedPapers`, and sorts the newest first. */
export function mergeUnsavedPapers(
  summaries: PaperSummary[],
  unsavedPapers: Paper[],
): PaperSummary[] {
  const unsavedIds = new Set(unsavedPapers.map((paper) => paper.id));
  return [
    ...unsavedPapers.map(summarizePaper),
    ...summaries.filter((summary) => !unsavedIds.has(summary.id)),
  ].sort((left, right) => right.updatedAt - left.updatedAt);
}

export function filterPapers(
  summaries: PaperSummary[],
  { query, examType }: PaperFilter,
): PaperSummary[] {
  const words = normalizeSearchText(query).split(' ');
  return summaries.filter(
    (summary) =>
      (examType === null || summary.examType === examType) &&
      words.every((word) => summary.searchText.includes(word)),
  );
}
