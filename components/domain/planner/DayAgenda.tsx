import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Icon } from '@/components/ui/Icon';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space, tones } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatSlot, formatTime } from '@/lib/planner/labels';
import { getDisplayStatus, listSlotLessons } from '@/lib/planner/lesson';
import { findHoliday } from '@/lib/planner/plannerSetup';
import { findSlotGroup, type Slot } from '@/lib/planner/slot';

import { DayLessonCard } from './DayLessonCard';
import type { WeekGridProps } from './WeekGrid';

export type DayAgendaProps = Omit<WeekGridProps, 'selectedSlots'>;

/** The periods of the week's focus date, each with its lessons. */
export function DayAgenda({ week, now, onPressSlot }: DayAgendaProps): ReactNode {
  const { t } = useTranslation('planner');
  const { periods, holidays, groups } = week.setup;
  const date = week.focusDate;
  const holiday = findHoliday(holidays, date);

  function renderSlot(slot: Slot): ReactNode {
    const lessons = listSlotLessons(week.lessons, slot);
    if (lessons.length > 0) {
      return lessons.map((lesson) => (
        <DayLessonCard
          key={lesson.id}
          lesson={lesson}
          status={getDisplayStatus(lesson, periods, now)}
          onPress={() => onPressSlot(slot)}
        />
      ));
    }
    const group = holiday ? undefined : findSlotGroup(groups, slot);
    const text = group ? t('day.addLessonFor', { group: group.name }) : t('free');
    return (
      <Touchable
        aria-label={joinDetails([formatSlot(periods, slot), text], ', ')}
        onPress={() => onPressSlot(slot)}
        style={styles.freeSlot}
      >
        <Icon name="add" color={palette.muted} />
        <AppText color={palette.muted} style={styles.freeText}>
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FormScrollView contentContainerStyle={styles.agenda}>
      {holiday && <NoticeBanner tone="planner" icon="sunny" message={holiday.name} />}
      {periods.map(({ id, startTime, endTime }, index) => {
        const isCurrent = date === now.date && startTime <= now.time && now.time < endTime;
        return (
          <View key={id} style={styles.row}>
            <View style={[styles.period, isCurrent && styles.currentPeriod]}>
              <AppText weight="medium" color={isCurrent ? palette.onAccent : palette.text}>
                {index + 1}
              </AppText>
              <AppText size="caption" color={isCurrent ? palette.onAccent : palette.muted}>
                {formatTime(startTime)}
              </AppText>
            </View>
            <View style={styles.lessons}>{renderSlot({ date, periodId: id })}</View>
          </View>
        );
      })}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  agenda: { gap: space.sm, paddingLeft: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  period: {
    minWidth: sizes.field,
    minHeight: sizes.primaryButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  currentPeriod: { backgroundColor: tones.planner.accent },
  lessons: { flex: 1, gap: space.xs },
  freeSlot: {
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.insetStrong,
  },
  freeText: { flex: 1 },
});
