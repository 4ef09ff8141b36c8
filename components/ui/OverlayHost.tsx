import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { palette } from '@/constants/tokens';
import { useTopOverlayId } from '@/hooks/app/overlayStore';

import { DoubleTapGuard } from './DoubleTapGuard';

export interface OverlayHostProps {
  /** The route that `children` show, where they are a navigator. */
  pathname?: string;
  children: ReactNode;
}

/** Draws overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ pathname = '', children }: OverlayHostProps): ReactNode {
  const topOverlayId = useTopOverlayId();

  return (
    <DoubleTapGuard contentKey={topOverlayId ?? pathname}>
      <Portal.Host>
        <View aria-hidden={topOverlayId !== undefined} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: palette.background },
});
