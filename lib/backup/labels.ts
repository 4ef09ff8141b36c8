import dayjs from 'dayjs';

import { i18n } from '@/lib/i18n';
import type { DeletedRecord } from '@/lib/storage/deletedRecordRepository';

export function formatDateTime(timestamp: number): string {
  return dayjs(timestamp).format('D\u00A0MMM\u00A0YYYY, H:mm');
}

export function describeLastBackup(lastBackupTime: number | null, currentTime: number): string {
  if (lastBackupTime === null) return i18n.t('backup:lastBackup.never');
  const dayCount = dayjs(currentTime).diff(dayjs(lastBackupTime).startOf('day'), 'day');
  if (dayCount <= 0) return i18n.t('backup:lastBackup.today');
  if (dayCount === 1) return i18n.t('backup:lastBackup.yesterday');
  return i18n.t('backup:lastBackup.daysAgo', { dayCount });
}

export function getDeletedRecordTitle({ kind, title }: DeletedRecord): string {
  return title.trim() || i18n.t(kind === 'paper' ? 'untitledPaper' : 'untitledDocument');
}

export function describePurge(records: DeletedRecord[]): string {
  const title = records[0] ? getDeletedRecordTitle(records[0]) : '';
  return i18n.t('backup:deleted.purgeMessage', { count: records.length, title });
}
