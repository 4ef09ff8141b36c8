import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space, tones } from '@/constants/tokens';

export interface ChoiceRowProps {
  icon: IconName;
  /** When set, the row is a radio button. */
  isChecked?: boolean;
  /** Without it, the row is only there to be read. */
  onPress?: () => void;
  children: ReactNode;
}

/** A line of a question that can be chosen in a sheet. */
export function ChoiceRow({ icon, isChecked, onPress, children }: ChoiceRowProps): ReactNode {
  const content = <View style={styles.content}>{children}</View>;
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name={icon} color={tones.papers.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  content: { flex: 1 },
});
