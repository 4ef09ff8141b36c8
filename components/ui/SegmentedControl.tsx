import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { elevations, palette, radii, sizes, space } from '@/constants/tokens';

import { AppText } from './AppText';
import type { ChipGroupProps } from './ChipGroup';
import { useTone } from './theme';
import { Touchable } from './Touchable';

export type SegmentedControlProps<Value> = Omit<ChipGroupProps<Value>, 'layout'>;

/** A single choice among two to four segments. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { accent } = useTone();
  // An enlarged word may not fit an equal share of the width.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selected]}
          >
            <AppText weight="medium" align="center" color={isSelected ? accent : palette.muted}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xxs,
    borderRadius: radii.md,
    backgroundColor: palette.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.md - space.xxs,
  },
  selected: { backgroundColor: palette.surface, ...elevations.card },
});
