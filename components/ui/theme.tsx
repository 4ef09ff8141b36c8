import type { ReactNode } from 'react';
import { MD3LightTheme, ThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';

import { palette, tones, type ToneName } from '@/constants/tokens';

export interface Tone {
  accent: string;
  tint: string;
}

function createTheme({ accent, tint }: Tone): MD3Theme {
  return {
    ...MD3LightTheme,
    colors: {
      ...MD3LightTheme.colors,
      primary: accent,
      primaryContainer: tint,
      onPrimaryContainer: accent,
      secondary: accent,
      secondaryContainer: tint,
      onSecondaryContainer: accent,
      background: palette.background,
      surface: palette.surface,
      surfaceVariant: palette.inset,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.muted,
      outlineVariant: palette.border,
      error: tones.danger.accent,
      inverseSurface: palette.text,
      inverseOnSurface: palette.onAccent,
      inversePrimary: palette.toastAction,
      backdrop: palette.backdrop,
    },
  };
}

export const themes = Object.fromEntries(
  Object.entries(tones).map(([name, tone]) => [name, createTheme(tone)]),
) as Record<ToneName, MD3Theme>;

export interface ToneProviderProps {
  tone: ToneName;
  children: ReactNode;
}

/** Sets the accent of the primitives below it, including the sheets that they open. */
export function ToneProvider({ tone, children }: ToneProviderProps): ReactNode {
  return <ThemeProvider theme={themes[tone]}>{children}</ThemeProvider>;
}

/** Returns the colours of `toneName`, or of the surrounding tone when it is omitted. */
export function useTone(toneName?: ToneName): Tone {
  const { colors } = useTheme();
  return toneName ? tones[toneName] : { accent: colors.primary, tint: colors.primaryContainer };
}
