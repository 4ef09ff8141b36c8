import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, space, tones } from '@/constants/tokens';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { fieldBoxStyle, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useTone } from './theme';
import { useInputText } from './useInputText';

export interface TextFieldProps
  extends
    Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'>,
    Pick<FieldFrameProps, 'error' | 'hint' | 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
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
      <AppTextInput
        aria-label={label}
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
  },
  multiline: { minHeight: 2 * sizes.field, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: tones.danger.accent },
});
