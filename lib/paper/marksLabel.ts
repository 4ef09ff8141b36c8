import { i18n } from '@/lib/i18n';

import { formatMarks } from './marks';

/** Formats marks for a screen: "½ mark", "1 mark", "1½ marks". */
export function formatMarksLabel(marks: number): string {
  return i18n.t('marks', { count: Math.ceil(marks), marks: formatMarks(marks) });
}
