import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedText } from '@/components/ui/CaptionedText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import type { SectionEntry } from '@/lib/questionImport/entries/entry';
import { formatChoice } from '@/lib/questionImport/review/getEntryName';

import { EntryHeader, type EntryHeaderProps } from './EntryHeader';

export interface SectionHeadingProps extends Omit<EntryHeaderProps, 'children'> {
  entry: SectionEntry;
  isForBank: boolean;
  /** Omitted for a section that shares a choice, and so has no total of its own. */
  marks?: number;
}

/** A section's title above its cards, with a warning when its marks are not as stated. */
export function SectionHeading({
  entry,
  isForBank,
  marks,
  name,
  onOpenMenu,
}: SectionHeadingProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { statedMarks, fields } = entry;
  const total = marks === undefined ? null : formatMarksLabel(marks);
  // An untitled section is named after its choice.
  const choice = formatChoice(entry);
  const caption = joinDetails([
    fields.instructions,
    choice === name ? t('review.choiceScope') : choice,
  ]);

  return (
    <>
      <View style={styles.heading}>
        <EntryHeader name={name} onOpenMenu={onOpenMenu}>
          <CaptionedText
            text={name}
            caption={caption}
            isClamped={false}
            size="large"
            weight="medium"
          />
          {isForBank && <Tag label={t('review.sectionInBank')} tone="neutral" />}
          {!isForBank && total !== null && <Tag label={total} />}
        </EntryHeader>
      </View>
      {!isForBank && total !== null && statedMarks !== null && statedMarks !== marks && (
        <NoticeBanner
          message={t('review.conflictingTotal', { stated: formatMarksLabel(statedMarks), total })}
          style={styles.warning}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The border lines the menu button up with those of the cards.
  heading: {
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderRightWidth: 1,
    borderColor: 'transparent',
  },
  warning: { marginTop: space.sm },
});
