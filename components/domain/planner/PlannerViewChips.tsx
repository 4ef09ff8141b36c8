import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space, tones } from '@/constants/tokens';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { countUnplacedLessons } from '@/lib/storage/lessonCountRepository';

const PLANNER_VIEWS = ['week', 'day', 'plans', 'unplaced'] as const;
/** The width, at the default font size, below which the full labels do not fit. */
const MIN_FULL_LABEL_WIDTH = 355;

export type PlannerView = (typeof PLANNER_VIEWS)[number];

export interface PlannerViewChipsProps {
  value: PlannerView;
  onChange: (view: PlannerView) => void;
}

/** The planner's views. Unlike a `ChipGroup`, they share the width, so all four fit in 360 pt. */
export function PlannerViewChips({ value, onChange }: PlannerViewChipsProps): ReactNode {
  const { t } = useTranslation('planner');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_LABEL_WIDTH;
  const unplacedQuery = useDatabaseQuery(countUnplacedLessons);
  const unplacedCount = unplacedQuery.status === 'ready' ? unplacedQuery.value : 0;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      role="radiogroup"
      aria-label={t('views.label')}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {PLANNER_VIEWS.map((view) => {
        const label = t(`views.${view}`, { count: unplacedCount });
        const isSelected = view === value;
        return (
          <Touchable
            key={view}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(view)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText
              weight="medium"
              align="center"
              color={isSelected ? palette.onAccent : palette.text}
            >
              {view === 'plans' && isNarrow ? t('views.plansShort') : label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: space.xs, paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0 },
  chip: {
    flexGrow: 1,
    minWidth: sizes.primaryButton,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: tones.planner.accent, backgroundColor: tones.planner.accent },
});
