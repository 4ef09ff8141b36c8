import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { palette } from '@/constants/tokens';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { formatDateTime } from '@/lib/backup/labels';
import type { StagedRestore } from '@/lib/backup/stageRestore';
import { countContents, countRecordsEditedAfter } from '@/lib/backup/workspaceContents';
import type { DatabaseReader } from '@/lib/storage/database';

import { ContentComparison } from './ContentComparison';

export interface RestoreSheetProps {
  stagedRestore: StagedRestore;
  /** `null` when the current workspace cannot be opened. */
  currentDatabase: DatabaseReader | null;
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what a checked backup holds and what it would replace. */
export function RestoreSheet({
  stagedRestore: { createdAt, counts },
  currentDatabase,
  isBusy,
  onConfirm,
  onClose,
}: RestoreSheetProps): ReactNode {
  const { t } = useTranslation('backup');
  const currentQuery = useAsyncValue(
    useCallback(
      async () =>
        currentDatabase && {
          counts: await countContents(currentDatabase),
          newerRecordCount: await countRecordsEditedAfter(currentDatabase, createdAt),
        },
      [currentDatabase, createdAt],
    ),
  );
  const current = currentQuery.status === 'ready' ? currentQuery.value : null;

  return (
    <BottomSheet
      title={t('restore.confirmTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('restore.confirm')} isBusy={isBusy} onPress={onConfirm} />}
    >
      <AppText color={palette.muted}>
        {t('restore.confirmMessage', { date: formatDateTime(createdAt) })}
      </AppText>
      {!!current?.newerRecordCount && (
        <NoticeBanner message={t('restore.newerRecords', { count: current.newerRecordCount })} />
      )}
      <ContentComparison backupCounts={counts} currentCounts={current?.counts} />
    </BottomSheet>
  );
}
