import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportLossBanner } from '@/components/domain/docx/ImportLossBanner';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';
import type { SourceFile } from '@/hooks/questionImport/useImportSource';
import type { ImportDestination } from '@/hooks/questionImport/useReview';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import type { EntrySummary } from '@/lib/questionImport/review/summarizeEntries';

export interface ReviewNoticesProps {
  summary: EntrySummary;
  destination: ImportDestination;
  file?: SourceFile;
}

/** The warnings that concern the whole import. */
export function ReviewNotices({ summary, destination, file }: ReviewNoticesProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { questionCount, conflictingTotal, hasUnappliedChoice, totalMarks } = summary;
  const sheetNames = file?.skippedSheetNames.join(', ');
  const messages = [
    questionCount === 0 && t('review.noQuestions'),
    conflictingTotal !== null &&
      t('review.conflictingTotal', {
        stated: formatMarksLabel(conflictingTotal),
        total: formatMarksLabel(totalMarks),
      }),
    hasUnappliedChoice && destination !== 'bank' && t('review.unappliedChoice'),
    !!sheetNames && t('review.skippedSheets', { names: sheetNames }),
  ];

  return (
    <>
      {messages.map(
        (message) =>
          message && <NoticeBanner key={message} message={message} style={styles.notice} />,
      )}
      <ImportLossBanner losses={file?.losses ?? []} style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.md },
});
