import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaperConverter } from '@/components/domain/document/PaperConverter';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { showToast } from '@/hooks/app/toastStore';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';

export interface PaperConversionPanelProps {
  paperId: string;
}

/** Shows progress while a paper is copied to a document, then gives way to the page editor. */
export function PaperConversionPanel({ paperId }: PaperConversionPanelProps): ReactNode {
  const { t } = useTranslation('documents');
  const { record } = useEditableRecord(PAPER_RECORD, paperId);

  function openCopy(documentId: string): void {
    router.replace({ pathname: '/documents/[documentId]', params: { documentId } });
    showToast(t('fromPaper.copied'));
  }

  return (
    <Screen tone="documents">
      <TopBar title={t('fromPaper.title')} />
      <AsyncContent source={record}>
        {(paper) => <PaperConverter paper={paper} onConverted={openCopy} />}
      </AsyncContent>
    </Screen>
  );
}
