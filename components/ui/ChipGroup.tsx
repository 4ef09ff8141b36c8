import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

import { ChipScroller } from './ChipScroller';
import { ChoiceChip } from './ChoiceChip';
import { FieldFrame } from './FieldFrame';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChipGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `field` shows the label and wraps; `scroll` is one unlabelled, edge-to-edge row. */
  layout?: 'field' | 'scroll';
}

/** A single choice among chips. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  layout = 'field',
}: ChipGroupProps<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout === 'field' && styles.wrapping]}
    >
      {choices.map((choice) => (
        <ChoiceChip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );

  return layout === 'scroll' ? (
    <ChipScroller>{group}</ChipScroller>
  ) : (
    <FieldFrame label={label}>{group}</FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
});
