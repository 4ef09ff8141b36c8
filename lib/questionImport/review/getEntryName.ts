import { i18n } from '@/lib/i18n';
import { formatItemName } from '@/lib/paper/screenLabels';
import type { SectionEntry, SplitEntry } from '@/lib/questionImport/entries/entry';

/** Returns "Attempt any 4", or an empty string for a section with no choice. */
export function formatChoice({ fields: { attemptCount } }: SectionEntry): string {
  return attemptCount === null
    ? ''
    : i18n.t('questionImport:review.attemptAny', { count: attemptCount });
}

/** Names `entry` for a screen. `questionNumbers` maps a question's id to its number. */
export function getEntryName(entry: SplitEntry, questionNumbers: Map<string, number>): string {
  switch (entry.kind) {
    case 'heading':
      return i18n.t('questionImport:review.heading');
    case 'section':
      return entry.fields.title || formatChoice(entry) || i18n.t('questionImport:review.section');
    case 'directions':
      return formatItemName(null);
    case 'question':
      return formatItemName(questionNumbers.get(entry.question.id) ?? 1);
  }
}
