import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { palette } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { openPaper } from '@/hooks/papers/paperNavigation';
import { usePaperFault } from '@/hooks/papers/usePaperFault';
import { formatRelativeDate } from '@/lib/common/dates';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatClassLabel } from '@/lib/paper/classLabel';
import type { PaperSummary } from '@/lib/paper/paperSummary';

import { MarksTile } from './MarksTile';

export interface PaperCardProps {
  summary: PaperSummary;
  onOpenMenu: (summary: PaperSummary) => void;
}

/** One paper in the Papers list. */
export const PaperCard = memo(function PaperCard({
  summary,
  onOpenMenu,
}: PaperCardProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { getCurrentTime } = useServices();
  const fault = usePaperFault(summary.id);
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
        {fault === 'malformed' && <Tag tone="danger" icon="warning" label={t('list.damaged')} />}
        {fault === 'unsaved' && <Tag tone="warning" label={t('common:saveStatus.failed')} />}
        {fault === null && (
          <AppText size="caption" color={palette.muted}>
            {formatRelativeDate(summary.updatedAt, getCurrentTime())}
          </AppText>
        )}
      </TagRow>
    </CardRow>
  );
});
