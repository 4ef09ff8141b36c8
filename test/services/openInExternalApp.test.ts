import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { copyToFile } from '@/services/fileStore';
import { openInExternalApp } from '@/services/openInExternalApp';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/fileStore', () => ({
  copyToFile: jest.fn(),
  prepareTemporaryFile: (name: string) => ({
    uri: `file:///exports/${name}`,
    contentUri: `content://exports/${name}`,
  }),
}));

const FILE = {
  uri: 'file:///cache/41.doc',
  name: 'Notice [2].doc',
  mimeType: 'application/msword',
};

function openFile(platform: 'android' | 'ios', fields = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  return openInExternalApp({ ...FILE, ...fields });
}

test("grants an Android app read access to a copy with the file's own name", async () => {
  await openFile('android');

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://exports/Notice 2.doc',
    type: 'application/msword',
    flags: 1,
  });
});

test('offers iOS apps through the share sheet', async () => {
  await openFile('ios');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///exports/Notice 2.doc', expect.anything());
});

test('shares a type that Android could send back to the reader', async () => {
  await openFile('android', { name: 'Marks.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///exports/Marks.csv', expect.anything());
});

test('hands over the original when storage is full', async () => {
  jest.mocked(copyToFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await openFile('ios');

  expect(shareAsync).toHaveBeenLastCalledWith(FILE.uri, expect.anything());
});
