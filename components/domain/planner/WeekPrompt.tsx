import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLessonActions } from '@/hooks/planner/useLessonActions';
import { useSingleTapAction } from '@/hooks/planner/useSingleTapAction';
import { joinDetails } from '@/lib/common/joinDetails';
import { getWeekday } from '@/lib/planner/calendar';
import { formatWeekday } from '@/lib/planner/labels';
import type { Lesson, PlacedLesson } from '@/lib/planner/lesson';
import { findHoliday, getPeriodNumber } from '@/lib/planner/plannerSetup';
import { isSlotPast } from '@/lib/planner/slot';

import { PromptCard } from './PromptCard';
import { STATUS_STYLES } from './statusStyles';
import type { WeekGridProps } from './WeekGrid';

export interface WeekPromptProps extends Pick<WeekGridProps, 'week' | 'now'> {
  onReschedule: (lesson: PlacedLesson) => void;
}

/**
 * The card under the grid: the week's first planned lesson that is past or on a holiday, or how
 * to start an empty week.
 */
export function WeekPrompt({ week, now, onReschedule }: WeekPromptProps): ReactNode {
  const { t } = useTranslation('planner');
  const { setStatus } = useLessonActions();
  const { periods, holidays, groups } = week.setup;
  const markTaught = useSingleTapAction((lesson: Lesson) => setStatus(lesson, 'taught'));

  if (week.lessons.length === 0) {
    const setUpAction = {
      label: t('week.setUp'),
      onPress: () => router.navigate('/planner/settings'),
    };
    return (
      <PromptCard
        icon="calendar-outline"
        tone="planner"
        title={t('week.emptyTitle')}
        caption={t(groups.length === 0 ? 'week.emptyMessage' : 'week.emptyTimetableMessage')}
        action={groups.length === 0 ? setUpAction : undefined}
      />
    );
  }

  const lesson = week.lessons
    .filter(({ status }) => status === 'planned')
    .find((slot) => isSlotPast(periods, slot, now) || findHoliday(holidays, slot.date));
  if (!lesson) return null;
  const { title, date, periodId } = lesson;
  const slotLabel = t('slot', {
    date: formatWeekday(getWeekday(date)),
    number: getPeriodNumber(periods, periodId),
  });

  return findHoliday(holidays, date) ? (
    <PromptCard
      icon="sunny"
      tone="warning"
      title={title}
      caption={joinDetails([t('holiday'), slotLabel])}
      action={{
        label: t('lesson.reschedule'),
        accessibilityLabel: t('lesson.rescheduleTitle', { title }),
        onPress: () => onReschedule(lesson),
      }}
    />
  ) : (
    <PromptCard
      {...STATUS_STYLES.notMarked}
      title={title}
      caption={joinDetails([t('status.notMarked'), slotLabel])}
      action={{
        label: t('lesson.markTaught'),
        accessibilityLabel: t('lesson.markTitleTaught', { title }),
        onPress: () => markTaught.run(lesson),
      }}
    />
  );
}
