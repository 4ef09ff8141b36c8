import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, type ChipGroupProps } from '@/components/ui/ChipGroup';
import { space } from '@/constants/tokens';

export type InsetChipRowProps<Value> = Omit<ChipGroupProps<Value>, 'layout'>;

/**
 * A row of chips that scrolls to the edges of a padded sheet or form. The initial choice comes
 * first, so that it is never scrolled out of view.
 */
export function InsetChipRow<Value>({
  choices,
  ...groupProps
}: InsetChipRowProps<Value>): ReactNode {
  const [initialValue] = useState(groupProps.value);
  const orderedChoices = [
    ...choices.filter((choice) => choice.value === initialValue),
    ...choices.filter((choice) => choice.value !== initialValue),
  ];

  return (
    <View style={styles.row}>
      <ChipGroup {...groupProps} choices={orderedChoices} layout="scroll" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.lg },
});
