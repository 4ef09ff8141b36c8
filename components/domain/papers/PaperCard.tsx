import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { palette } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { openPaper } from '@/hooks/papers/paperNavigation';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { formatRelativeDate } from '@/lib/common/dates';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatClassLabel } from '@/lib/paper/classLabel';
import type { PaperSummary } from '@/lib/paper/paperSummary';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';
import { getRecordKey } from '@/lib/storage/recordStore';

import { MarksTile } from './MarksTile';

export interface PaperCardProps {
  summary: PaperSummary;
  isMalformed: boolean;
  onOpenMenu: (summary: PaperSummary) => void;
}

/** One paper in the Papers list. */
export const PaperCard = memo(function PaperCard({
  summary,
  isMalformed,
  onOpenMenu,
}: PaperCardProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { getCurrentTime } = useServices();
  const { autosave } = useWorkspace();
  const recordKey = getRecordKey(PAPER_RECORD, summary.id);
  const hasFailedSave = useStore(
    autosave.statusStore,
    (statuses) => statuses[recordKey] === 'failed',
  );
  // Exam titles repeat across classes and subjects, so those come before the question count.
  const details = [formatClassLabel(summary.className), summary.subject.trim()].filter(Boolean);

  return (
    <CardRow
      title={summary.title || t('common:untitledPaper')}
      subtitle={joinDetails([
        ...details,
        details.length < 2 && t('common:questionCount', { count: summary.questionCount }),
      ])}
      leading={<MarksTile marks={summary.totalMarks} />}
      onPress={() => openPaper(summary.id)}
      onOpenMenu={() => onOpenMenu(summary)}
    >
      <TagRow>
        <Tag label={t(`examTypes.${summary.examType}`)} />
        {isMalformed && <Tag tone="danger" icon="warning" label={t('list.damaged')} />}
        {hasFailedSave && <Tag tone="warning" label={t('common:saveStatus.failed')} />}
        {!isMalformed && !hasFailedSave && (
          <AppText size="caption" color={palette.muted}>
            {formatRelativeDate(summary.updatedAt, getCurrentTime())}
          </AppText>
        )}
      </TagRow>
    </CardRow>
  );
});
