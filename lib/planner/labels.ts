import dayjs from 'dayjs';

import { joinDetails } from '@/lib/common/joinDetails';
import { i18n } from '@/lib/i18n';

import { abbreviateGroupName } from './gridLabels';
import type { DisplayStatus, LessonSummary } from './lesson';
import type { LessonPlanSummary } from './lessonPlan';
import {
  findTimetableGroup,
  getPeriodNumber,
  type Period,
  type PlannerSetup,
  type TeachingGroup,
  type TimetableSlot,
} from './plannerSetup';
import type { Slot } from './slot';

/** Formats `08:00` as `8:00`. */
export function formatTime(time: string): string {
  return time.replace(/^0/, '');
}

export function formatPeriodTimes({ startTime, endTime }: Period): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

export function formatWeekday(weekday: number, format: 'ddd' | 'dddd' = 'ddd'): string {
  return dayjs(0).day(weekday).format(format);
}

export function formatShortDate(date: string): string {
  return dayjs(date).format('ddd D MMM');
}

export function formatTimestamp(timestamp: number): string {
  return dayjs(timestamp).format('D MMM, H:mm');
}

/** Formats the span of the ascending `dates`. The year is left out when it is that of `today`. */
export function formatDateRange(dates: string[], today?: string): string {
  const start = dayjs(dates[0]);
  const end = dayjs(dates.at(-1));
  if (!start.isSame(end, 'year'))
    return `${start.format('D MMM YYYY')} – ${end.format('D MMM YYYY')}`;
  const yearFormat = today !== undefined && end.isSame(today, 'year') ? '' : ' YYYY';
  if (!start.isSame(end, 'month'))
    return `${start.format('D MMM')} – ${end.format(`D MMM${yearFormat}`)}`;
  const endText = end.format(`D MMMM${yearFormat}`);
  return start.isSame(end, 'day') ? endText : `${start.format('D')} – ${endText}`;
}

export function formatSlot(periods: Period[], { date, periodId }: Slot): string {
  return i18n.t('planner:slot', {
    date: formatShortDate(date),
    number: getPeriodNumber(periods, periodId),
  });
}

export function formatTimetableSlot(
  periods: Period[],
  { weekday, periodId }: TimetableSlot,
): string {
  return i18n.t('planner:slot', {
    date: formatWeekday(weekday, 'dddd'),
    number: getPeriodNumber(periods, periodId),
  });
}

/** Names a weekly slot of `group` that another group also has, if there is one. */
export function describeSharedSlot(
  { groups, periods }: PlannerSetup,
  group: TeachingGroup,
): string | null {
  const otherGroups = groups.filter(({ id }) => id !== group.id);
  for (const slot of group.slots) {
    const name = findTimetableGroup(otherGroups, slot)?.name;
    if (name)
      return i18n.t('planner:groups.sharedSlot', {
        name,
        slot: formatTimetableSlot(periods, slot),
      });
  }
  return null;
}

/** Describes a lesson for screen readers. */
export function describeLesson(lesson: LessonSummary, status: DisplayStatus): string {
  return joinDetails(
    [
      formatCellText(lesson),
      i18n.t(`planner:status.${status}`),
      lesson.hasConflict && i18n.t('planner:conflict'),
    ],
    ', ',
  );
}

/** The text that the week grid shows for a lesson. */
export function formatCellText({ groupName, title }: LessonSummary): string {
  return joinDetails([abbreviateGroupName(groupName ?? ''), title], ' ');
}

/** Describes an empty slot for screen readers. `note` names its holiday or timetable group. */
export function describeFreeSlot(note: string | undefined): string {
  return joinDetails([i18n.t('planner:free'), note], ', ');
}

/** Names the lesson's group, and its topic unless the title repeats it. */
export function formatLessonDetails({ title, groupName, topicName }: LessonSummary): string {
  return joinDetails([groupName, topicName !== title && topicName]);
}

/** Names the plan's class and topic, except where the title repeats them. */
export function formatPlanTopic({ title, rootName, topicName }: LessonPlanSummary): string {
  if (topicName === null) return i18n.t('planner:plans.noTopic');
  return joinDetails([rootName !== topicName && rootName, topicName !== title && topicName]);
}

export function formatPlanCounts({
  plannedPeriods,
  plannedLessonCount,
  taughtLessonCount,
}: LessonPlanSummary): string {
  return joinDetails([
    i18n.t('planner:periodCount', { count: plannedPeriods }),
    taughtLessonCount > 0 && i18n.t('planner:plans.taughtCount', { count: taughtLessonCount }),
    plannedLessonCount > 0 && i18n.t('planner:plans.scheduledCount', { count: plannedLessonCount }),
  ]);
}
