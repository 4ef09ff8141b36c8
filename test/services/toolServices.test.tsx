import * as NetInfo from '@react-native-community/netinfo';
import MlKit from '@react-native-ml-kit/text-recognition';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceToolServices } from '@/services/toolServices';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    exists = true;
    type = 'application/pdf';
    size = 12;
    contentUri = 'content://app.chalkleaf.teacher/file';
  },
}));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: async () => ['First', 'Second'] }));
jest.mock('react-native-pdf', () => 'Pdf');

const LEGACY_FILE = { uri: 'file:///cache/a.doc', name: 'a.doc', mimeType: 'application/msword' };

function createServices(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceToolServices();
}

test('has no ad to show', async () => {
  expect(await createServices('android').loadBannerAd()).toBeNull();
});

test('switches off the reachability request', () => {
  createServices('android');

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reads Devanagari with ML Kit on Android', async () => {
  const recognize = jest.spyOn(MlKit, 'recognize').mockResolvedValue({ text: 'प्रकाश', blocks: [] });

  const text = await createServices('android').textRecognizer.recognize(
    'file:///a.jpg',
    'devanagari',
  );

  expect(recognize).toHaveBeenCalledWith('file:///a.jpg', 'Devanagari');
  expect(text).toBe('प्रकाश');
});

test("reads with the system's recogniser on iOS", async () => {
  expect(await createServices('ios').textRecognizer.recognize('file:///a.jpg')).toBe(
    'First\nSecond',
  );
});

test('grants another Android app read access to a content URI', async () => {
  await createServices('android').openInExternalApp(LEGACY_FILE);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://app.chalkleaf.teacher/file',
    type: 'application/msword',
    flags: 1,
  });
});

test('offers other iOS apps through the share sheet', async () => {
  await createServices('ios').openInExternalApp(LEGACY_FILE);

  expect(shareAsync).toHaveBeenCalledWith(LEGACY_FILE.uri, expect.anything());
});

test("takes an incoming file's name from a document provider's URI", async () => {
  const uri = 'content://documents.example/document/primary%3ADownload%2FUnit%201.pdf';

  expect(await createServices('android').describeIncomingFile(uri)).toMatchObject({
    uri,
    name: 'Unit 1.pdf',
  });
});

test.each([
  ['Password required or incorrect password.', 'password'],
  ['File not in PDF format or corrupted.', 'corrupt'],
])('reports the PDF error "%s" as %s', (message, cause) => {
  const { PdfView } = createServices('android');
  const onError = jest.fn();
  render(<PdfView uri="file:///a.pdf" onError={onError} />);

  fireEvent(screen.root, 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith(cause);
});
