import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportPreview } from '@/components/domain/preview/ExportPreview';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { getDocumentTitle } from '@/lib/document/documentSummary';
import { DOCUMENT_RECORD } from '@/lib/storage/documentRepository';

export interface DocumentPreviewPanelProps {
  documentId: string;
}

/** Loads a document for preview and export. */
export function DocumentPreviewPanel({ documentId }: DocumentPreviewPanelProps): ReactNode {
  const { t } = useTranslation(['preview', 'common']);
  const { record } = useEditableRecord(DOCUMENT_RECORD, documentId);
  const value = record.status === 'ready' ? record.value : null;
  const title = (value && getDocumentTitle(value)) || t('common:untitledDocument');
  const buildDocument = useMemo(() => value && (async () => ({ ...value, title })), [value, title]);

  if (buildDocument) return <ExportPreview tone="documents" buildDocument={buildDocument} />;
  return (
    <Screen tone="documents">
      <TopBar title={t('title')} />
      <AsyncContent source={record} />
    </Screen>
  );
}
