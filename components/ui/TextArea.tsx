import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, textSizes } from '@/constants/tokens';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { fieldBoxStyle, FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextAreaProps
  extends Omit<AppTextInputProps, 'style'>, Pick<FieldFrameProps, 'hint' | 'style'> {
  label: string;
}

/** A labelled, scrolling text input that takes its parent's remaining height. */
export function TextArea({ label, hint, style, ...inputProps }: TextAreaProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} style={[styles.frame, style]}>
      <AppTextInput aria-label={label} multiline {...inputProps} style={styles.input} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  input: {
    ...fieldBoxStyle,
    ...textSizes.body,
    flex: 1,
    padding: space.md,
    textAlignVertical: 'top',
  },
});
