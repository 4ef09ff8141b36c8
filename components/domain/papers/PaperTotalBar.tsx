import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, space, tones } from '@/constants/tokens';
import { calculatePaperMarks, sumMarks } from '@/lib/paper/marks';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { getPaperQuestions, type Paper } from '@/lib/paper/paper';
import { formatTotalLabel } from '@/lib/paper/screenLabels';

export interface PaperTotalBarProps {
  paper: Paper;
  /** The buttons beside the total. */
  children: ReactNode;
}

/** A footer row with the running total, and the question count or the excess over the target. */
export function PaperTotalBar({ paper, children }: PaperTotalBarProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { targetMarks } = paper;
  const totalMarks = calculatePaperMarks(paper);
  const excessMarks = targetMarks === null ? 0 : sumMarks([totalMarks, -targetMarks]);

  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.total}>
        <AppText size={targetMarks === null ? 'title' : 'large'} weight="medium">
          {formatTotalLabel(totalMarks, targetMarks)}
        </AppText>
        {excessMarks > 0 ? (
          <AppText size="caption" weight="medium" color={tones.warning.accent}>
            {t('total.over', { marks: formatMarksLabel(excessMarks) })}
          </AppText>
        ) : (
          <AppText size="caption" color={palette.muted}>
            {t('common:questionCount', { count: getPaperQuestions(paper).length })}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  total: { flexGrow: 1 },
  actions: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
});
