import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LogoTile } from '@/components/domain/papers/LogoTile';
import { CardRow } from '@/components/ui/CardRow';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatClassLabel } from '@/lib/paper/classLabel';
import type { Paper } from '@/lib/paper/paper';

export interface PaperHeaderCardProps {
  paper: Paper;
  onPress: () => void;
}

/** Summarises the paper's header and opens its form. */
export function PaperHeaderCard({ paper, onPress }: PaperHeaderCardProps): ReactNode {
  const { t } = useTranslation('papers');
  const details = joinDetails([
    formatClassLabel(paper.className),
    paper.subject,
    paper.durationMin !== null && t('details.minutes', { count: paper.durationMin }),
  ]);

  return (
    <CardRow
      title={paper.schoolName.trim() || t('details.title')}
      subtitle={details || t('details.prompt')}
      leading={<LogoTile logo={paper.logo} />}
      onPress={onPress}
    />
  );
}
