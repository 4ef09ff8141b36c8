import type { BrowserContextOptions, Locator, Page } from '@playwright/test';

const START_TIMEOUT_MS = 120_000;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-IN',
} satisfies BrowserContextOptions;

export interface AppLocation {
  /** A route, such as `/planner`. */
  path?: string;
  /** The name of a seed in `dev/seeds`. */
  seed?: string;
}

function rejectOnStartFailure(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.once('pageerror', reject);
    page.on('response', (response) => {
      if (response.request().resourceType() !== 'script' || response.status() < 400) return;
      reject(
        new Error(`Script request failed with status ${response.status()}: see the Metro log`),
      );
    });
  });
}

/** Opens the app that `APP_URL` serves and waits for its first screen. */
export async function openApp(page: Page, { path = '/', seed }: AppLocation = {}): Promise<void> {
  const url = new URL(path, process.env.APP_URL);
  if (seed) url.searchParams.set('seed', seed);
  // When `APP_URL` is `npm run dev`, a hot reload would restart the app in mid-run.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  const firstScreen = page
    .goto(url.href, { timeout: START_TIMEOUT_MS })
    .then(() => page.getByRole('heading').first().waitFor({ timeout: START_TIMEOUT_MS }));
  await Promise.race([firstScreen, rejectOnStartFailure(page)]);
}

/** Also finds a row by its label alone, although its name goes on with its description. */
export function findControl(
  page: Page,
  role: 'button' | 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Locator {
  const describedRow = page
    .getByRole(role, { name })
    .and(page.locator(':not([aria-label])'))
    .filter({ has: page.getByText(name, { exact: true }) });
  return page.getByRole(role, { name, exact: true }).or(describedRow);
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await findControl(page, 'button', name).tap();
}
