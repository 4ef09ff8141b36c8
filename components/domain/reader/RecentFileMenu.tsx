import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { ListRow } from '@/components/ui/ListRow';
import { TextPrompt } from '@/components/ui/TextPrompt';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { removeRecentFile, renameRecentFile } from '@/lib/reader/recentFiles';
import type { RecentFile } from '@/lib/storage/recentFileRepository';

export interface RecentFileMenuProps {
  file: RecentFile;
  onClose: () => void;
}

/** Renames or removes a recent file, open while mounted. */
export function RecentFileMenu({ file, onClose }: RecentFileMenuProps): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const { fileStore } = useServices();
  const { database } = useWorkspace();
  const [prompt, setPrompt] = useState<'rename' | 'remove' | null>(null);

  if (prompt === 'rename') {
    return (
      <TextPrompt
        title={t('recent.renameTitle')}
        label={t('recent.nameLabel')}
        initialValue={file.name}
        onSubmit={(name) => renameRecentFile(file, name, database)}
        onClose={onClose}
      />
    );
  }
  if (prompt === 'remove') {
    return (
      <ConfirmPrompt
        title={t('recent.removeTitle')}
        message={t('recent.removeMessage', { name: file.name })}
        confirmLabel={t('recent.removeConfirm')}
        isDestructive
        onConfirm={() => removeRecentFile(file, database, fileStore)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={file.name} onClose={onClose}>
      <View>
        <ListRow
          label={t('common:rename')}
          icon="create-outline"
          onPress={() => setPrompt('rename')}
        />
        <ListRow
          label={t('recent.remove')}
          icon="trash-outline"
          isDestructive
          onPress={() => setPrompt('remove')}
        />
      </View>
    </BottomSheet>
  );
}
