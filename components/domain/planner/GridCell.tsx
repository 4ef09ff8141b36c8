import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, tones, type ToneName } from '@/constants/tokens';

import { useGridMetrics } from './gridMetrics';
import { GridText } from './GridText';

const BORDER_WIDTH = 1;

export interface GridCellProps {
  label: string;
  /** Omitted for an empty cell, which is drawn as a dashed outline. */
  tone?: ToneName;
  /** When set, the cell is a checkbox. While checked it shows a tick in place of its content. */
  isChecked?: boolean;
  /** Muted text, for a cell without a lesson. */
  note?: string;
  onPress: () => void;
  children?: ReactNode;
}

/** One tappable cell of a days by periods grid. */
export function GridCell({
  label,
  tone,
  isChecked,
  note,
  onPress,
  children,
}: GridCellProps): ReactNode {
  const { accent } = useTone();
  const { cellPadding, lineCount } = useGridMetrics();
  const checkedStyle = [styles.checked, { backgroundColor: accent }];
  const uncheckedStyle = tone
    ? { padding: cellPadding, backgroundColor: tones[tone].tint }
    : [styles.empty, { padding: cellPadding - BORDER_WIDTH }, !!note && styles.noted];
  const content = note ? <GridText text={note} lineCount={lineCount} /> : children;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.cell, isChecked ? checkedStyle : uncheckedStyle]}
    >
      {isChecked ? <Icon name="checkmark" size="lg" color={palette.onAccent} /> : content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, borderRadius: radii.sm },
  empty: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed', borderColor: palette.insetStrong },
  noted: { backgroundColor: palette.surface },
  checked: { alignItems: 'center', justifyContent: 'center' },
});
