import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/tokens';

export interface SourceTileProps extends Pick<IconTileProps, 'icon' | 'variant'> {
  label: string;
  onPress: () => void;
}

/** One way to bring text in. */
export function SourceTile({
  icon,
  variant = 'tinted',
  label,
  onPress,
}: SourceTileProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[cardSurfaceStyle, styles.tile]}>
      <IconTile icon={icon} variant={variant} />
      <AppText weight="medium" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
