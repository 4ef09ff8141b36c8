import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, sizes, space, tones } from '@/constants/tokens';

import { CaptionedText } from './CaptionedText';
import { Icon, type IconName } from './Icon';
import { useTone } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** When set, the row is a checkbox that shows a tick. */
  isChecked?: boolean;
}

/** A tappable row inside a sheet or card. */
export function ListRow({
  label,
  description,
  icon,
  onPress,
  isDestructive,
  isDisabled,
  isChecked,
}: ListRowProps): ReactNode {
  const { accent } = useTone();
  const color = isDestructive ? tones.danger.accent : palette.text;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      // A name must hold all of the visible text.
      aria-label={description ? undefined : label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} size="lg" color={isDestructive ? color : accent} />}
      <CaptionedText
        text={label}
        caption={description}
        isClamped={false}
        size="large"
        weight="regular"
        color={color}
      />
      {isChecked && <Icon name="checkmark" size="lg" color={accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
  },
});
