import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/tokens';
import { getListItemLabel } from '@/lib/richText/flowItems';
import { getChildNodes } from '@/lib/richText/traversal';
import type { RichTextNode } from '@/lib/richText/types';

import { InlineContent } from './InlineContent';
import { SerifText } from './SerifText';
import type { TextAppearance } from './textStyles';
import { ThumbnailRow } from './ThumbnailRow';

export interface BlockViewProps {
  node: RichTextNode;
  appearance: TextAppearance;
}

/** A block and its descendants in full. Breaks and answer spaces show nothing. */
export function BlockView({ node, appearance }: BlockViewProps): ReactNode {
  function renderChildren(parent: RichTextNode): ReactNode {
    return getChildNodes(parent).map((child, index) => (
      <BlockView key={index} node={child} appearance={appearance} />
    ));
  }

  switch (node.type) {
    case 'paragraph':
    case 'heading':
      return (
        <>
          <InlineContent node={node} appearance={appearance} />
          <ThumbnailRow node={node} />
        </>
      );
    case 'orderedList':
    case 'bulletList':
      return node.content.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <SerifText appearance={appearance}>{getListItemLabel(node, index)}</SerifText>
          <View style={styles.listItemContent}>{renderChildren(item)}</View>
        </View>
      ));
    case 'table':
      return <View style={styles.table}>{renderChildren(node)}</View>;
    case 'tableRow':
      return <View style={styles.tableRow}>{renderChildren(node)}</View>;
    case 'tableCell':
      return (
        <View style={[styles.tableCell, { flex: node.attrs.colspan }]}>{renderChildren(node)}</View>
      );
    default:
      return renderChildren(node);
  }
}

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: space.sm },
  listItemContent: { flex: 1, gap: space.xs },
  table: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: palette.insetStrong },
  tableRow: { flexDirection: 'row' },
  tableCell: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.insetStrong,
  },
});
