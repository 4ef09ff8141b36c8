import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorFooter } from '@/components/domain/editor/EditorFooter';
import { Screen } from '@/components/ui/Screen';
import { TextPrompt } from '@/components/ui/TextPrompt';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useBlankDocumentDiscard } from '@/hooks/document/useBlankDocumentDiscard';
import { useDocumentSession } from '@/hooks/document/useDocumentSession';
import { openDocumentPreview } from '@/hooks/documentList/documentNavigation';
import type { DocumentRecord } from '@/lib/document/document';
import { getDocumentTitle } from '@/lib/document/documentSummary';
import type { SaveStatus } from '@/lib/storage/autosave';

import { DocumentToolbar } from './DocumentToolbar';
import { DocumentTopBar } from './DocumentTopBar';
import { LayoutSheet } from './LayoutSheet';
import { PageSetupSheet } from './PageSetupSheet';
import { PageSurface } from './PageSurface';

type SheetName = 'rename' | 'layout' | 'pageSetup';

export interface DocumentEditorProps {
  record: DocumentRecord;
  saveStatus: SaveStatus;
  onChange: (changes: Partial<DocumentRecord>) => void;
}

/** The screen on which a document is typed. It renders on every key, so its parts are memoised. */
export function DocumentEditor({ record, saveStatus, onChange }: DocumentEditorProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const session = useDocumentSession(record, onChange);
  const shownTitle = getDocumentTitle(record);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const discardIfBlank = useBlankDocumentDiscard();
  const leaveAction = useAsyncAction(async (destination: 'back' | 'preview') => {
    await session.editor.finishEditing();
    if (destination === 'preview') return openDocumentPreview(record.id);
    await discardIfBlank(record.id).finally(navigateBack);
  });
  const goBack = useStableCallback(() => leaveAction.run('back'));
  const openPreview = useStableCallback(() => leaveAction.run('preview'));
  useBackButton(goBack, useIsScreenActive());

  function openSheet(name: SheetName): void {
    session.stopTyping();
    setSheetName(name);
  }

  const openRenameSheet = useStableCallback(() => openSheet('rename'));
  const openLayoutSheet = useStableCallback(() => openSheet('layout'));
  const footer = (
    <EditorFooter>
      <DocumentToolbar session={session} onOpenLayout={openLayoutSheet} />
    </EditorFooter>
  );

  return (
    <Screen tone="documents" footer={footer}>
      <DocumentTopBar
        session={session}
        title={shownTitle || t('common:untitledDocument')}
        saveStatus={saveStatus}
        onLeave={goBack}
        onRename={openRenameSheet}
        onExport={openPreview}
      />
      <PageSurface session={session} />
      {sheetName === 'rename' && (
        <TextPrompt
          title={t('list.renameTitle')}
          label={t('list.titleLabel')}
          initialValue={shownTitle}
          onSubmit={(title) => onChange({ title })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'layout' && (
        <LayoutSheet
          session={session}
          onOpenPageSetup={() => setSheetName('pageSetup')}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'pageSetup' && (
        <PageSetupSheet
          settings={record}
          onSubmit={(changes) => session.editDocument({ name: 'changeSettings', changes })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
