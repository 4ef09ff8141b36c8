import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportLossBanner } from '@/components/domain/docx/ImportLossBanner';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';
import type { SourceFile } from '@/hooks/questionImport/useImportSource';
import type { Review } from '@/hooks/questionImport/useReview';
import { formatMarksLabel } from '@/lib/paper/marksLabel';

export interface ReviewNoticesProps {
  review: Review;
  file?: SourceFile;
}

/** The warnings that concern the whole import. */
export function ReviewNotices({ review, file }: ReviewNoticesProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { summary, destination, actions } = review;
  const { questionCount, conflictingTotal, hasUnappliedChoice, totalMarks, unmarkedIds } = summary;
  // The bank has no total.
  const hasTotal = destination.name !== 'bank' && questionCount > 0;
  const sheetNames = file?.skippedSheetNames.join(', ');
  const messages = [
    questionCount === 0 && t('review.noQuestions'),
    hasTotal &&
      conflictingTotal !== null &&
      t('review.conflictingTotal', {
        stated: formatMarksLabel(conflictingTotal),
        total: formatMarksLabel(totalMarks),
      }),
    hasTotal && hasUnappliedChoice && t('review.unappliedChoice'),
    !!sheetNames && t('review.skippedSheets', { names: sheetNames }),
  ];

  return (
    <>
      {messages.map(
        (message) =>
          message && <NoticeBanner key={message} message={message} style={styles.notice} />,
      )}
      <ImportLossBanner losses={file?.losses ?? []} style={styles.notice} />
      {unmarkedIds.size > 0 && (
        <NoticeBanner
          tone="papers"
          icon="information-circle"
          message={t('review.unmarked', { count: unmarkedIds.size })}
          action={{
            label: t('actions.setMarks'),
            onPress: () => actions.openSheet({ name: 'settings', entryIds: unmarkedIds }),
          }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.md },
});
