import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useFrozenValue } from '@/hooks/papers/useFrozenValue';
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
  // Typing in the question form must not re-render the editor that the form covers.
  const isCovered = !useIsScreenActive();
  const shownRecord = useFrozenValue(record, isCovered);
  const shownSaveStatus = useFrozenValue(saveStatus, isCovered);

  if (shownRecord.status === 'ready' && shownRecord.value) {
    return (
      <PaperEditorScreen
        paper={shownRecord.value}
        updatePaper={updateRecord}
        saveStatus={shownSaveStatus}
      />
    );
  }
  return (
    <Screen tone="papers">
      <TopBar title={t('editor.title')} />
      <AsyncContent source={shownRecord} />
    </Screen>
  );
}
