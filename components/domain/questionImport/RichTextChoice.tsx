import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space, tones } from '@/constants/tokens';
import type { RichText } from '@/lib/richText/types';

export interface RichTextChoiceProps {
  richText: RichText;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A tappable line of a question inside a sheet. */
export function RichTextChoice({
  richText,
  icon,
  isDisabled = false,
  onPress,
}: RichTextChoiceProps): ReactNode {
  const text = (
    <View style={styles.text}>
      <RichTextView
        richText={richText}
        numberOfLines={2}
        color={isDisabled ? palette.muted : palette.text}
      />
    </View>
  );
  if (isDisabled) return <View style={styles.row}>{text}</View>;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {text}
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
  text: { flex: 1 },
});
