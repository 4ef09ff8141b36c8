import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppRoot } from '@/components/panels/app/AppRoot';
import { ServicesContext } from '@/hooks/app/useServices';
import type { Transaction } from '@/lib/storage/database';
import { openDatabase } from '@/lib/storage/openDatabase';
import { createFakeServices } from '@/test/fakes/services';

interface RenderOptions {
  path?: string;
  services?: ReturnType<typeof createFakeServices>;
  /** Writes records before the app starts. */
  seed?: (transaction: Transaction) => Promise<unknown>;
}

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  { path = '/', services = createFakeServices(), seed }: RenderOptions,
) {
  const database = await openDatabase(await services.openSqliteConnection());
  if (seed) await database.runTransaction(seed);

  // The app keeps one open workspace for each services object, so a restart needs a new one.
  const launchServices = { ...services };
  renderRouter(routes, {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={launchServices}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return { services, database };
}

/** Starts the whole app, with fake timers. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoutes('./app', options);
}

/** Renders one element inside the app's providers, without loading the routes. */
export function renderInApp(element: React.ReactElement, options: RenderOptions = {}) {
  return renderRoutes({ _layout: AppRoot, index: () => element }, options);
}

/** Advances the fake timers and settles the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
