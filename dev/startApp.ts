import { openWorkspace } from '@/lib/storage/workspace';
import { registerApp } from '@/registerApp';

import { preserveCoveredScreenLayout } from './phoneBehavior/coveredScreens';
import { preserveEditorFocus } from './phoneBehavior/editorFocus';
import { installFontScale } from './phoneBehavior/fontScale';
import { installNativeMeasureLayout } from './phoneBehavior/measureLayout';
import { preventCanvasClicks } from './phoneBehavior/preventCanvasClicks';
import { applySeed } from './seeds';
import { createBrowserServices } from './services';
import { openSeedConnection } from './services/seedConnection';

/** Starts the app with the browser's stand-ins, after loading each `?seed=NAME`. */
export async function startApp(): Promise<void> {
  const services = createBrowserServices();
  const url = new URL(location.href);

  for (const seedName of url.searchParams.getAll('seed')) {
    const { database, fileStore } = await openWorkspace(
      { ...services, openSqliteConnection: openSeedConnection },
      console.error,
    );
    await applySeed(seedName, database, { ...services, fileStore });
    await database.close();
  }
  url.searchParams.delete('seed');
  history.replaceState(null, '', url);

  installFontScale();
  installNativeMeasureLayout();
  preserveCoveredScreenLayout();
  preserveEditorFocus();
  preventCanvasClicks();
  registerApp(services);
}
