import { clamp } from '@/lib/common/numbers';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const DELETED_RECORD_RETENTION_DAYS = 30;

/** At least 1, since an expired record stays restorable until the next clean-up. */
export function countRemainingDays(deletedAt: number, currentTime: number): number {
  const elapsedDays = Math.floor((currentTime - deletedAt) / DAY_MS);
  return clamp(DELETED_RECORD_RETENTION_DAYS - elapsedDays, 1, DELETED_RECORD_RETENTION_DAYS);
}
