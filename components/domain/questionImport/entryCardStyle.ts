import type { ViewStyle } from 'react-native';

import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { space } from '@/constants/tokens';

export const entryCardStyle: ViewStyle = {
  ...cardSurfaceStyle,
  paddingHorizontal: space.lg,
  paddingTop: space.xs,
  paddingBottom: space.md,
};
