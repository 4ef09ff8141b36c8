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

test.each([
  ['success', 29, 'virtual-key'],
  ['error', 29, 'long-press'],
  ['success', 30, 'confirm'],
  ['error', 30, 'reject'],
] as const)('plays %s on Android API level %i as %s', (kind, apiLevel, expectedEffect) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  playHaptic(kind);

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedEffect);
});

test('plays a tap as a selection on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  playHaptic('tap');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
