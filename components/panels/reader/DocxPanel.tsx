import { router } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportLossBanner } from '@/components/domain/docx/ImportLossBanner';
import { PagePreview } from '@/components/domain/preview/PagePreview';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useImportWriter } from '@/hooks/docx/useImportWriter';
import type { ImportedDocx } from '@/lib/docx/import/importedDocx';
import { loadImportedImages } from '@/lib/reader/loadImportedImages';

import { ReaderScreen } from './ReaderScreen';

export interface DocxPanelProps {
  fileName: string;
  imported: ImportedDocx;
}

/** The pages of a Word file, read-only. */
export function DocxPanel({ fileName, imported }: DocxPanelProps): ReactNode {
  const { t } = useTranslation('reader');
  const services = useServices();
  const writeImport = useImportWriter();
  const printable = useMemo(() => ({ ...imported.content, title: fileName }), [imported, fileName]);
  const images = useAsyncValue(
    useCallback(() => loadImportedImages(imported, services), [imported, services]),
  );
  const editAction = useAsyncAction(async () => {
    const { record } = await writeImport(imported, fileName);
    router.replace(`/documents/${record.id}`);
  });

  return (
    <ReaderScreen
      fileName={fileName}
      subtitle={t('docx.readOnly')}
      footer={
        <ActionButton
          label={t('docx.editCopy')}
          icon="create-outline"
          isBusy={editAction.isRunning}
          onPress={editAction.run}
        />
      }
    >
      <ImportLossBanner losses={imported.losses} style={styles.losses} />
      <AsyncContent source={images}>
        {(loadedImages) => <PagePreview document={printable} images={loadedImages} />}
      </AsyncContent>
    </ReaderScreen>
  );
}

const styles = StyleSheet.create({
  losses: { marginHorizontal: space.lg, marginBottom: space.sm },
});
