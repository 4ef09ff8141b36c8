import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { DraggableRowProps } from '@/components/ui/DragList';
import { Tag } from '@/components/ui/Tag';
import { palette, space } from '@/constants/tokens';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { joinDetails } from '@/lib/common/joinDetails';
import { calculateSectionMarks } from '@/lib/paper/marks';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { getSectionQuestions, type Section } from '@/lib/paper/paper';
import { describeSectionWarnings } from '@/lib/paper/structureWarnings';

import { OutlineRowFrame } from './OutlineRowFrame';

export interface SectionHeaderRowProps extends DraggableRowProps, Pick<PaperEditor, 'openSheet'> {
  section: Section;
  name: string;
}

/** The top of a section's card: title, subtotal, instructions and choice. */
export const SectionHeaderRow = memo(function SectionHeaderRow({
  section,
  name,
  openSheet,
  ...dragProps
}: SectionHeaderRowProps): ReactNode {
  const { t } = useTranslation('papers');
  const { id: sectionId, attemptCount, instructions } = section;
  const questionCount = getSectionQuestions(section).length;
  const subtitle = joinDetails([
    attemptCount !== null && t('section.attemptSummary', { attemptCount, questionCount }),
    instructions,
  ]);

  return (
    <OutlineRowFrame
      {...dragProps}
      isCardTop
      name={name}
      warnings={describeSectionWarnings(section)}
      onPress={() => openSheet({ kind: 'sectionForm', sectionId })}
      onOpenMenu={() => openSheet({ kind: 'sectionMenu', sectionId })}
    >
      <View>
        <View style={styles.titleRow}>
          <AppText size="large" weight="medium" numberOfLines={2} style={styles.title}>
            {name}
          </AppText>
          {questionCount > 0 && <Tag label={formatMarksLabel(calculateSectionMarks(section))} />}
        </View>
        {subtitle !== '' && (
          <AppText color={palette.muted} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
    </OutlineRowFrame>
  );
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
