import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, palette, radii, sizes, space } from '@/constants/tokens';

import { CaptionedText } from './CaptionedText';
import { Icon } from './Icon';
import { useTone } from './theme';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** An on/off setting. The whole row is one control. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const { accent } = useTone();

  return (
    <Touchable
      role="switch"
      // A name must hold all of the visible text.
      aria-label={description ? undefined : label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CaptionedText text={label} caption={description} isClamped={false} />
      <View style={[styles.track, value && { backgroundColor: accent, alignItems: 'flex-end' }]}>
        <View style={styles.thumb}>
          {value && <Icon name="checkmark" size="sm" color={accent} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: sizes.primaryButton,
    padding: space.xs,
    borderRadius: radii.full,
    backgroundColor: palette.control,
  },
  thumb: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.surface,
  },
});
