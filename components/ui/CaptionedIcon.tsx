import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '@/constants/tokens';

import { AppText } from './AppText';

/** Five captions fit a 360 pt screen only up to this scale. */
const MAX_CAPTION_FONT_SCALE = 1.2;

export interface CaptionedIconProps {
  caption: string;
  color: string;
  /** Fills the pill of the selected item. */
  tint?: string;
  isCompact?: boolean;
  /** The icon. */
  children: ReactNode;
}

/** An icon in a pill above its caption: the content of a tab or tool button. */
export function CaptionedIcon({
  caption,
  color,
  tint = palette.surface,
  isCompact = false,
  children,
}: CaptionedIconProps): ReactNode {
  return (
    <>
      <View style={[styles.pill, isCompact && styles.compact, { backgroundColor: tint }]}>
        {children}
      </View>
      <AppText
        size="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
      >
        {caption}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radii.lg },
  compact: { paddingVertical: space.xxs },
});
