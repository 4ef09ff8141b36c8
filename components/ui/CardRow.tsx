import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space, type ToneName } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { MenuButton } from './MenuButton';
import { cardSurfaceStyle } from './SurfaceCard';
import { useTone } from './theme';
import { Touchable } from './Touchable';

export interface CardRowProps {
  title: string;
  subtitle?: string;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  tone?: ToneName;
  onPress: () => void;
  /** Replaces the chevron with a menu button. A long press also calls it. */
  onOpenMenu?: () => void;
}

/** A tappable list card. */
export function CardRow({
  title,
  subtitle,
  leading,
  children,
  tone,
  onPress,
  onOpenMenu,
}: CardRowProps): ReactNode {
  const { accent } = useTone(tone);

  return (
    <View style={[cardSurfaceStyle, styles.card]}>
      <Touchable
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={[styles.main, onOpenMenu && styles.mainBesideMenu]}
      >
        {leading}
        <View style={styles.texts}>
          <AppText size="large" weight="medium" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText color={palette.muted} numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {!onOpenMenu && <Icon name="chevron-forward" color={accent} />}
      </Touchable>
      {onOpenMenu && <MenuButton name={title} onPress={onOpenMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingRight: space.md,
  },
  mainBesideMenu: { paddingRight: 0 },
  texts: { flex: 1 },
});
