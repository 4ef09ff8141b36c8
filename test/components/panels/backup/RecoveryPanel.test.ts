import { writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { DEFAULT_DATABASE_NAME } from '@/lib/services/databaseFiles';
import { launchDevice, TestDevice } from '@/test/support/device';
import { pressControl } from '@/test/support/renderApp';
import { navigateTo, renderDevice, saveBackupWithPaper } from '@/test/support/renderDevice';

function renderUnreadableDatabase() {
  const device = new TestDevice();
  const sqlitePath = device.storage.databaseFiles.getSqlitePath(DEFAULT_DATABASE_NAME);
  writeFileSync(sqlitePath, Buffer.alloc(8192, 'damaged'));
  return renderDevice(device, '/');
}

test('asks for an update when the database is newer than the app', async () => {
  const device = await launchDevice();
  await device.applySeed('newer-database');
  await device.close();

  await renderDevice(device, '/');

  expect(screen.getByText('Chalkleaf needs an update')).toBeOnTheScreen();
});

function renderAfterFailedOpen(errorMessage: string) {
  const device = new TestDevice();
  jest.spyOn(device.storage, 'openSqliteConnection').mockRejectedValueOnce(new Error(errorMessage));
  return renderDevice(device, '/');
}

test.each([
  ['database or disk is full', "Your phone's storage is full"],
  ['disk I/O error', "Your phone's storage may be full"],
  ['unable to open database file', "Your phone's storage may be full"],
])('shows the SQLite error "%s" as "%s"', async (errorMessage, expectedTitle) => {
  await renderAfterFailedOpen(errorMessage);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('opens on a second try after storage was full', async () => {
  await renderAfterFailedOpen('database or disk is full');

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Papers' })).toBeOnTheScreen();
});

test('saves a copy of an unreadable database', async () => {
  const { services } = await renderUnreadableDatabase();

  await pressControl('Save a copy');

  expect(services.saveFile.mock.calls).toMatchObject([
    [{ name: 'Chalkleaf recovery copy 2027-01-13.tar' }],
  ]);
});

test('restores a backup in place of an unreadable database', async () => {
  const { pickBackup } = await renderUnreadableDatabase();
  await pickBackup(await saveBackupWithPaper('From the backup'));

  await pressControl('Restore');

  expect(await screen.findByText('From the backup')).toBeOnTheScreen();
});

test('keeps an unreadable database after starting afresh and then restoring', async () => {
  const { services, pickBackup } = await renderUnreadableDatabase();
  await pressControl('Start afresh');
  await pressControl('Open Chalkleaf empty');
  await navigateTo('/backup');
  await pickBackup(await saveBackupWithPaper('From the backup'));

  await pressControl('Restore');

  expect(await services.databaseFiles.listDataFiles(DEFAULT_DATABASE_NAME)).toHaveLength(1);
});

test('can return to an unreadable database after starting afresh', async () => {
  await renderUnreadableDatabase();
  await pressControl('Start afresh');
  await pressControl('Open Chalkleaf empty');
  await navigateTo('/backup');

  await pressControl('Switch to it');
  await pressControl('Go back to it');

  expect(await screen.findByRole('button', { name: 'Use the work set aside' })).toBeOnTheScreen();
});
