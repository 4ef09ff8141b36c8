import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

import { ChoiceChip, type ChoiceChipProps } from './ChoiceChip';

/** A top bar's labelled action, clear of the title and aligned with the screen's content. */
export function TopBarChip(chipProps: ChoiceChipProps): ReactNode {
  return (
    <View style={styles.frame}>
      <ChoiceChip {...chipProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: space.sm },
});
