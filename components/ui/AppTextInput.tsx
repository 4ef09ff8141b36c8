import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, textSizes } from '@/constants/tokens';

import { MAX_FONT_SCALE } from './AppText';
import { useTone } from './theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input without a frame, in the app's type scale and the surrounding tone. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { accent } = useTone();

  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={accent}
      selectionHandleColor={accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: textSizes.large.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
