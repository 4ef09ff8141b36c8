import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

test("plays a tap as Android's touch feedback", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  playHaptic('tap');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('context-click');
});

test('plays a tap as a selection on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  playHaptic('tap');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
