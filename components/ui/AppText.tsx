import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { fontWeights, palette, textSizes } from '@/constants/tokens';

export const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fontWeights;
  color?: string;
  align?: 'center' | 'right';
}

/** Text in the app's type scale. */
export function AppText({
  size = 'body',
  weight = 'regular',
  color = palette.text,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[textSizes[size], { color, fontWeight: fontWeights[weight], textAlign: align }, style]}
    />
  );
}
