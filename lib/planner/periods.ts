import dayjs from 'dayjs';

import { clamp } from '@/lib/common/numbers';
import { i18n } from '@/lib/i18n';

import { formatTime } from './labels';
import type { Period } from './plannerSetup';

export const MAX_PERIOD_COUNT = 16;
const DEFAULT_DURATION_MINUTES = 45;
/** Times are calculated on a date without a daylight-saving change. */
const REFERENCE_DATE = '2001-01-10';

export interface PeriodErrors {
  startTime?: string;
  endTime?: string;
}

function hasDuration(period: Period): boolean {
  return period.startTime < period.endTime;
}

/** Validates `period`, one of `periods`. An overlap is reported on the one that starts later. */
export function validatePeriod(period: Period, periods: Period[]): PeriodErrors | null {
  if (!hasDuration(period)) return { endTime: i18n.t('planner:periods.endBeforeStart') };
  const overlappedPeriod = periods.find(
    (other) =>
      other.id !== period.id &&
      other.startTime <= period.startTime &&
      period.startTime < other.endTime,
  );
  if (!overlappedPeriod) return null;
  return {
    startTime: i18n.t('planner:periods.overlap', {
      number: periods.indexOf(overlappedPeriod) + 1,
      endTime: formatTime(overlappedPeriod.endTime),
    }),
  };
}

function countMinutes(startTime: string, endTime: string): number {
  return dayjs(`${REFERENCE_DATE}T${endTime}`).diff(`${REFERENCE_DATE}T${startTime}`, 'minute');
}

/** The result is clamped to the same day. */
function addMinutes(time: string, minuteCount: number): string {
  const offset = clamp(minuteCount, countMinutes(time, '00:00'), countMinutes(time, '23:59'));
  return dayjs(`${REFERENCE_DATE}T${time}`).add(offset, 'minute').format('HH:mm');
}

/** Creates a period that follows `lastPeriod` and is as long, ending before midnight. */
export function createNextPeriod(id: string, lastPeriod: Period): Period {
  const { startTime, endTime } = lastPeriod;
  const durationMinutes = hasDuration(lastPeriod)
    ? countMinutes(startTime, endTime)
    : DEFAULT_DURATION_MINUTES;
  return { id, startTime: endTime, endTime: addMinutes(endTime, durationMinutes) };
}

export interface PeriodEdit {
  period: Period;
  field: 'startTime' | 'endTime';
  time: string;
}

/** Changes one time of one of `periods`. */
export function setPeriodTime(periods: Period[], { period, field, time }: PeriodEdit): Period[] {
  return periods.map((other) => (other === period ? { ...period, [field]: time } : other));
}

/** Changes one time of one of `periods`, and moves every later time by as many minutes. */
export function shiftPeriodTimes(periods: Period[], { period, field, time }: PeriodEdit): Period[] {
  const offsetMinutes = countMinutes(period[field], time);
  const firstEndIndex = periods.indexOf(period);
  const firstStartIndex = field === 'startTime' ? firstEndIndex : firstEndIndex + 1;
  return periods.map(({ id, startTime, endTime }, index) => ({
    id,
    startTime: index >= firstStartIndex ? addMinutes(startTime, offsetMinutes) : startTime,
    endTime: index >= firstEndIndex ? addMinutes(endTime, offsetMinutes) : endTime,
  }));
}
