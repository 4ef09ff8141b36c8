import * as NetInfo from '@react-native-community/netinfo';
import MlKit from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';

import { createDeviceToolServices } from '@/services/toolServices';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: async () => ['First', 'Second'] }));
jest.mock('react-native-pdf', () => 'Pdf');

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
