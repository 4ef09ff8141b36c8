import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { DateTimePrompt } from '@/components/ui/DateTimePrompt';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space } from '@/constants/tokens';
import type { DateSelection } from '@/hooks/planner/usePlannerWeek';
import { formatLocalDate } from '@/lib/common/dates';
import { addDays, DAYS_PER_WEEK, findWorkingDate } from '@/lib/planner/calendar';
import { formatDateRange } from '@/lib/planner/labels';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';

/** The title shares a 360 pt row with three buttons only up to this scale. */
const MAX_TITLE_FONT_SCALE = 1.15;

export interface DateNavigatorProps {
  unit: 'week' | 'day';
  week: PlannerWeek;
  selection: DateSelection;
}

/** Steps through weeks or working days. Its title opens a date picker. */
export function DateNavigator({ unit, week, selection }: DateNavigatorProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { now, date, selectDate } = selection;
  const { workingDays } = week.setup;
  const visibleDates = unit === 'week' ? week.dates : [week.focusDate];
  const dateRange = formatDateRange(visibleDates, now.date);
  const title = unit === 'week' ? dateRange : `${dayjs(week.focusDate).format('ddd')} ${dateRange}`;

  function stepDate(direction: 1 | -1): void {
    const dayCount = direction * (unit === 'week' ? DAYS_PER_WEEK : 1);
    const nextDate = addDays(findWorkingDate(date, workingDays), dayCount);
    selectDate(findWorkingDate(nextDate, workingDays, direction));
  }

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={t('navigation.goToDate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <AppText
          size="large"
          weight="medium"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.titleText}
        >
          {title}
        </AppText>
        <Icon name="chevron-down" size="sm" color={palette.muted} />
      </Touchable>
      {!visibleDates.includes(findWorkingDate(now.date, workingDays)) && (
        <ActionButton
          label={t('common:today')}
          variant="text"
          isCompact
          onPress={() => selectDate(null)}
        />
      )}
      <IconAction
        icon="chevron-back"
        label={t(`navigation.${unit}.previous`)}
        onPress={() => stepDate(-1)}
      />
      <IconAction
        icon="chevron-forward"
        label={t(`navigation.${unit}.next`)}
        onPress={() => stepDate(1)}
      />
      {isPickerOpen && (
        <DateTimePrompt
          title={t('navigation.goToDate')}
          mode="date"
          initialValue={dayjs(week.focusDate).toDate()}
          onConfirm={(value) => selectDate(formatLocalDate(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  titleText: { flexShrink: 1 },
});
