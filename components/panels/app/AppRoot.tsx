import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { ToastHost } from '@/components/ui/ToastHost';
import { useAppFonts } from '@/hooks/app/useAppFonts';

import { AppProviders } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';
import { WorkspaceProvider } from './WorkspaceProvider';

/** Loads the fonts and the workspace in parallel, then shows the screens. */
export function AppRoot(): ReactNode {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  return (
    <AppProviders>
      <WorkspaceProvider>
        <CrashBoundary>{areFontsReady && <RootNavigator />}</CrashBoundary>
      </WorkspaceProvider>
      <ToastHost />
    </AppProviders>
  );
}
