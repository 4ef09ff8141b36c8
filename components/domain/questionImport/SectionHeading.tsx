import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedText } from '@/components/ui/CaptionedText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/tokens';
import type { ImportDestination } from '@/hooks/questionImport/useReview';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import type { SectionEntry } from '@/lib/questionImport/entries/entry';

import { EntryHeader, type EntryHeaderProps } from './EntryHeader';

export interface SectionHeadingProps extends Omit<EntryHeaderProps, 'children'> {
  entry: SectionEntry;
  destination: ImportDestination;
  marks: number;
}

/** A section's title above its cards, with a warning when its marks are not as stated. */
export function SectionHeading({
  entry,
  destination,
  marks,
  name,
  onOpenMenu,
}: SectionHeadingProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { statedMarks, fields } = entry;
  const total = formatMarksLabel(marks);
  const caption = joinDetails([
    fields.instructions,
    fields.attemptCount !== null && t('review.attemptAny', { count: fields.attemptCount }),
  ]);

  return (
    <>
      <View style={styles.heading}>
        <EntryHeader name={name} onOpenMenu={onOpenMenu}>
          <CaptionedText text={name} caption={caption} size="large" weight="medium" />
          {destination === 'bank' ? (
            <Tag label={t('review.sectionInBank')} tone="warning" />
          ) : (
            <Tag label={total} />
          )}
        </EntryHeader>
      </View>
      {statedMarks !== null && statedMarks !== marks && (
        <NoticeBanner
          message={t('review.conflictingTotal', { stated: formatMarksLabel(statedMarks), total })}
          style={styles.warning}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.xs, paddingRight: space.lg },
  warning: { marginTop: space.sm },
});
