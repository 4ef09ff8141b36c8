import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageNodeView } from '@/components/domain/picture/ImageNodeView';
import { space } from '@/constants/tokens';
import { findNodes } from '@/lib/richText/traversal';
import type { RichTextNode } from '@/lib/richText/types';

const THUMBNAIL_SIZE = { maxWidth: 200, maxHeight: 140 };
const COMPACT_THUMBNAIL_SIZE = { maxWidth: 96, maxHeight: 64 };
const MAX_COMPACT_THUMBNAIL_COUNT = 2;

export interface ThumbnailRowProps {
  node: RichTextNode;
  isCompact?: boolean;
}

/** The figures and pictures under `node`, if it has any. */
export function ThumbnailRow({ node, isCompact = false }: ThumbnailRowProps): ReactNode {
  const imageNodes = [...findNodes(node, 'figure'), ...findNodes(node, 'picture')];
  if (imageNodes.length === 0) return null;

  return (
    <View style={styles.row}>
      {imageNodes
        .slice(0, isCompact ? MAX_COMPACT_THUMBNAIL_COUNT : undefined)
        .map((image, index) => (
          <ImageNodeView
            key={index}
            node={image}
            {...(isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, overflow: 'hidden' },
});
