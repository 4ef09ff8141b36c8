/** Dates are local calendar dates in the form `YYYY-MM-DD`, which sort as strings. */
import dayjs from 'dayjs';

import { formatLocalDate } from '@/lib/common/dates';

import type { PlannerSetup } from './plannerSetup';

export const DAYS_PER_WEEK = 7;

/** A reading of the device's clock, to the minute. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export type WeekRules = Pick<PlannerSetup, 'workingDays' | 'weekStart'>;

export function getLocalDateTime(timestamp: number): LocalDateTime {
  return { date: formatLocalDate(timestamp), time: dayjs(timestamp).format('HH:mm') };
}

export function isLocalDate(text: string): boolean {
  return dayjs(text).isValid() && formatLocalDate(text) === text;
}

export function addDays(date: string, dayCount: number): string {
  return formatLocalDate(dayjs(date).add(dayCount, 'day'));
}

export function getWeekday(date: string): number {
  return dayjs(date).day();
}

/** Lists all seven weekdays, beginning with `weekStart`. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}

export function getWeekStartDate(date: string, weekStart: number): string {
  return addDays(date, -listWeekdays(weekStart).indexOf(getWeekday(date)));
}

/** Lists the working dates of the week that contains `date`. */
export function listWorkingDates(date: string, { workingDays, weekStart }: WeekRules): string[] {
  const startDate = getWeekStartDate(date, weekStart);
  return listWeekdays(weekStart).flatMap((weekday, index) =>
    workingDays.includes(weekday) ? addDays(startDate, index) : [],
  );
}

/** Returns `date` if it is a working day, or else the nearest one in `direction`. */
export function findWorkingDate(
  date: string,
  workingDays: number[],
  direction: 1 | -1 = 1,
): string {
  return workingDays.includes(getWeekday(date))
    ? date
    : findWorkingDate(addDays(date, direction), workingDays, direction);
}
