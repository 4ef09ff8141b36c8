import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/IconAction';
import { TopBar } from '@/components/ui/TopBar';
import { TopBarChip } from '@/components/ui/TopBarChip';
import type { Review } from '@/hooks/questionImport/useReview';
import { listQuestionEntries } from '@/lib/questionImport/entries/entry';

export interface ReviewTopBarProps {
  review: Review;
  fileName?: string;
  onLeave: () => void;
}

/** Undo and Select, or the selection's count while the teacher is selecting. */
export function ReviewTopBar({ review, fileName, onLeave }: ReviewTopBarProps): ReactNode {
  const { t } = useTranslation(['questionImport', 'common']);
  const { selectedIds, setSelectedIds } = review;
  const visibleIds = listQuestionEntries(review.visibleEntries).map(({ id }) => id);

  if (selectedIds) {
    const areAllSelected = visibleIds.every((id) => selectedIds.has(id));
    return (
      <TopBar
        title={t('review.selectedCount', { count: selectedIds.size })}
        leaveIcon="close"
        onLeave={onLeave}
      >
        <TopBarChip
          label={t(areAllSelected ? 'review.selectNone' : 'review.selectAll')}
          onPress={() => setSelectedIds(new Set(areAllSelected ? [] : visibleIds))}
        />
      </TopBar>
    );
  }
  return (
    <TopBar title={t('review.title')} subtitle={fileName} onLeave={onLeave}>
      <IconAction
        icon="arrow-undo-outline"
        label={t('common:undo')}
        isDisabled={!review.canUndo}
        onPress={review.undoEdit}
      />
      <IconAction
        icon="checkbox-outline"
        label={t('review.select')}
        isDisabled={visibleIds.length === 0}
        onPress={() => setSelectedIds(new Set())}
      />
    </TopBar>
  );
}
