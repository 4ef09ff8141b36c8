import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaperPreview } from '@/components/domain/paperPreview/PaperPreview';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';

export interface PaperPreviewPanelProps {
  paperId: string;
}

/** Loads a paper for preview and export. */
export function PaperPreviewPanel({ paperId }: PaperPreviewPanelProps): ReactNode {
  const { t } = useTranslation('preview');
  const { record, updateRecord } = useEditableRecord(PAPER_RECORD, paperId);

  if (record.status === 'ready' && record.value)
    return <PaperPreview paper={record.value} onUpdate={updateRecord} />;
  return (
    <Screen tone="papers">
      <TopBar title={t('title')} />
      <AsyncContent source={record} />
    </Screen>
  );
}
