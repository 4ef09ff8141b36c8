import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptionedText, type CaptionedTextProps } from '@/components/ui/CaptionedText';
import { Icon } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, space } from '@/constants/tokens';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export interface ChoiceRowProps extends Pick<CaptionedTextProps, 'text' | 'caption' | 'weight'> {
  leading: ReactNode;
  role: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
}

/** A row of a picker, with its radio button or checkbox at the end. */
export function ChoiceRow({
  leading,
  role,
  isSelected,
  onPress,
  ...textProps
}: ChoiceRowProps): ReactNode {
  const { accent, tint } = useTone();

  return (
    <View style={[styles.row, isSelected && { backgroundColor: tint }]}>
      {leading}
      <Touchable
        role={role}
        aria-label={textProps.text}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.choice}
      >
        <CaptionedText {...textProps} />
        <Icon
          name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
          size="lg"
          color={isSelected ? accent : palette.control}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: space.xxs, borderRadius: radii.md },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
});
