import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { SyllabusLinkSheet } from '@/components/domain/syllabus/SyllabusLinkSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { CardList } from '@/components/ui/CardList';
import { CardRow } from '@/components/ui/CardRow';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { IconTile } from '@/components/ui/IconTile';
import { Illustration } from '@/components/ui/Illustration';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useServices } from '@/hooks/app/useServices';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { joinDetails } from '@/lib/common/joinDetails';
import {
  deleteResource,
  listResources,
  type ResourceSummary,
} from '@/lib/storage/resourceRepository';
import { formatFileSize, type Resource } from '@/lib/syllabus/resource';

/** Every attached file, including those that no syllabus node links to any more. */
export function ResourceListPanel(): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const { fileStore } = useServices();
  const { database } = useWorkspace();
  const resourcesQuery = useDatabaseQuery(listResources);
  const [overlay, setOverlay] = useState<{
    name: 'menu' | 'link' | 'delete';
    resource: Resource;
  } | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  async function removeResource({ id, filePath }: Resource): Promise<void> {
    await database.runTransaction((transaction) => deleteResource(transaction, id));
    await fileStore.deleteFile(filePath);
  }

  function renderResource({ item: resource }: { item: ResourceSummary }): ReactElement {
    return (
      <CardRow
        title={resource.name}
        subtitle={joinDetails([
          formatFileSize(resource.sizeBytes),
          resource.nodeNames ?? t('files.notLinked'),
        ])}
        leading={<IconTile icon="document-attach" variant="tinted" />}
        onPress={() => router.navigate(`/reader?resourceId=${resource.id}`)}
        onOpenMenu={() => setOverlay({ name: 'menu', resource })}
      />
    );
  }

  return (
    <Screen tone="syllabus">
      <TopBar title={t('files.title')} />
      <AsyncContent source={resourcesQuery}>
        {(resources) =>
          resources.length > 0 ? (
            <CardList
              data={resources}
              keyExtractor={(resource) => resource.id}
              renderItem={renderResource}
            />
          ) : (
            <MessageView
              illustration={<Illustration icon="attach" />}
              title={t('files.emptyTitle')}
              message={t('files.emptyMessage')}
            >
              <ActionButton
                label={t('files.openSyllabus')}
                variant="tinted"
                onPress={navigateBack}
              />
            </MessageView>
          )
        }
      </AsyncContent>
      {overlay?.name === 'menu' && (
        <MenuSheet
          title={overlay.resource.name}
          items={[
            {
              icon: 'link-outline',
              label: t('picker.linkTitle'),
              onPress: () => setOverlay({ ...overlay, name: 'link' }),
            },
            {
              icon: 'trash-outline',
              label: t('common:delete'),
              isDestructive: true,
              onPress: () => setOverlay({ ...overlay, name: 'delete' }),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'link' && (
        <SyllabusLinkSheet
          targetKind="resource"
          targetId={overlay.resource.id}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'delete' && (
        <ConfirmPrompt
          title={t('deletion.title', { name: overlay.resource.name })}
          message={t('files.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => removeResource(overlay.resource)}
          onClose={closeOverlay}
        />
      )}
      <AdBanner />
    </Screen>
  );
}
