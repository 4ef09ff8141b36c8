import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { palette } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { openDocument } from '@/hooks/documentList/documentNavigation';
import { formatRelativeDate } from '@/lib/common/dates';
import type { DocumentSummary } from '@/lib/document/documentSummary';

export interface DocumentCardProps {
  summary: DocumentSummary;
  onOpenMenu: (summary: DocumentSummary) => void;
}

/** One document in the Documents list. */
export const DocumentCard = memo(function DocumentCard({
  summary,
  onOpenMenu,
}: DocumentCardProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { getCurrentTime } = useServices();

  return (
    <CardRow
      title={summary.title || t('common:untitledDocument')}
      leading={<IconTile icon="document-text-outline" variant="tinted" />}
      onPress={() => openDocument(summary.id)}
      onOpenMenu={() => onOpenMenu(summary)}
    >
      <AppText color={palette.muted} numberOfLines={1}>
        {summary.excerpt || t('list.emptyExcerpt')}
      </AppText>
      <TagRow>
        {summary.importedFrom !== null && <Tag label={t('list.fromWord')} />}
        <AppText size="caption" color={palette.muted}>
          {formatRelativeDate(summary.updatedAt, getCurrentTime())}
        </AppText>
      </TagRow>
    </CardRow>
  );
});
