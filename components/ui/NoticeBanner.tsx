import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, space, type ToneName } from '@/constants/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTone } from './theme';

export interface NoticeBannerProps {
  message: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline warning or note. */
export function NoticeBanner({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  style,
}: NoticeBannerProps): ReactNode {
  const { accent, tint } = useTone(tone);

  return (
    <View style={[styles.banner, { backgroundColor: tint }, action && styles.withAction, style]}>
      <Icon name={icon} color={accent} />
      <AppText role="alert" size="caption" color={accent} style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton {...action} variant="text" tone={tone} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
  },
  withAction: { paddingRight: 0 },
  message: { flex: 1, paddingVertical: space.sm },
});
