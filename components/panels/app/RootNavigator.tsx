import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { palette } from '@/constants/tokens';
import { useHasOverlay } from '@/hooks/app/overlayStore';
import { useIsBackHandled } from '@/hooks/app/useBackButton';
import { useSaveOnLeave } from '@/hooks/storage/useSaveOnLeave';

import { renderScreenBoundary } from './ScreenBoundary';

/** The stack of screens, hidden from screen readers while an overlay covers it. */
export function RootNavigator(): ReactNode {
  const hasOverlay = useHasOverlay();
  const isBackHandled = useIsBackHandled();
  useSaveOnLeave();

  return (
    <Portal.Host>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.screen}>
        <Stack
          screenOptions={{
            headerShown: false,
            gestureEnabled: !isBackHandled,
            contentStyle: styles.screen,
          }}
          screenLayout={renderScreenBoundary}
        />
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
});
