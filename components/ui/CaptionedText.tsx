import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/tokens';

import { AppText, type AppTextProps } from './AppText';

export interface CaptionedTextProps extends Pick<
  AppTextProps,
  'size' | 'weight' | 'color' | 'numberOfLines'
> {
  text: string;
  caption?: string | null;
  /** Cuts the text and the caption to two lines each. */
  isClamped?: boolean;
  /** Shown under the caption. */
  children?: ReactNode;
}

/** A row's text with a muted caption under it. It takes the row's remaining width. */
export function CaptionedText({
  text,
  caption,
  isClamped = true,
  children,
  ...textProps
}: CaptionedTextProps): ReactNode {
  const lineCount = isClamped ? 2 : undefined;

  return (
    <View style={styles.texts}>
      <AppText weight="medium" numberOfLines={lineCount} {...textProps}>
        {text}
      </AppText>
      {!!caption && (
        <AppText size="caption" color={palette.muted} numberOfLines={lineCount}>
          {caption}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1 },
});
