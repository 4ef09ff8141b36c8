import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { elevations, palette, radii, space } from '@/constants/tokens';

/** The card's surface without its padding, for pressable cards and custom layouts. */
export const cardSurfaceStyle: ViewStyle = {
  backgroundColor: palette.surface,
  borderRadius: radii.lg,
  borderWidth: 1,
  borderColor: palette.border,
  ...elevations.card,
};

const contentStyle: ViewStyle = { padding: space.lg, gap: space.md };

/** A white card that stacks its children. */
export function SurfaceCard({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[cardSurfaceStyle, contentStyle, style]} />;
}
