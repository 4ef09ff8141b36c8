import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space } from '@/constants/tokens';
import type { TreeRow } from '@/lib/syllabus/syllabusTree';

export interface ExpandToggleProps {
  row: TreeRow;
  onToggle: (nodeId: string) => void;
  /** When set, a row that could have children but has none offers to add one. */
  onAddChild?: () => void;
}

/** The indent of a tree row, which expands or collapses the row when it has children. */
export function ExpandToggle({ row, onToggle, onAddChild }: ExpandToggleProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const { node, depth, hasChildren, isExpanded } = row;
  const width = sizes.touchTarget + depth * space.md;

  if (!hasChildren && onAddChild && node.level !== 'topic') {
    return (
      <Touchable
        aria-label={t('addInside', { name: node.name })}
        onPress={onAddChild}
        style={[styles.toggle, { width }]}
      >
        <Icon name="add" color={palette.control} />
      </Touchable>
    );
  }
  if (!hasChildren) return <View style={{ width }} />;
  return (
    <Touchable
      aria-label={t(isExpanded ? 'collapse' : 'expand', { name: node.name })}
      aria-expanded={isExpanded}
      onPress={() => onToggle(node.id)}
      style={[styles.toggle, { width }]}
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} color={palette.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.sm,
  },
});
