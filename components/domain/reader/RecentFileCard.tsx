import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/CardRow';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { useServices } from '@/hooks/app/useServices';
import { formatRelativeDate } from '@/lib/common/dates';
import { findFileFormat, type FileFormat } from '@/lib/reader/fileFormat';
import type { RecentFile } from '@/lib/storage/recentFileRepository';
import { formatFileSize } from '@/lib/syllabus/resource';

const SHEET_TILE: IconTileProps = { icon: 'grid', tone: 'success' };
const TILES: Partial<Record<FileFormat, IconTileProps>> = {
  pdf: { icon: 'document', tone: 'danger' },
  docx: { icon: 'document-text', tone: 'papers' },
  xlsx: SHEET_TILE,
  csv: SHEET_TILE,
  tsv: SHEET_TILE,
  pptx: { icon: 'easel', tone: 'documents' },
};

export interface RecentFileCardProps {
  file: RecentFile;
  onPress: () => void;
  onOpenMenu: () => void;
}

/** A row of the recent files. */
export function RecentFileCard({ file, ...actions }: RecentFileCardProps): ReactNode {
  const { t } = useTranslation('reader');
  const { getCurrentTime } = useServices();
  const format = findFileFormat(file) ?? 'txt';

  return (
    <CardRow
      {...actions}
      leading={<IconTile icon="reader" variant="tinted" {...TILES[format]} />}
      title={file.name}
      subtitle={t('recent.summary', {
        format: format.toUpperCase(),
        size: formatFileSize(file.sizeBytes),
        date: formatRelativeDate(file.openedAt, getCurrentTime()),
      })}
    />
  );
}
