import dayjs, { type ConfigType } from 'dayjs';

import { i18n } from '@/lib/i18n';

/** Formats a calendar date in the device's time zone as `YYYY-MM-DD`, the stored form. */
export function formatLocalDate(date: ConfigType): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Formats `timestamp` for a list row: Today, Yesterday, 4 Jan, or 19 Dec 2026 in another year. */
export function formatRelativeDate(timestamp: number, currentTimestamp: number): string {
  const date = dayjs(timestamp);
  const today = dayjs(currentTimestamp);
  if (date.isSame(today, 'day')) return i18n.t('today');
  if (date.isSame(today.subtract(1, 'day'), 'day')) return i18n.t('yesterday');
  return date.format(date.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}
