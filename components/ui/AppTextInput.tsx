import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, textSizes } from '@/constants/tokens';

import { MAX_FONT_SCALE } from './AppText';
import { useTone } from './theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input without a frame, in the app's type scale and the surrounding tone. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { accent } = useTone();
  // iOS applies `selectTextOnFocus` only in `focus()`, and not for `autoFocus` or a tap.
  const mustSelectText = Platform.OS === 'ios' && !!inputProps.selectTextOnFocus;
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const fullSelection = { start: 0, end: inputProps.value?.length };

  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={accent}
      selectionHandleColor={accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      selection={isSelectingAll && mustSelectText ? fullSelection : inputProps.selection}
      onFocus={(event) => {
        setIsSelectingAll(mustSelectText);
        inputProps.onFocus?.(event);
      }}
      onSelectionChange={(event) => {
        setIsSelectingAll(false);
        inputProps.onSelectionChange?.(event);
      }}
      onChangeText={(text) => {
        setIsSelectingAll(false);
        inputProps.onChangeText?.(text);
      }}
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
