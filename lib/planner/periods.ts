import dayjs from 'dayjs';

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

/** Creates a period that follows `lastPeriod` and is as long, ending before midnight. */
export function createNextPeriod(id: string, lastPeriod: Period): Period {
  const start = dayjs(`${REFERENCE_DATE}T${lastPeriod.endTime}`);
  const durationMinutes = hasDuration(lastPeriod)
    ? start.diff(`${REFERENCE_DATE}T${lastPeriod.startTime}`, 'minute')
    : DEFAULT_DURATION_MINUTES;
  const end = start.add(durationMinutes, 'minute');
  const endTime = (end.isSame(start, 'day') ? end : start.endOf('day')).format('HH:mm');
  return { id, startTime: lastPeriod.endTime, endTime };
}
