import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { AddNodeSheet } from '@/components/domain/syllabus/AddNodeSheet';
import { OutlineImporter } from '@/components/domain/syllabus/OutlineImporter';
import { SyllabusTreeList } from '@/components/domain/syllabus/SyllabusTreeList';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { IconAction } from '@/components/ui/IconAction';
import { Illustration } from '@/components/ui/Illustration';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabTitleBar } from '@/components/ui/TabTitleBar';
import { space } from '@/constants/tokens';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { readSyllabusOverview } from '@/lib/storage/progressRepository';
import { readSetting } from '@/lib/storage/settingRepository';
import { EXPANDED_NODE_IDS } from '@/lib/storage/syllabusRepository';

/** The Syllabus tab. */
export function SyllabusPanel(): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const { database } = useWorkspace();
  const contentQuery = useDatabaseQuery(
    useCallback(
      async () => ({
        overview: await readSyllabusOverview(database),
        storedExpandedIds: await readSetting(database, EXPANDED_NODE_IDS),
      }),
      [database],
    ),
  );
  const [overlay, setOverlay] = useState<'add' | 'outline' | 'menu' | null>(null);
  // `null` while the search box is hidden.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? '');
  const tree = contentQuery.status === 'ready' ? contentQuery.value.overview.tree : null;
  const hasNodes = tree !== null && tree.nodesById.size > 0;
  const isScreenActive = useIsScreenActive();
  useBackButton(() => setQuery(null), isScreenActive && query !== null);

  return (
    <Screen tone="syllabus" isTab>
      <TabTitleBar title={t('common:tabs.syllabus')}>
        {hasNodes && (
          <>
            <IconAction
              icon={query === null ? 'search' : 'close'}
              label={t(query === null ? 'search' : 'closeSearch')}
              onPress={() => setQuery(query === null ? '' : null)}
            />
            <IconAction icon="add" label={t('addLevel.class')} onPress={() => setOverlay('add')} />
          </>
        )}
        <IconAction
          icon="ellipsis-horizontal"
          label={t('common:moreActions')}
          onPress={() => setOverlay('menu')}
        />
      </TabTitleBar>
      {hasNodes && query !== null && (
        <SearchField
          label={t('search')}
          value={query}
          onChangeText={setQuery}
          autoFocus
          style={styles.search}
        />
      )}
      <AsyncContent source={contentQuery}>
        {(content) =>
          hasNodes ? (
            <SyllabusTreeList
              {...content}
              query={deferredQuery}
              onClearQuery={() => setQuery('')}
            />
          ) : (
            <MessageView
              illustration={<Illustration icon="library-outline" />}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <ActionButton
                label={t('addLevel.class')}
                icon="add"
                onPress={() => setOverlay('add')}
              />
              <ActionButton
                variant="text"
                label={t('outline.title')}
                onPress={() => setOverlay('outline')}
              />
            </MessageView>
          )
        }
      </AsyncContent>
      {overlay === 'add' && tree && (
        <AddNodeSheet tree={tree} parent={null} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'outline' && <OutlineImporter parent={null} onClose={() => setOverlay(null)} />}
      {overlay === 'menu' && (
        <MenuSheet
          title={t('common:tabs.syllabus')}
          items={[
            {
              icon: 'clipboard-outline',
              label: t('outline.title'),
              onPress: () => setOverlay('outline'),
            },
            {
              icon: 'stats-chart-outline',
              label: t('coverage.menuLabel'),
              isDisabled: !hasNodes,
              onPress: () => router.navigate('/syllabus/coverage'),
            },
            {
              icon: 'attach',
              label: t('files.title'),
              onPress: () => router.navigate('/syllabus/files'),
            },
          ]}
          onClose={() => setOverlay(null)}
        />
      )}
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});
