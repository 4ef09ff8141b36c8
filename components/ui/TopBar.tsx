import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, sizes, space } from '@/constants/tokens';
import { navigateBack } from '@/hooks/app/navigateBack';

import { AppText } from './AppText';
import { IconAction } from './IconAction';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  leaveIcon?: 'back' | 'close';
  onLeave?: () => void;
  /** Up to two `IconAction`s, or one `TopBarChip`. */
  children?: ReactNode;
}

/** The compact bar of a screen that is not a tab. */
export function TopBar({
  title,
  subtitle,
  leaveIcon = 'back',
  onLeave = navigateBack,
  children,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={topBarStyle}>
      <IconAction
        icon={leaveIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(leaveIcon)}
        onPress={onLeave}
      />
      <View style={styles.middle}>
        <View style={styles.centeringSpacer} />
        <View style={styles.titles}>
          <AppText role="heading" size="large" weight="medium" align="center" numberOfLines={1}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText size="caption" color={palette.muted} align="center" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export const topBarStyle: ViewStyle = {
  minHeight: sizes.topBar,
  flexDirection: 'row',
  alignItems: 'center',
  paddingHorizontal: space.sm,
  marginVertical: space.xxs,
};

const styles = StyleSheet.create({
  middle: { flex: 1, flexDirection: 'row' },
  // Takes free width first, to balance the second action. A long title leaves it none.
  centeringSpacer: { flexGrow: 1000, maxWidth: sizes.touchTarget },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: {
    minWidth: 2 * sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
