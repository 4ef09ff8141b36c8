import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, sizes, space, textSizes, tones } from '@/constants/tokens';

import { MAX_FONT_SCALE } from './AppText';
import { fieldBoxStyle, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useTone } from './theme';
import { useInputText } from './useInputText';

export interface TextFieldProps
  extends
    Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>,
    Pick<FieldFrameProps, 'error' | 'hint' | 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A labelled text input. */
export function TextField({
  label,
  value,
  onChangeText,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { accent } = useTone();
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useInputText(value, onChangeText);

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        cursorColor={accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // A multiline input grows, and iOS then scrolls the form to the caret instead of the input.
        scrollEnabled={false}
        {...inputProps}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && { borderColor: accent },
          !!error && styles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...fieldBoxStyle,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: textSizes.large.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * sizes.field, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: tones.danger.accent },
});
