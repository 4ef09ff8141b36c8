import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';

import { PaperEditorScreen } from './PaperEditorScreen';

export interface PaperEditorPanelProps {
  paperId: string;
}

/** Loads a paper and shows its editor, or why it cannot be opened. */
export function PaperEditorPanel({ paperId }: PaperEditorPanelProps): ReactNode {
  const { t } = useTranslation('papers');
  const { record, saveStatus, updateRecord } = useEditableRecord(PAPER_RECORD, paperId);

  if (record.status === 'ready' && record.value) {
    return (
      <PaperEditorScreen paper={record.value} updatePaper={updateRecord} saveStatus={saveStatus} />
    );
  }
  return (
    <Screen tone="papers">
      <TopBar title={t('editor.title')} />
      <AsyncContent source={record} />
    </Screen>
  );
}
