import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { palette, space } from '@/constants/tokens';
import { formatClassLabel } from '@/lib/paper/classLabel';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { joinDetails } from '@/lib/paper/screenLabels';
import type { PaperDetails } from '@/lib/questionImport/entry';

export interface HeadingDetailsProps {
  details: PaperDetails;
}

/** The titles, facts and general instructions that were read from a paper's heading. */
export function HeadingDetails({ details }: HeadingDetailsProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const {
    schoolName,
    examTitle,
    className = '',
    subject = '',
    durationMin,
    examDate,
    targetMarks,
    instructions,
  } = details;
  const titles = [schoolName, examTitle].filter(Boolean).join('\n');
  const facts = joinDetails([
    formatClassLabel(className),
    subject,
    !!durationMin && t('review.duration', { count: durationMin }),
    !!targetMarks && formatMarksLabel(targetMarks),
    !!examDate && dayjs(examDate).format('D MMM YYYY'),
  ]);

  return (
    <View style={styles.details}>
      {!!titles && (
        <AppText size="large" weight="medium">
          {titles}
        </AppText>
      )}
      {!!facts && <AppText color={palette.muted}>{facts}</AppText>}
      {instructions && <RichTextView richText={instructions} size="body" />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xs },
});
