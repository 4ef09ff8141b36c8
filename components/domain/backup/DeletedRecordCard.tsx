import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/CardRow';
import { IconTile } from '@/components/ui/IconTile';
import { useServices } from '@/hooks/app/useServices';
import { getDeletedRecordTitle } from '@/lib/backup/labels';
import { countRemainingDays } from '@/lib/backup/retention';
import type { DeletedRecord } from '@/lib/storage/deletedRecordRepository';

const TILE_PROPS_BY_KIND = {
  paper: { icon: 'newspaper-outline', tone: 'papers' },
  document: { icon: 'document-text-outline', tone: 'documents' },
} as const;

export interface DeletedRecordCardProps {
  record: DeletedRecord;
  onOpenMenu: () => void;
}

/** One entry of Recently deleted. */
export function DeletedRecordCard({ record, onOpenMenu }: DeletedRecordCardProps): ReactNode {
  const { t } = useTranslation('backup');
  const { getCurrentTime } = useServices();

  return (
    <CardRow
      title={getDeletedRecordTitle(record)}
      subtitle={t('deleted.details', {
        kind: t(`deleted.kinds.${record.kind}`),
        count: countRemainingDays(record.deletedAt, getCurrentTime()),
      })}
      leading={<IconTile {...TILE_PROPS_BY_KIND[record.kind]} variant="tinted" />}
      onPress={onOpenMenu}
      onOpenMenu={onOpenMenu}
    />
  );
}
