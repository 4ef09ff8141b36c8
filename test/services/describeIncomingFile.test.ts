import { describeIncomingFile } from '@/services/describeIncomingFile';

const CHAT_URI = 'content://chat.example/item/41';
const mockFile = { exists: true, type: 'application/pdf', size: 0 };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

/** Answers as React Native's blob loader does for a content URI. */
function installBlobLoader(outcome: 'onload' | 'onerror' = 'onload') {
  const blob = { data: { name: 'इकाई 1.pdf' }, close: jest.fn() };
  const request = { response: blob, open: jest.fn(), send: () => request[outcome]() };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  return blob;
}

beforeEach(() => {
  mockFile.size = 12;
});

test("takes the name from a document provider's URI", async () => {
  const uri = 'content://documents.example/document/primary%3ADownload%2FUnit%201.pdf';

  expect(await describeIncomingFile(uri)).toMatchObject({ uri, name: 'Unit 1.pdf' });
});

test('asks the provider for the name when the URI ends in an id', async () => {
  installBlobLoader();

  expect(await describeIncomingFile(CHAT_URI)).toMatchObject({ name: 'इकाई 1.pdf' });
});

test('releases the blob that gave the name', async () => {
  const blob = installBlobLoader();

  await describeIncomingFile(CHAT_URI);

  expect(blob.close).toHaveBeenCalled();
});

test('describes a file whose provider refuses the name', async () => {
  installBlobLoader('onerror');

  expect(await describeIncomingFile(CHAT_URI)).toMatchObject({ name: '41', sizeBytes: 12 });
});

test('describes a file when the request cannot be sent', async () => {
  globalThis.XMLHttpRequest = jest.fn(() => {
    throw new Error('Networking is unavailable');
  });

  expect(await describeIncomingFile(CHAT_URI)).toMatchObject({ name: '41', sizeBytes: 12 });
});

test('describes a file when the blob has no data property', async () => {
  delete installBlobLoader().data;

  expect(await describeIncomingFile(CHAT_URI)).toMatchObject({ name: '41', sizeBytes: 12 });
});

test('does not load a large file into memory for its name', async () => {
  installBlobLoader();
  mockFile.size = 90_000_000;

  await describeIncomingFile(CHAT_URI);

  expect(XMLHttpRequest).not.toHaveBeenCalled();
});
