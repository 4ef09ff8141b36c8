import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_PLAYERS = {
  tap: () => selectionAsync(),
  drag: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

type HapticKind = keyof typeof IOS_PLAYERS;

const ANDROID_11_API_LEVEL = 30;

function getAndroidEffect(kind: HapticKind): AndroidHaptics {
  const hasResultEffects = Number(Platform.Version) >= ANDROID_11_API_LEVEL;
  return {
    tap: AndroidHaptics.Context_Click,
    drag: AndroidHaptics.Long_Press,
    success: hasResultEffects ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key,
    error: hasResultEffects ? AndroidHaptics.Reject : AndroidHaptics.Long_Press,
  }[kind];
}

/** On Android, the iOS calls would run the vibrator for about 50 ms, even with touch feedback off. */
export function playHaptic(kind: HapticKind): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(getAndroidEffect(kind))
      : IOS_PLAYERS[kind]();
  // A device that lacks the effect rejects, and the action must still go on.
  playback.catch(() => undefined);
}
