import { screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { writeRecentFile } from '@/lib/storage/recentFileRepository';
import { writeResource } from '@/lib/storage/resourceRepository';
import { createFakeServices } from '@/test/fakes/services';
import { renderReader } from '@/test/support/reader';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';

const TEXT = 'Bring graph paper.';
const BYTES = new Uint8Array(Buffer.from(TEXT));
const TEXT_FILE = { mimeType: 'text/plain', sizeBytes: BYTES.length };

async function renderRecentFile() {
  const app = await renderReader('notes.txt', TEXT);
  await screen.findByText(TEXT);
  await pressControl('Back');
  return app;
}

test('reopens a recent file after its original has gone', async () => {
  const { services } = await renderRecentFile();
  services.fileStore.filesByUri.delete('file:///downloads/notes.txt');

  await pressControl(/^notes/);

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

test("does not list a recent file whose copy the phone's backup left out", async () => {
  const recentFile = {
    ...TEXT_FILE,
    id: 'a',
    name: 'a.txt',
    filePath: 'recent/a.txt',
    openedAt: 0,
  };

  await renderApp({
    path: '/files',
    seed: (transaction) => writeRecentFile(transaction, recentFile),
  });

  expect(await screen.findByText('No files opened yet')).toBeOnTheScreen();
});

test('keeps the extension of a renamed file', async () => {
  await renderRecentFile();
  await pressControl('More actions for notes.txt');
  await pressControl('Rename');

  await enterText('Name', 'Monday');
  await pressControl('Save');

  expect(await screen.findByText('Monday.txt')).toBeOnTheScreen();
});

test('removes a recent file with its copy, and leaves the original', async () => {
  const { services } = await renderRecentFile();
  await pressControl('More actions for notes.txt');

  await pressControl('Remove from recent files');
  await pressControl('Remove');

  expect(await screen.findByText('No files opened yet')).toBeOnTheScreen();
  expect([...services.fileStore.filesByUri.keys()]).toEqual(['file:///downloads/notes.txt']);
});

test('opens a file on a full phone', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await renderReader('notes.txt', TEXT, services);

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/Couldn't update your recent files/)).toBeOnTheScreen();
});

test('opens a syllabus resource', async () => {
  const services = createFakeServices();
  const resource = {
    ...TEXT_FILE,
    id: 'notes',
    name: 'notes.txt',
    filePath: 'resources/notes.txt',
    addedAt: 0,
  };
  await services.fileStore.writeBytes(resource.filePath, BYTES);

  await renderApp({
    path: '/reader?resourceId=notes',
    services,
    seed: (transaction) => writeResource(transaction, resource),
  });

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

describe('a file that a chat app hands over', () => {
  function renderIncomingFile() {
    const uri = 'content://chat.example/item/media%2F41?token=a%26b';
    const services = createFakeServices();
    services.fileStore.filesByUri.set(uri, BYTES);
    services.describeIncomingFile.mockImplementation(async (incomingUri) => ({
      ...TEXT_FILE,
      uri: incomingUri,
      name: '41',
    }));

    return renderApp({ path: redirectSystemPath({ path: uri }), services });
  }

  test('is read from its exact content URI', async () => {
    await renderIncomingFile();

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });

  test('gets a generic name in place of an id', async () => {
    await renderIncomingFile();

    expect(await screen.findByRole('heading', { name: 'Received file.txt' })).toBeOnTheScreen();
  });
});

test('says that a file is no longer available', async () => {
  await renderApp({ path: '/reader?resourceId=deleted' });

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});
