import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, type ToneName } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTone } from './theme';

export interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

/** A small read-only label. */
export function Tag({ label, tone, icon }: TagProps): ReactNode {
  const { accent, tint } = useTone(tone);

  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size="sm" color={accent} />}
      <AppText size="caption" weight="medium" color={accent} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
