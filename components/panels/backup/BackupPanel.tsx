import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupActions } from '@/components/domain/backup/BackupActions';
import { ContentsCard } from '@/components/domain/backup/ContentsCard';
import { LastBackupCard } from '@/components/domain/backup/LastBackupCard';
import { PreviousWorkspaceCard } from '@/components/domain/backup/PreviousWorkspaceCard';
import { RestoreOverlays } from '@/components/domain/backup/RestoreOverlays';
import { CardRow } from '@/components/ui/CardRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useRestore } from '@/hooks/backup/useRestore';
import { useWorkspace } from '@/hooks/storage/useWorkspace';

/** Makes a backup, restores one, and undoes a restore. */
export function BackupPanel(): ReactNode {
  const { t } = useTranslation('backup');
  const { database } = useWorkspace();
  const restoreFlow = useRestore();

  return (
    <Screen tone="tools" footer={<BackupActions />}>
      <TopBar title={t('title')} />
      <FormScrollView>
        <LastBackupCard />
        <PreviousWorkspaceCard />
        <CardRow
          title={t('restore.title')}
          subtitle={t('restore.description')}
          leading={<IconTile icon="folder-open" variant="tinted" />}
          onPress={restoreFlow.pickBackup}
        />
        <ContentsCard />
      </FormScrollView>
      <RestoreOverlays restoreFlow={restoreFlow} currentDatabase={database} />
    </Screen>
  );
}
