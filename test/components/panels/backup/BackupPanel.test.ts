import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/backup/retention';
import { LAST_BACKUP_TIME } from '@/lib/backup/workspaceContents';
import { writeSetting } from '@/lib/storage/settingRepository';
import { launchDeviceWithPaper } from '@/test/support/device';
import { TEST_TIME } from '@/test/support/factories';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { navigateTo, renderDevice, saveBackupWithPaper } from '@/test/support/renderDevice';
import { fillStorage } from '@/test/support/storageFaults';

const STORAGE_FULL_MESSAGE = "Your phone's storage is full. Free some space and try again.";

async function renderBackupScreen(updatedAt = TEST_TIME) {
  const device = await launchDeviceWithPaper('original', { examTitle: 'Original', updatedAt });
  await device.close();
  return renderDevice(device);
}

async function renderRestoredApp() {
  const app = await renderBackupScreen();
  await app.pickBackup(await saveBackupWithPaper('From the backup'));
  await pressControl('Restore');
  return app;
}

test('saves a backup under a dated name', async () => {
  const { services } = await renderBackupScreen();

  await pressControl('Save to files');

  expect(services.saveFile.mock.calls).toMatchObject([
    [{ name: 'Chalkleaf backup 2027-01-13.tar' }],
  ]);
});

test('shows the date of the last backup in Tools', async () => {
  await renderBackupScreen();
  await pressControl('Save to files');

  await navigateTo('/tools');

  expect(await screen.findByRole('button', { name: /Last saved today/ })).toBeOnTheScreen();
});

test('asks for a new backup when the last one is over a month old', async () => {
  await renderApp({
    path: '/backup',
    seed: (transaction) => writeSetting(transaction, LAST_BACKUP_TIME, TEST_TIME - 45 * DAY_MS),
  });

  expect(await screen.findByText('Back up to protect your work')).toBeOnTheScreen();
});

test('does not count a cancelled save as a backup', async () => {
  const { services } = await renderBackupScreen();
  services.saveFile.mockResolvedValue('cancelled');

  await pressControl('Save to files');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test.each([
  ['Yes, I sent it', 'Last saved today'],
  ['Not this time', 'No backup yet'],
])('after sharing, the answer "%s" shows "%s"', async (answer, expectedText) => {
  await renderBackupScreen();
  await pressControl('Share');

  await pressControl(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('hands over no file when the teacher cancels the progress dialog', async () => {
  const { services } = await renderBackupScreen();
  jest
    .spyOn(services.fileStore, 'calculateMd5')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, '')));
  await pressControl('Share');

  await pressControl('Cancel');
  await advanceTime(5000);

  expect(screen.queryByText('Making your backup')).toBeNull();
  expect(services.shareFile).not.toHaveBeenCalled();
});

test('reports full storage during a backup', async () => {
  const { services } = await renderBackupScreen();
  services.saveFile.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Save to files');

  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
});

test('warns before a restore replaces newer work', async () => {
  const { pickBackup } = await renderBackupScreen(TEST_TIME + DAY_MS);

  await pickBackup(await saveBackupWithPaper('From the backup'));

  expect(screen.getByText(/^1 paper, document or lesson plan was changed/)).toBeOnTheScreen();
});

test('deletes the unpacked backup when the teacher declines it', async () => {
  const { services, pickBackup } = await renderBackupScreen();
  await pickBackup(await saveBackupWithPaper('From the backup'));

  await pressControl('Close');

  expect(await services.databaseFiles.listDataFiles('slot-1.db')).toEqual([]);
});

test('lists only the restored papers after a restore', async () => {
  await renderRestoredApp();

  expect(await screen.findByText('From the backup')).toBeOnTheScreen();
  expect(screen.queryByText('Original')).toBeNull();
});

test('opens a restored resource in the reader', async () => {
  const source = await launchDeviceWithPaper('restored');
  await source.workspace.fileStore.writeBytes('resources/notes.txt', Buffer.from('Bring rulers'));
  await source.runTransaction((transaction) =>
    transaction.execAsync(
      "INSERT INTO resources VALUES ('notes', 'notes.txt', 'resources/notes.txt', 'text/plain', 12, 0)",
    ),
  );
  const { pickBackup } = await renderBackupScreen();
  await pickBackup(await source.saveBackup());
  await pressControl('Restore');

  await navigateTo('/reader?resourceId=notes');

  expect(await screen.findByText('Bring rulers')).toBeOnTheScreen();
});

test('lists the original papers after a restore is undone', async () => {
  await renderRestoredApp();
  await navigateTo('/backup');

  await pressControl('Undo restore');
  await pressControl('Go back to it');

  expect(await screen.findByText('Original')).toBeOnTheScreen();
});

test('lists the original papers after two restores are reverted', async () => {
  const { pickBackup } = await renderRestoredApp();
  await navigateTo('/backup');
  await pickBackup(await saveBackupWithPaper('From another backup'));
  await pressControl('Restore');
  await navigateTo('/backup');

  await pressControl('Switch to it');
  await pressControl('Go back to it');

  expect(await screen.findByText('Original')).toBeOnTheScreen();
});

test('offers no backup while the picker is still copying a file to restore', async () => {
  const { services } = await renderBackupScreen();
  services.pickFile.mockReturnValue(new Promise(() => undefined));

  await pressControl(/Restore a backup/);

  expect(screen.queryByRole('button', { name: 'Save to files' })).toBeNull();
});

test('deletes the work set aside on request', async () => {
  const { services } = await renderRestoredApp();
  await navigateTo('/backup');

  await pressControl('Delete the work set aside');
  await pressControl('Delete');

  expect(await services.fileStore.resolveUri('pictures/original.png')).toBeNull();
});

test('names the cause when it refuses a file', async () => {
  const { pickBackup } = await renderBackupScreen();

  await pickBackup({ ...(await saveBackupWithPaper('From the backup')), sizeBytes: 5000 });

  expect(screen.getByText(/The end of this backup is missing/)).toBeOnTheScreen();
});

test('does not blame the file when storage fills during a restore', async () => {
  const { services, pickBackup } = await renderBackupScreen();
  jest.spyOn(services.fileStore, 'writeChunks').mockRejectedValue(new Error('ENOSPC'));

  await pickBackup(await saveBackupWithPaper('From the backup'));

  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
});

test('does not restore over edits that could not be saved', async () => {
  const { connection, pickBackup } = await renderBackupScreen();
  await fillStorage(connection);
  await navigateTo('/lesson-plans/new');
  await enterText('Activities', 'Draw and measure. '.repeat(2000));
  await navigateTo('/backup');
  await pickBackup(await saveBackupWithPaper('From the backup'));

  await pressControl('Restore');

  expect(screen.getByText(/Your latest changes aren't saved yet/)).toBeOnTheScreen();
});
