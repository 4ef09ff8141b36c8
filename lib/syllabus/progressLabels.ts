import { i18n } from '@/lib/i18n';

import { calculatePercent, type Progress } from './progress';

/** Returns "25%", or "No plan". */
export function formatPercent(progress: Progress): string {
  const percent = calculatePercent(progress);
  return percent === null
    ? i18n.t('syllabus:progress.noPlan')
    : i18n.t('syllabus:progress.percent', { percent });
}

/** Returns "1 of 8 periods", or `null` when nothing is planned or taught. */
export function formatPeriodCounts({ plannedPeriods, taughtPeriods }: Progress): string | null {
  if (plannedPeriods > 0)
    return i18n.t('syllabus:progress.periods', { taught: taughtPeriods, count: plannedPeriods });
  return taughtPeriods > 0
    ? i18n.t('syllabus:progress.taughtOnly', { count: taughtPeriods })
    : null;
}
