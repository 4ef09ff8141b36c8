import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { CardList } from '@/components/ui/CardList';
import { CardRow } from '@/components/ui/CardRow';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconTile } from '@/components/ui/IconTile';
import { Illustration } from '@/components/ui/Illustration';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { getOmrTitle } from '@/lib/omr/omrTemplate';
import {
  deleteOmrTemplate,
  listOmrTemplates,
  readOmrTemplate,
  writeOmrTemplate,
  type OmrTemplateSummary,
} from '@/lib/storage/omrTemplateRepository';

function openNewSheet(): void {
  router.navigate('/omr/new');
}

/** The saved OMR templates. */
export function OmrListPanel(): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const { generateId, getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const templates = useDatabaseQuery(listOmrTemplates);
  const [menuTemplate, setMenuTemplate] = useState<OmrTemplateSummary | null>(null);

  const duplicateAction = useTransactionAction(async (transaction, templateId: string) => {
    const template = await readOmrTemplate(transaction, templateId);
    if (!template) return;
    await writeOmrTemplate(transaction, {
      ...template,
      id: generateId(),
      updatedAt: getCurrentTime(),
    });
  });
  const deleteAction = useAsyncAction(async (templateId: string) => {
    const undoDeletion = await database.runTransaction((transaction) =>
      deleteOmrTemplate(transaction, templateId),
    );
    showUndoToast(t('omr.deleted'), () => database.runTransaction(undoDeletion));
  });

  function renderTemplate({ item }: { item: OmrTemplateSummary }): ReactElement {
    const questions = t('common:questionCount', { count: item.questionCount });
    return (
      <CardRow
        leading={<IconTile icon="radio-button-on" variant="tinted" />}
        title={getOmrTitle(item)}
        subtitle={t('omr.summary', { questions, optionCount: item.optionCount })}
        onPress={() => router.navigate(`/omr/${item.id}`)}
        onOpenMenu={() => setMenuTemplate(item)}
      />
    );
  }

  return (
    <Screen tone="tools">
      <TopBar title={t('omr.title')} />
      <AsyncContent source={templates}>
        {(summaries) =>
          summaries.length === 0 ? (
            <MessageView
              illustration={<Illustration icon="radio-button-on" />}
              title={t('omr.emptyTitle')}
              message={t('omr.emptyMessage')}
            >
              <ActionButton label={t('omr.new')} icon="add" onPress={openNewSheet} />
            </MessageView>
          ) : (
            <View style={styles.list}>
              <CardList
                data={summaries}
                keyExtractor={({ id }) => id}
                renderItem={renderTemplate}
              />
              <FloatingButton label={t('omr.new')} onPress={openNewSheet} />
            </View>
          )
        }
      </AsyncContent>
      <AdBanner />
      {menuTemplate && (
        <MenuSheet
          title={getOmrTitle(menuTemplate)}
          onClose={() => setMenuTemplate(null)}
          items={[
            {
              label: t('common:duplicate'),
              icon: 'copy-outline',
              onPress: () => duplicateAction.run(menuTemplate.id),
            },
            {
              label: t('common:delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deleteAction.run(menuTemplate.id),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
