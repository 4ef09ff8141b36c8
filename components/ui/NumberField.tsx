import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { useNumberText, type NumberInputOptions } from './useNumberText';

export type NumberFieldProps = NumberInputOptions &
  Pick<TextFieldProps, 'label' | 'error' | 'hint' | 'placeholder' | 'autoFocus' | 'style'>;

/** A labelled number input that shows its own range error. */
export function NumberField({
  label,
  error,
  hint,
  placeholder,
  autoFocus,
  style,
  ...options
}: NumberFieldProps): ReactNode {
  const { text, changeText, rangeError, keyboardType } = useNumberText(options);

  return (
    <TextField
      label={label}
      value={text}
      onChangeText={changeText}
      keyboardType={keyboardType}
      returnKeyType="done"
      selectTextOnFocus
      error={rangeError ?? error}
      hint={hint}
      placeholder={placeholder}
      autoFocus={autoFocus}
      style={style}
    />
  );
}
