import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, type ToneName } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { useTone } from './theme';

export interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  variant?: 'filled' | 'tinted';
}

/** The coloured square that leads a card row. */
export function IconTile({ icon, tone, variant = 'filled' }: IconTileProps): ReactNode {
  const { accent, tint } = useTone(tone);
  const isFilled = variant === 'filled';

  return (
    <View style={[styles.tile, { backgroundColor: isFilled ? accent : tint }]}>
      <Icon name={icon} size="xl" color={isFilled ? palette.onAccent : accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
