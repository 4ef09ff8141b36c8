import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { SearchableList } from '@/components/ui/SearchableList';
import { toggleItem } from '@/lib/common/toggleItem';
import { getNodePath, listVisibleRows, type SyllabusTree } from '@/lib/syllabus/syllabusTree';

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
  const [expandedIds, setExpandedIds] = useState(() => getInitialExpandedIds(tree, selectedIds));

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
    <SearchableList
      searchLabel={t('search')}
      searchItems={(query) => listVisibleRows(tree, expandedIds, query)}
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
  );
}
