import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { RecentFileCard } from '@/components/domain/reader/RecentFileCard';
import { RecentFileMenu } from '@/components/domain/reader/RecentFileMenu';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { CardList } from '@/components/ui/CardList';
import { FloatingButton, type FloatingButtonProps } from '@/components/ui/FloatingButton';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { palette, space } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { useFilePickerAction } from '@/hooks/reader/useFilePickerAction';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { listAvailableRecentFiles } from '@/lib/reader/recentFiles';
import type { RecentFile } from '@/lib/storage/recentFileRepository';

import { ReaderScreen } from './ReaderScreen';

/** The reader's first screen: the file picker and the recent files. */
export function RecentFilesPanel(): ReactNode {
  const { t } = useTranslation('reader');
  const { fileStore } = useServices();
  const recentFiles = useDatabaseQuery(
    useCallback((reader) => listAvailableRecentFiles(reader, fileStore), [fileStore]),
  );
  const pickAction = useFilePickerAction('navigate');
  const [menuFile, setMenuFile] = useState<RecentFile | null>(null);
  const openButtonProps: FloatingButtonProps = {
    label: t('open'),
    icon: 'folder-open-outline',
    isBusy: pickAction.isRunning,
    onPress: pickAction.run,
  };

  function renderFiles(files: RecentFile[]): ReactNode {
    if (files.length === 0) {
      return (
        <MessageView
          illustration={<Illustration icon="folder-open-outline" />}
          title={t('recent.emptyTitle')}
          message={t('recent.emptyMessage')}
        >
          <ActionButton {...openButtonProps} />
        </MessageView>
      );
    }
    return (
      <View style={styles.list}>
        <AppText role="heading" weight="medium" color={palette.muted} style={styles.heading}>
          {t('recent.title')}
        </AppText>
        <CardList
          data={files}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <RecentFileCard
              file={item}
              onPress={() => router.navigate(`/reader?recentId=${item.id}`)}
              onOpenMenu={() => setMenuFile(item)}
            />
          )}
        />
        <FloatingButton {...openButtonProps} />
      </View>
    );
  }

  return (
    <ReaderScreen>
      <AsyncContent source={recentFiles}>{renderFiles}</AsyncContent>
      <AdBanner />
      {menuFile && <RecentFileMenu file={menuFile} onClose={() => setMenuFile(null)} />}
    </ReaderScreen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
