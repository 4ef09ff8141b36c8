import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/app/useServices';
import type { Services } from '@/lib/services';

/** Starts the app with `services` as its only access to the device. */
export function registerApp(services: Services): void {
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  // `AppRoot` hides the splash screen.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
