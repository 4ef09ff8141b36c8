import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/ui/AppText';
import { palette, space, textSizes } from '@/constants/tokens';
import type { RichText } from '@/lib/richText/types';

import { BlockView } from './BlockView';
import { InlineContent } from './InlineContent';
import { ThumbnailRow } from './ThumbnailRow';

export interface RichTextViewProps {
  richText: RichText;
  /** Shows a summary: list items and table rows become lines, and small thumbnails follow. */
  numberOfLines?: number;
  size?: keyof typeof textSizes;
  color?: string;
}

/** Read-only rich text in native views, for list rows. */
export const RichTextView = memo(function RichTextView({
  richText,
  numberOfLines,
  size = 'large',
  color = palette.text,
}: RichTextViewProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fontSize = textSizes[size].fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const appearance = { fontSize, color };

  return (
    <View style={styles.blocks}>
      {numberOfLines === undefined ? (
        <BlockView node={richText} appearance={appearance} />
      ) : (
        <>
          <InlineContent node={richText} appearance={appearance} numberOfLines={numberOfLines} />
          <ThumbnailRow node={richText} isCompact />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { alignSelf: 'stretch', flexShrink: 1, gap: space.xs },
});
