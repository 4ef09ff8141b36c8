import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { NoResultsView } from '@/components/ui/NoResultsView';
import { SearchField } from '@/components/ui/SearchField';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { space } from '@/constants/tokens';
import { toggleItem } from '@/lib/common/toggleItem';
import {
  getNodePath,
  listVisibleRows,
  type SyllabusTree,
  type TreeRow,
} from '@/lib/syllabus/syllabusTree';

import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';
import { ExpandToggle } from './ExpandToggle';

/** A larger tree opens only along the paths to the selected nodes. */
const MAX_FULLY_EXPANDED_NODE_COUNT = 60;

export interface NodeChoiceListProps extends Pick<ChoiceRowProps, 'role'> {
  tree: SyllabusTree;
  selectedIds: string[];
  onSelect: (nodeId: string) => void;
}

function getInitialExpandedIds(tree: SyllabusTree, selectedIds: string[]): string[] {
  if (tree.nodesById.size <= MAX_FULLY_EXPANDED_NODE_COUNT) return [...tree.nodesById.keys()];
  return selectedIds.flatMap((nodeId) => getNodePath(tree, nodeId)).map((node) => node.id);
}

/** The searchable syllabus tree, for choosing one node or several. */
export function NodeChoiceList({
  tree,
  selectedIds,
  role,
  onSelect,
}: NodeChoiceListProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const [query, setQuery] = useState('');
  const listRef = useScrollReset<TreeRow>(query);
  const [expandedIds, setExpandedIds] = useState(() => getInitialExpandedIds(tree, selectedIds));
  const rows = useMemo(() => listVisibleRows(tree, expandedIds, query), [tree, expandedIds, query]);

  if (tree.nodesById.size === 0) {
    return (
      <MessageView
        illustration={<Illustration icon="library-outline" />}
        title={t('empty.title')}
        message={t('picker.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SearchField
        label={t('search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {rows.length === 0 ? (
        <NoResultsView onClear={() => setQuery('')} />
      ) : (
        <CardList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.node.id}
          ItemSeparatorComponent={null}
          renderItem={({ item: row }) => (
            <ChoiceRow
              leading={
                <ExpandToggle
                  row={row}
                  onToggle={(nodeId) => setExpandedIds((ids) => toggleItem(ids, nodeId))}
                />
              }
              text={row.node.name}
              weight={row.node.level === 'topic' ? 'regular' : 'medium'}
              caption={t(`levels.${row.node.level}`)}
              role={role}
              isSelected={selectedIds.includes(row.node.id)}
              onPress={() => onSelect(row.node.id)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});
