import dayjs from 'dayjs';

import { joinDetails } from '@/lib/common/joinDetails';
import { i18n } from '@/lib/i18n';
import { formatClassLabel } from '@/lib/paper/classLabel';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import type { Paper } from '@/lib/paper/paper';
import { findConflictingDetails } from '@/lib/questionImport/destinations/addToPaper';
import type { PaperDetails } from '@/lib/questionImport/entries/entry';

/** Formats the class, subject, duration, maximum marks and date as one line. */
export function formatFacts({
  className = '',
  subject = '',
  durationMin,
  examDate,
  targetMarks,
}: PaperDetails): string {
  return joinDetails([
    formatClassLabel(className),
    subject,
    !!durationMin && i18n.t('questionImport:review.duration', { count: durationMin }),
    !!targetMarks && formatMarksLabel(targetMarks),
    !!examDate && dayjs(examDate).format('D MMM YYYY'),
  ]);
}

/** Names the `details` that `paper` will not take. Returns `undefined` when it takes them all. */
export function describeConflictingDetails(
  paper: Paper,
  details: PaperDetails,
): string | undefined {
  const conflicting = findConflictingDetails(paper, details);
  const { schoolName = '', examTitle = '', logo } = conflicting;
  const names = joinDetails([
    !!logo && i18n.t('questionImport:review.logo'),
    schoolName,
    examTitle,
    formatFacts(conflicting),
  ]);
  return names ? i18n.t('questionImport:review.conflictingDetails', { names }) : undefined;
}
