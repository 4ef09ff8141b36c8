import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';

import { useTone } from './theme';

const TRACK_HEIGHT = 6;

export interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

/** A thin horizontal progress bar. */
export function ProgressMeter({ label, fraction, style }: ProgressMeterProps): ReactNode {
  const { accent } = useTone();
  const percent = clamp(fraction, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: palette.inset },
});
