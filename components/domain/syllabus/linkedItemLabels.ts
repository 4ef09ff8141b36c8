import { formatRelativeDate } from '@/lib/common/dates';
import { joinDetails } from '@/lib/common/joinDetails';
import { i18n } from '@/lib/i18n';
import type { LinkedItem, LinkTarget } from '@/lib/storage/syllabusLinkRepository';

export const ITEM_ICONS = {
  paper: 'newspaper-outline',
  document: 'document-text-outline',
  resource: 'document-attach-outline',
} as const;

export function getTargetKey({ targetKind, targetId }: LinkTarget): string {
  return `${targetKind}:${targetId}`;
}

export function getItemName({ title, targetKind }: LinkedItem): string {
  return title || i18n.t(targetKind === 'paper' ? 'untitledPaper' : 'untitledDocument');
}

export function describeItem({ targetKind, updatedAt }: LinkedItem, currentTime: number): string {
  return joinDetails([
    i18n.t(`syllabus:detail.kinds.${targetKind}`),
    formatRelativeDate(updatedAt, currentTime),
  ]);
}
