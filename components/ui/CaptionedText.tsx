import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/tokens';

import { AppText, type AppTextProps } from './AppText';

export interface CaptionedTextProps extends Pick<
  AppTextProps,
  'size' | 'weight' | 'numberOfLines'
> {
  text: string;
  caption?: string | null;
  /** Shown under the caption. */
  children?: ReactNode;
}

/** A row's text with a muted caption under it. It takes the row's spare width. */
export function CaptionedText({
  text,
  caption,
  children,
  ...textProps
}: CaptionedTextProps): ReactNode {
  return (
    <View style={styles.texts}>
      <AppText weight="medium" numberOfLines={2} {...textProps}>
        {text}
      </AppText>
      {!!caption && (
        <AppText size="caption" color={palette.muted} numberOfLines={2}>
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
