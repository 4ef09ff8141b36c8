import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '@/constants/tokens';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { cardSurfaceStyle } from './SurfaceCard';

export interface SectionCardProps {
  title: string;
  action?: Pick<ActionButtonProps, 'label' | 'icon' | 'isBusy' | 'accessibilityLabel' | 'onPress'>;
  /** Shown when `children` is an empty array. */
  emptyMessage?: string;
  children: ReactNode;
}

/** A titled card of rows, with one action beside the title. */
export function SectionCard({
  title,
  action,
  emptyMessage,
  children,
}: SectionCardProps): ReactNode {
  const isEmpty = Array.isArray(children) && children.length === 0;

  return (
    <View style={[cardSurfaceStyle, styles.card]}>
      <View style={styles.header}>
        <AppText role="heading" size="large" weight="medium" style={styles.title}>
          {title}
        </AppText>
        {action && <ActionButton {...action} variant="text" isCompact style={styles.action} />}
      </View>
      {isEmpty ? <AppText color={palette.muted}>{emptyMessage}</AppText> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { marginRight: -space.md },
});
