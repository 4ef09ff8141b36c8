import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { TextScanner } from '@/components/domain/ocr/TextScanner';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { TabTitleBar } from '@/components/ui/TabTitleBar';
import { useServices } from '@/hooks/app/useServices';
import { useLastBackupTime } from '@/hooks/backup/useLastBackupTime';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { describeLastBackup } from '@/lib/backup/labels';
import { DELETED_RECORD_RETENTION_DAYS } from '@/lib/backup/retention';
import { createDocumentRecord } from '@/lib/document/document';
import { convertPlainText } from '@/lib/richText/builders';
import { DOCUMENT_RECORD } from '@/lib/storage/documentRepository';

import { ToolCard } from './ToolCard';

/** The Tools tab. */
export function ToolsPanel(): ReactNode {
  const { t } = useTranslation(['tools', 'backup', 'common']);
  const { generateId, getCurrentTime } = useServices();
  const { recordStore } = useWorkspace();
  const lastBackupTime = useLastBackupTime();
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function openInNewDocument(text: string): void {
    const record = createDocumentRecord(generateId, getCurrentTime(), {
      title: t('ocr.documentTitle'),
      body: convertPlainText(text),
    });
    recordStore.putRecord(DOCUMENT_RECORD, record);
    setIsScannerOpen(false);
    router.navigate(`/documents/${record.id}`);
  }

  return (
    <Screen tone="tools" isTab>
      <TabTitleBar title={t('common:tabs.tools')}>
        <IconAction
          icon="information-circle-outline"
          label={t('backup:about.openLabel')}
          onPress={() => router.navigate('/about')}
        />
      </TabTitleBar>
      <FormScrollView>
        <ToolCard
          icon="reader"
          tone="papers"
          title={t('reader.title')}
          subtitle={t('reader.description')}
          onPress={() => router.navigate('/files')}
        />
        <ToolCard
          icon="scan"
          tone="syllabus"
          title={t('ocr.title')}
          subtitle={t('ocr.description')}
          onPress={() => setIsScannerOpen(true)}
        />
        <ToolCard
          icon="radio-button-on"
          tone="planner"
          title={t('omr.title')}
          subtitle={t('omr.description')}
          onPress={() => router.navigate('/omr')}
        />
        <ToolCard
          icon="calculator"
          tone="documents"
          title={t('calculator.title')}
          subtitle={t('calculator.description')}
          onPress={() => router.navigate('/calculator')}
        />
        <ToolCard
          icon="archive"
          tone="tools"
          title={t('backup:title')}
          subtitle={
            lastBackupTime === undefined
              ? undefined
              : describeLastBackup(lastBackupTime, getCurrentTime())
          }
          onPress={() => router.navigate('/backup')}
        />
        <ToolCard
          icon="trash"
          tone="neutral"
          title={t('backup:deleted.title')}
          subtitle={t('backup:deleted.description', { dayCount: DELETED_RECORD_RETENTION_DAYS })}
          onPress={() => router.navigate('/recently-deleted')}
        />
      </FormScrollView>
      <AdBanner />
      {isScannerOpen && (
        <TextScanner onSubmit={openInNewDocument} onClose={() => setIsScannerOpen(false)} />
      )}
    </Screen>
  );
}
