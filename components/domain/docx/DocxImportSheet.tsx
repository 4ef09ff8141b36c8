import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import type { DocxImport } from '@/hooks/docx/useDocxImport';

import { ImportedFileRow } from './ImportedFileRow';
import { ImportResultSheet } from './ImportResultSheet';

export interface DocxImportSheetProps {
  docxImport: DocxImport;
  onOpenDocument: (documentId: string) => void;
}

/** Shows an import's progress, then its failure or its losses. */
export function DocxImportSheet({ docxImport, onOpenDocument }: DocxImportSheetProps): ReactNode {
  const { t } = useTranslation(['docx', 'common']);
  const { state, startImport, dismissImport } = docxImport;

  switch (state.status) {
    case 'idle':
      return null;
    case 'importing':
      return (
        <BottomSheet
          title={t('import.title')}
          onClose={dismissImport}
          footer={
            <ActionButton
              label={t('common:cancel')}
              variant="tinted"
              tone="neutral"
              onPress={dismissImport}
            />
          }
        >
          <ImportedFileRow
            icon="document-text-outline"
            name={state.fileName}
            detail={t('import.progress')}
          />
          <ProgressMeter label={t('import.progress')} fraction={state.fraction} />
        </BottomSheet>
      );
    case 'failed':
      return (
        <BottomSheet
          title={t('import.failedTitle')}
          onClose={dismissImport}
          footer={<ActionButton label={t('import.chooseAnother')} onPress={startImport} />}
        >
          <ImportedFileRow icon="alert-circle-outline" tone="danger" name={state.fileName} />
          <AppText role="alert">{state.message}</AppText>
        </BottomSheet>
      );
    case 'importedWithLosses':
      return (
        <ImportResultSheet result={state} onOpenDocument={onOpenDocument} onClose={dismissImport} />
      );
  }
}
