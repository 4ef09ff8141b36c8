import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useFileAttachment } from '@/hooks/syllabus/useFileAttachment';
import { formatPlanCounts } from '@/lib/planner/labels';
import { listLessonPlans } from '@/lib/storage/lessonPlanRepository';
import { listLinkedItems, type LinkedItem } from '@/lib/storage/syllabusLinkRepository';

import { ItemLinkSheet } from './ItemLinkSheet';
import { getTargetKey } from './linkedItemLabels';
import { LinkedItemRow } from './LinkedItemRow';

export interface NodeMaterialsProps {
  nodeId: string;
}

/** The lesson plans, papers, documents and files of a syllabus node. */
export function NodeMaterials({ nodeId }: NodeMaterialsProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const attachFile = useFileAttachment(nodeId);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const materialsQuery = useDatabaseQuery(
    useCallback(
      async (reader) => {
        const items = await listLinkedItems(reader, nodeId);
        return {
          plans: await listLessonPlans(reader, nodeId),
          papers: items.filter((item) => item.targetKind !== 'resource'),
          files: items.filter((item) => item.targetKind === 'resource'),
        };
      },
      [nodeId],
    ),
  );

  function renderItem(item: LinkedItem): ReactNode {
    return <LinkedItemRow key={getTargetKey(item)} nodeId={nodeId} item={item} />;
  }

  return (
    <AsyncContent source={materialsQuery}>
      {({ plans, papers, files }) => (
        <>
          <SectionCard
            title={t('detail.lessonPlans')}
            emptyMessage={t('detail.noLessonPlans')}
            action={{
              label: t('detail.newPlan'),
              icon: 'add',
              onPress: () => router.navigate(`/lesson-plans/new?nodeId=${nodeId}`),
            }}
          >
            {plans.map((plan) => (
              <ListRow
                key={plan.id}
                icon="reader-outline"
                label={plan.title}
                description={formatPlanCounts(plan)}
                onPress={() => router.navigate(`/lesson-plans/${plan.id}`)}
              />
            ))}
          </SectionCard>
          <SectionCard
            title={t('detail.papers')}
            emptyMessage={t('detail.noPapers')}
            action={{
              label: t('detail.link'),
              icon: 'link-outline',
              onPress: () => setIsLinkSheetOpen(true),
            }}
          >
            {papers.map(renderItem)}
          </SectionCard>
          <SectionCard
            title={t('detail.files')}
            emptyMessage={t('detail.noFiles')}
            action={{
              label: t('detail.attachFile'),
              icon: 'attach',
              isBusy: attachFile.isRunning,
              onPress: attachFile.run,
            }}
          >
            {files.map(renderItem)}
          </SectionCard>
          {isLinkSheetOpen && (
            <ItemLinkSheet
              nodeId={nodeId}
              linkedItems={papers}
              onClose={() => setIsLinkSheetOpen(false)}
            />
          )}
        </>
      )}
    </AsyncContent>
  );
}
