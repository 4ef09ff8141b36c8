import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useServices } from '@/hooks/app/useServices';
import { useLastBackupTime } from '@/hooks/backup/useLastBackupTime';
import { describeLastBackup, formatDateTime } from '@/lib/backup/labels';
import { DAY_MS } from '@/lib/backup/retention';

const MAX_RECENT_AGE_MS = 30 * DAY_MS;

/** The coloured card with the time of the last backup, or a prompt to make one. */
export function LastBackupCard(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { getCurrentTime } = useServices();
  const lastBackupTime = useLastBackupTime();

  if (lastBackupTime === undefined) {
    return (
      <SummaryCard title={t('lastBackup.title')} caption={t('common:loading')}>
        <IconTile icon="time" variant="tinted" />
      </SummaryCard>
    );
  }
  const title = describeLastBackup(lastBackupTime, getCurrentTime());
  if (lastBackupTime === null || getCurrentTime() - lastBackupTime > MAX_RECENT_AGE_MS) {
    return (
      <SummaryCard title={title} caption={t('lastBackup.prompt')}>
        <IconTile icon="alert-circle" tone="warning" variant="tinted" />
      </SummaryCard>
    );
  }
  return (
    <SummaryCard title={title} caption={formatDateTime(lastBackupTime)}>
      <IconTile icon="shield-checkmark" variant="tinted" />
    </SummaryCard>
  );
}
