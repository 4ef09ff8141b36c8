import { Stack, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { palette } from '@/constants/tokens';
import { useIsBackHandled } from '@/hooks/app/useBackButton';
import { useSaveOnLeave } from '@/hooks/storage/useSaveOnLeave';

import { renderScreenBoundary } from './ScreenBoundary';

/** The stack of screens, under any overlays. */
export function RootNavigator(): ReactNode {
  const isBackHandled = useIsBackHandled();
  const pathname = usePathname();
  useSaveOnLeave();

  return (
    <OverlayHost pathname={pathname}>
      <Stack
        screenOptions={{
          headerShown: false,
          gestureEnabled: !isBackHandled,
          contentStyle: styles.screen,
        }}
        screenLayout={renderScreenBoundary}
      />
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
});
