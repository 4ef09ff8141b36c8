import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalAppButton } from '@/components/domain/reader/ExternalAppButton';
import { SlideList } from '@/components/domain/reader/SlideList';
import { TextFileView } from '@/components/domain/reader/TextFileView';
import { WorkbookView } from '@/components/domain/reader/WorkbookView';
import { ActionButton } from '@/components/ui/ActionButton';
import { Illustration } from '@/components/ui/Illustration';
import { LoadingView } from '@/components/ui/LoadingView';
import { MessageView } from '@/components/ui/MessageView';
import { useOpenedFile } from '@/hooks/reader/useOpenedFile';
import { isBackupFileName } from '@/lib/backup/backupFormat';
import type { FileReference } from '@/lib/reader/openFile';

import { DocxPanel } from './DocxPanel';
import { FileErrorPanel } from './FileErrorPanel';
import { PdfPanel } from './PdfPanel';
import { ReaderScreen } from './ReaderScreen';

/** Opens a file and shows the view for its format. */
export function FilePanel(reference: FileReference): ReactNode {
  const { t } = useTranslation('reader');
  const { result, progress } = useOpenedFile(reference);

  if (result.status === 'error') return <FileErrorPanel error={result.error} />;
  if (result.status === 'loading') {
    return (
      <ReaderScreen>
        <LoadingView message={t('opening')} progress={progress} />
      </ReaderScreen>
    );
  }

  const { file, content } = result.value;
  if (isBackupFileName(file.name)) {
    return (
      <ReaderScreen fileName={file.name}>
        <MessageView
          illustration={<Illustration icon="archive-outline" />}
          title={t('backup.title')}
          message={t('backup.message')}
        >
          <ActionButton label={t('backup.open')} onPress={() => router.replace('/backup')} />
        </MessageView>
      </ReaderScreen>
    );
  }
  switch (content.kind) {
    case 'error':
      return <FileErrorPanel file={file} error={content.error} />;
    case 'pdf':
      return <PdfPanel file={file} />;
    case 'docx':
      return <DocxPanel fileName={file.name} imported={content.imported} />;
    case 'sheet':
      return (
        <ReaderScreen fileName={file.name}>
          <WorkbookView sheets={content.sheets} />
        </ReaderScreen>
      );
    case 'slides':
      return (
        <ReaderScreen
          fileName={file.name}
          subtitle={t('slides.count', { count: content.slides.length })}
        >
          <SlideList slides={content.slides} />
        </ReaderScreen>
      );
    case 'text':
      return (
        <ReaderScreen fileName={file.name}>
          <TextFileView text={content.text} />
        </ReaderScreen>
      );
    case 'legacy':
    case 'unsupported':
      return (
        <ReaderScreen fileName={file.name}>
          <MessageView
            illustration={<Illustration icon="open-outline" />}
            title={t(`external.${content.kind}.title`)}
            message={t(`external.${content.kind}.message`)}
          >
            <ExternalAppButton file={file} />
          </MessageView>
        </ReaderScreen>
      );
  }
}
