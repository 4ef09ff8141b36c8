import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, tones, type ToneName } from '@/constants/tokens';

import { GRID } from './gridMetrics';

export interface GridCellProps {
  label: string;
  /** Omitted for an empty cell, which is drawn as a dashed outline. */
  tone?: ToneName;
  /** When set, the cell is a checkbox. While checked it shows a tick in place of its content. */
  isChecked?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** One tappable cell of a days by periods grid. */
export function GridCell({ label, tone, isChecked, onPress, children }: GridCellProps): ReactNode {
  const { accent } = useTone();
  const checkedStyle = [styles.checked, { backgroundColor: accent }];
  const uncheckedStyle = tone ? { backgroundColor: tones[tone].tint } : styles.empty;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.cell, isChecked ? checkedStyle : uncheckedStyle]}
    >
      {isChecked ? <Icon name="checkmark" size="lg" color={palette.onAccent} /> : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    padding: GRID.cellPadding,
    borderRadius: radii.sm,
  },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.insetStrong,
    padding: GRID.cellPadding - 1,
  },
  checked: { alignItems: 'center', justifyContent: 'center' },
});
