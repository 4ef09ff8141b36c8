import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddNodeSheet } from '@/components/domain/syllabus/AddNodeSheet';
import { NodeMaterials } from '@/components/domain/syllabus/NodeMaterials';
import { NodeMenu } from '@/components/domain/syllabus/NodeMenu';
import { NodeRow } from '@/components/domain/syllabus/NodeRow';
import { ProgressGroupChips } from '@/components/domain/syllabus/ProgressGroupChips';
import { ProgressSummaryCard } from '@/components/domain/syllabus/ProgressSummaryCard';
import { SubtreeScheduleSheet } from '@/components/domain/syllabus/SubtreeScheduleSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconAction } from '@/components/ui/IconAction';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/tokens';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { readSyllabusOverview } from '@/lib/storage/progressRepository';
import { findRootProgress, getNodeProgress } from '@/lib/syllabus/progress';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import {
  findNode,
  formatNodePath,
  getChildren,
  getNodePath,
  suggestChildLevel,
} from '@/lib/syllabus/syllabusTree';

export interface NodeDetailPanelProps {
  nodeId: string;
}

/** One syllabus node: its progress, its children and everything linked to it. */
export function NodeDetailPanel({ nodeId }: NodeDetailPanelProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const { database } = useWorkspace();
  const overviewQuery = useDatabaseQuery(
    useCallback(() => readSyllabusOverview(database), [database]),
  );
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  const [parentOfNewNode, setParentOfNewNode] = useState<SyllabusNode | null>(null);
  const [menuNodeId, setMenuNodeId] = useState<string | null>(null);
  const overview = overviewQuery.status === 'ready' ? overviewQuery.value : null;
  const node = overview?.tree.nodesById.get(nodeId);

  if (!overview || !node) {
    return (
      <Screen tone="syllabus">
        <TopBar title={t('common:tabs.syllabus')} />
        <AsyncContent source={overviewQuery}>{() => <NotFoundView />}</AsyncContent>
      </Screen>
    );
  }

  const { tree, progress } = overview;
  const menuNode = findNode(tree, menuNodeId);
  const rootProgress = findRootProgress(tree, progress, nodeId);
  return (
    <Screen
      tone="syllabus"
      footer={
        <ActionButton
          label={t(`scheduleLevel.${node.level}`)}
          icon="calendar-outline"
          onPress={() => setIsScheduleOpen(true)}
        />
      }
    >
      <TopBar title={t(`levels.${node.level}`)}>
        <IconAction
          icon="ellipsis-horizontal"
          label={t('common:moreActions')}
          onPress={() => setMenuNodeId(nodeId)}
        />
      </TopBar>
      <FormScrollView>
        <ProgressSummaryCard
          title={node.name}
          overline={formatNodePath(getNodePath(tree, node.parentId))}
          progress={getNodeProgress(progress, nodeId)}
        />
        {rootProgress && <ProgressGroupChips rootProgress={rootProgress} style={styles.groups} />}
        {node.level !== 'topic' && (
          <SectionCard
            title={t('detail.contents')}
            emptyMessage={t('detail.noContents')}
            action={{
              label: t(`addLevel.${suggestChildLevel(tree, node)}`),
              icon: 'add',
              onPress: () => setParentOfNewNode(node),
            }}
          >
            {getChildren(tree, nodeId).map((child) => (
              <View key={child.id} style={styles.child}>
                <NodeRow node={child} overview={overview} onOpenMenu={setMenuNodeId} />
              </View>
            ))}
          </SectionCard>
        )}
        <NodeMaterials nodeId={nodeId} />
      </FormScrollView>
      {parentOfNewNode && (
        <AddNodeSheet
          tree={tree}
          parent={parentOfNewNode}
          onClose={() => setParentOfNewNode(null)}
        />
      )}
      {isScheduleOpen && (
        <SubtreeScheduleSheet
          node={node}
          overview={overview}
          onClose={() => setIsScheduleOpen(false)}
        />
      )}
      {menuNode && (
        <NodeMenu
          node={menuNode}
          overview={overview}
          onAddChild={setParentOfNewNode}
          onDeleted={menuNode.id === nodeId ? navigateBack : undefined}
          onClose={() => setMenuNodeId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { marginHorizontal: -space.lg },
  child: { flexDirection: 'row', marginRight: -space.lg },
});
