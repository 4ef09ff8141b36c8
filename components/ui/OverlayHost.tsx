import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { palette } from '@/constants/tokens';
import { useHasOverlay } from '@/hooks/app/overlayStore';

export interface OverlayHostProps {
  children: ReactNode;
}

/** Draws overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  const hasOverlay = useHasOverlay();

  return (
    <Portal.Host>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: palette.background },
});
