import type { Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { downloadBackup, openBackupFromTabs, pickBackup } from '@/dev/browser/backupPage';
import { delayFileReads } from '@/dev/browser/toolPages';

import type { ScreenshotScenarios } from './scenario';

function waitForHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

export const scenarios: ScreenshotScenarios = {
  'backup and restore': async (page, captureScreenshot) => {
    await openApp(page, { path: '/backup', seed: 'planning' });
    await page.getByText('No backup yet').waitFor();
    await captureScreenshot('backup-first');
    const backup = await downloadBackup(page, 'Share');
    await waitForHeading(page, 'Did you send the backup?');
    await captureScreenshot('backup-shared');
    await tapButton(page, 'Yes, I sent it');
    await page.getByText('Last saved today').waitFor();

    await openApp(page, { path: '/backup', seed: 'geometry' });
    await captureScreenshot('backup-saved');
    await pickBackup(page, backup.subarray(0, backup.length / 2));
    await waitForHeading(page, "Can't restore this file");
    await captureScreenshot('restore-refused');
    await tapButton(page, 'Cancel');
    await pickBackup(page, backup);
    await waitForHeading(page, 'Restore this backup?');
    await captureScreenshot('restore-confirm');
    await tapButton(page, 'Restore');
    await page.getByText('Backup restored').waitFor();
    await waitForHeading(page, 'Papers');
    await captureScreenshot('restore-done');
    await openBackupFromTabs(page);
    await page.getByText('Backup restored').waitFor({ state: 'hidden' });
    await captureScreenshot('backup-restored');
    await tapButton(page, 'Delete the work set aside');
    await captureScreenshot('restore-delete-previous');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Undo restore');
    await captureScreenshot('restore-undo');
    await tapButton(page, 'Go back to it');
    await openBackupFromTabs(page);
    await page.getByRole('button', { name: 'Switch to it' }).waitFor();
    await captureScreenshot('restore-undone');
    await pickBackup(page, backup);
    await tapButton(page, 'Restore');
    await waitForHeading(page, 'Papers');
    await openBackupFromTabs(page);
    await page.getByRole('button', { name: 'Undo restore' }).waitFor();
    await captureScreenshot('backup-restored-twice');

    await delayFileReads(page);
    await tapButton(page, 'Save to files');
    await page.getByText(/^[1-9]\d*%$/).waitFor();
    await captureScreenshot('backup-progress');
  },
  'recently deleted': async (page, captureScreenshot) => {
    await openApp(page, { path: '/recently-deleted', seed: 'recently-deleted' });
    await page.getByText('Fractions quiz').waitFor();
    await captureScreenshot('deleted-list');
    await tapButton(page, 'More actions for Fractions quiz');
    await captureScreenshot('deleted-menu');
    await tapButton(page, 'Close');
    await tapButton(page, 'Delete all');
    await captureScreenshot('deleted-confirm');
    await tapButton(page, 'Delete');
    await waitForHeading(page, 'Nothing deleted lately');
    await captureScreenshot('deleted-empty');
  },
  about: async (page, captureScreenshot) => {
    await openApp(page, { path: '/tools' });
    await page.getByText('Recently deleted').scrollIntoViewIfNeeded();
    await captureScreenshot('tools-backup');
    await tapButton(page, 'About and privacy');
    await waitForHeading(page, 'Your privacy');
    await captureScreenshot('about-privacy');
  },
  'newer database': async (page, captureScreenshot) => {
    await openApp(page, { seed: 'newer-database' });
    await captureScreenshot('recovery-newer');
  },
  'full storage': async (page, captureScreenshot) => {
    await openApp(page, { path: '/?storage=full' });
    await captureScreenshot('recovery-storage-full');
    await openApp(page, { path: '/?storage=failed' });
    await captureScreenshot('recovery-disk-error');
  },
  'unreadable database': async (page, captureScreenshot) => {
    await openApp(page, { seed: 'unreadable-database' });
    await captureScreenshot('recovery-unreadable');
    await tapButton(page, 'Start afresh');
    await captureScreenshot('recovery-reset');
  },
};
