import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { NoResultsView } from '@/components/ui/NoResultsView';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { palette, space } from '@/constants/tokens';
import { useExpandedNodeIds } from '@/hooks/syllabus/useExpandedNodeIds';
import type { SyllabusOverview } from '@/lib/storage/progressRepository';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import { findNode, listVisibleRows, type TreeRow } from '@/lib/syllabus/syllabusTree';

import { AddNodeSheet } from './AddNodeSheet';
import { ExpandToggle } from './ExpandToggle';
import { NodeMenu } from './NodeMenu';
import { NodeRow } from './NodeRow';
import { ProgressGroupChips } from './ProgressGroupChips';
import { ProgressSummaryCard } from './ProgressSummaryCard';
import { TreeCardRow } from './TreeCardRow';

/** By default FlashList fills the screen two rows at a time, with a layout pass for each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 10 };
const DRAW_DISTANCE = 250;

export interface SyllabusTreeListProps {
  overview: SyllabusOverview;
  storedExpandedIds: string[];
  query: string;
  onClearQuery: () => void;
}

/** The summary card and the expandable tree. The rows under each root join into one card. */
export function SyllabusTreeList({
  overview,
  storedExpandedIds,
  query,
  onClearQuery,
}: SyllabusTreeListProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const [expandedIds, toggleNode] = useExpandedNodeIds(storedExpandedIds);
  const listRef = useScrollReset<TreeRow>(query);
  // The first frame holds only the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const [menuNodeId, setMenuNodeId] = useState<string | null>(null);
  const [parentOfNewNode, setParentOfNewNode] = useState<SyllabusNode | null>(null);
  const { tree, progress } = overview;
  const menuNode = findNode(tree, menuNodeId);
  const isSearching = query.trim() !== '';
  const rows = useMemo(() => listVisibleRows(tree, expandedIds, query), [tree, expandedIds, query]);
  const summaryTitle = progress.roots.every(({ root }) => root.level === 'class')
    ? t('summary.classCount', { count: progress.roots.length })
    : t('summary.wholeSyllabus');

  function openAddSheet(parent: SyllabusNode): void {
    if (!expandedIds.includes(parent.id)) toggleNode(parent.id);
    setParentOfNewNode(parent);
  }

  function renderRow({ item: row, index }: { item: TreeRow; index: number }): ReactElement {
    const rootProgress = progress.roots.find(({ root }) => root.id === row.node.id);
    return (
      <TreeCardRow depth={row.depth} nextDepth={rows[index + 1]?.depth}>
        {row.depth > 0 && <View style={styles.divider} />}
        <View style={styles.row}>
          <ExpandToggle
            row={row}
            onToggle={toggleNode}
            onAddChild={isSearching ? undefined : () => openAddSheet(row.node)}
          />
          <NodeRow node={row.node} overview={overview} onOpenMenu={setMenuNodeId} />
        </View>
        {rootProgress && row.isExpanded && (
          <ProgressGroupChips rootProgress={rootProgress} style={styles.groups} />
        )}
      </TreeCardRow>
    );
  }

  return (
    <>
      {rows.length === 0 ? (
        <NoResultsView onClear={onClearQuery} />
      ) : (
        <CardList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.node.id}
          renderItem={renderRow}
          drawDistance={drawDistance}
          overrideProps={FIRST_RENDER_OPTIONS}
          ItemSeparatorComponent={null}
          ListHeaderComponent={
            !isSearching ? (
              <ProgressSummaryCard title={summaryTitle} progress={progress.total} />
            ) : null
          }
          ListHeaderComponentStyle={styles.summary}
        />
      )}
      {parentOfNewNode && (
        <AddNodeSheet
          tree={tree}
          parent={parentOfNewNode}
          onClose={() => setParentOfNewNode(null)}
        />
      )}
      {menuNode && (
        <NodeMenu
          node={menuNode}
          overview={overview}
          onAddChild={openAddSheet}
          onClose={() => setMenuNodeId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.md },
  row: { flexDirection: 'row' },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.border },
  groups: { paddingBottom: space.md },
});
