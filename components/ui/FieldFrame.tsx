import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, space, tones } from '@/constants/tokens';

import { AppText } from './AppText';

export const fieldBoxStyle = {
  minHeight: sizes.field,
  borderRadius: radii.md,
  borderWidth: 1,
  borderColor: palette.insetStrong,
  backgroundColor: palette.surface,
} as const;

export interface FieldFrameProps {
  label?: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A form control with its label above, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }: FieldFrameProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {!!label && (
        <AppText size="caption" weight="medium" color={palette.muted}>
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <AppText role="alert" size="caption" color={tones.danger.accent}>
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText size="caption" color={palette.muted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
});
