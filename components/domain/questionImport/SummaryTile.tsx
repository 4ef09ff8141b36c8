import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, space, tones, type ToneName } from '@/constants/tokens';

export interface SummaryTileProps {
  value: string | number;
  label: string;
  tone: ToneName;
  /** Makes the tile a switch that shows only what it counts. */
  filter?: { isOn: boolean; onToggle: () => void };
}

/** One total above the review's list. */
export function SummaryTile({ value, label, tone, filter }: SummaryTileProps): ReactNode {
  const { accent, tint } = tones[tone];
  const color = filter?.isOn ? palette.onAccent : accent;
  const tileProps = {
    'aria-label': `${value} ${label}`,
    style: [styles.tile, { backgroundColor: filter?.isOn ? accent : tint }],
  };
  const content = (
    <>
      <AppText size="title" weight="medium" color={color}>
        {value}
      </AppText>
      <AppText size="caption" color={color}>
        {label}
      </AppText>
    </>
  );

  return filter ? (
    <Touchable {...tileProps} role="switch" aria-checked={filter.isOn} onPress={filter.onToggle}>
      {content}
      <View style={styles.icon}>
        <Icon name={filter.isOn ? 'close' : 'filter'} size="sm" color={color} />
      </View>
    </Touchable>
  ) : (
    <View {...tileProps} accessible role="status">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: radii.md },
  icon: { position: 'absolute', top: space.sm, right: space.sm },
});
