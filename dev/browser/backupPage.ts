import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { BACKUP_MIME_TYPE } from '@/lib/backup/backupFormat';

import { tapButton } from './appPage';

export async function downloadBackup(page: Page, buttonName = 'Save to files'): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await tapButton(page, buttonName);
  return readFileSync(await (await download).path());
}

export async function pickBackup(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /Restore a backup/);
  await (await fileChooser).setFiles({ name: 'backup.tar', mimeType: BACKUP_MIME_TYPE, buffer });
}

export async function openBackupFromTabs(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Tools' }).tap();
  await tapButton(page, /Backup/);
}
