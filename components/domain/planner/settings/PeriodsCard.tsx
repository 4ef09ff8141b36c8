import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/tokens';
import { formatPeriodTimes } from '@/lib/planner/labels';
import type { Period } from '@/lib/planner/plannerSetup';

import { PeriodEditor } from './PeriodEditor';

/** Fits a period's number and times at the default font size. */
const COLUMN_WIDTH = 136;

export interface PeriodsCardProps {
  periods: Period[];
}

/** Shows the periods of a day and opens their editor. */
export function PeriodsCard({ periods }: PeriodsCardProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const { fontScale } = useWindowDimensions();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  return (
    <SectionCard
      title={t('periods.title')}
      action={{
        label: t('common:edit'),
        accessibilityLabel: t('periods.edit'),
        icon: 'create-outline',
        onPress: () => setIsEditorOpen(true),
      }}
    >
      <View style={styles.periods}>
        {periods.map((period, index) => (
          <View
            key={period.id}
            style={[
              styles.period,
              { minWidth: COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
            ]}
          >
            <Tag label={String(index + 1)} />
            <AppText style={styles.times}>{formatPeriodTimes(period)}</AppText>
          </View>
        ))}
      </View>
      {isEditorOpen && (
        <PeriodEditor initialPeriods={periods} onClose={() => setIsEditorOpen(false)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap' },
  period: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  times: { flexShrink: 1 },
});
