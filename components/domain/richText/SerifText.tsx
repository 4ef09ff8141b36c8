import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { MarkType } from '@/lib/richText/types';

import { getTextStyle, type TextAppearance } from './textStyles';

export interface SerifTextProps extends TextProps {
  appearance: TextAppearance;
  marks?: MarkType[];
}

/** Text in the typeface of the printed page. */
export function SerifText({ appearance, marks, style, ...textProps }: SerifTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[getTextStyle(appearance, marks), style]}
    />
  );
}
