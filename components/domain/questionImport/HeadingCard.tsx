import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { palette, space } from '@/constants/tokens';
import type { ImportDestination } from '@/hooks/questionImport/useReview';
import type { PaperDetails } from '@/lib/questionImport/entries/entry';
import {
  describeConflictingDetails,
  formatFacts,
} from '@/lib/questionImport/review/describeDetails';

import type { EntryHeaderProps } from './EntryHeader';
import { TextCard } from './TextCard';

export interface HeadingCardProps extends Omit<EntryHeaderProps, 'children'> {
  details: PaperDetails;
  destination: ImportDestination;
}

/** What was read from a paper's heading, with a note on whatever Add will leave out. */
export function HeadingCard({ details, destination, ...headerProps }: HeadingCardProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { schoolName, examTitle, instructions } = details;
  const titles = [schoolName, examTitle].filter(Boolean).join('\n');
  const facts = formatFacts(details);
  const isForBank = destination.name === 'bank';
  const conflicts =
    destination.name === 'paper' && describeConflictingDetails(destination.paper, details);
  const message = isForBank ? t('review.headingInBank') : conflicts;

  return (
    <TextCard
      {...headerProps}
      icon="school-outline"
      caption={t(`review.headingUse.${destination.name}`)}
      notice={message ? { message, tone: 'neutral', icon: 'information-circle' } : undefined}
    >
      <View style={styles.details}>
        {!!titles && (
          <AppText size="large" weight="medium">
            {titles}
          </AppText>
        )}
        {!!facts && <AppText color={palette.muted}>{facts}</AppText>}
        {instructions && <RichTextView richText={instructions} size="body" />}
      </View>
    </TextCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xs },
});
