import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { DocumentList } from '@/components/domain/documentList/DocumentList';
import { DocxImportSheet } from '@/components/domain/docx/DocxImportSheet';
import { SyllabusLinkSheet } from '@/components/domain/syllabus/SyllabusLinkSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Illustration } from '@/components/ui/Illustration';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { TabTitleBar } from '@/components/ui/TabTitleBar';
import { TextPrompt } from '@/components/ui/TextPrompt';
import { openDocument, openDocumentPreview } from '@/hooks/documentList/documentNavigation';
import { useDocumentListActions } from '@/hooks/documentList/useDocumentListActions';
import { useDocxImport } from '@/hooks/docx/useDocxImport';
import { useRecordListQuery } from '@/hooks/storage/useRecordListQuery';
import type { DocumentSummary } from '@/lib/document/documentSummary';
import { DOCUMENT_RECORD, listDocumentSummaries } from '@/lib/storage/documentRepository';

/** The narrowest screen, at the default font size, that fits the title beside the full label. */
const MIN_FULL_LABEL_WIDTH = 340;

interface ListSheet {
  kind: 'menu' | 'rename' | 'link';
  summary: DocumentSummary;
}

/** The Documents tab. */
export function DocumentsPanel(): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { width, fontScale } = useWindowDimensions();
  const summariesQuery = useRecordListQuery(DOCUMENT_RECORD, listDocumentSummaries);
  const { createDocument, renameDocument, duplicateDocument, deleteDocument } =
    useDocumentListActions();
  const docxImport = useDocxImport(openDocument);
  const [sheet, setSheet] = useState<ListSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openMenu = useCallback(
    (summary: DocumentSummary) => setSheet({ kind: 'menu', summary }),
    [],
  );

  const buildMenuItems = (summary: DocumentSummary): MenuItem[] => [
    {
      label: t('export'),
      icon: 'share-outline',
      onPress: () => openDocumentPreview(summary.id),
    },
    {
      label: t('common:rename'),
      icon: 'create-outline',
      onPress: () => setSheet({ kind: 'rename', summary }),
    },
    {
      label: t('common:duplicate'),
      icon: 'copy-outline',
      onPress: () => duplicateDocument(summary.id),
    },
    {
      label: t('list.linkToSyllabus'),
      icon: 'link-outline',
      onPress: () => setSheet({ kind: 'link', summary }),
    },
    {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteDocument(summary.id),
    },
  ];

  return (
    <Screen tone="documents" isTab>
      <TabTitleBar title={t('common:tabs.documents')}>
        <ChoiceChip
          icon="download-outline"
          label={t(width / fontScale < MIN_FULL_LABEL_WIDTH ? 'list.shortImport' : 'list.import')}
          accessibilityLabel={t('list.import')}
          onPress={docxImport.startImport}
        />
      </TabTitleBar>
      <AsyncContent source={summariesQuery}>
        {(summaries) =>
          summaries.length === 0 ? (
            <MessageView
              illustration={<Illustration icon="text" />}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            >
              <ActionButton icon="add" label={t('list.new')} onPress={createDocument} />
            </MessageView>
          ) : (
            <DocumentList summaries={summaries} onCreate={createDocument} onOpenMenu={openMenu} />
          )
        }
      </AsyncContent>
      <AdBanner />
      <DocxImportSheet docxImport={docxImport} onOpenDocument={openDocument} />
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={sheet.summary.title || t('common:untitledDocument')}
          items={buildMenuItems(sheet.summary)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'rename' && (
        <TextPrompt
          title={t('list.renameTitle')}
          label={t('list.titleLabel')}
          initialValue={sheet.summary.title}
          onSubmit={(title) => renameDocument(sheet.summary.id, title)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'link' && (
        <SyllabusLinkSheet targetKind="document" targetId={sheet.summary.id} onClose={closeSheet} />
      )}
    </Screen>
  );
}
