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

/** On Android the calls above run the vibrator for about 50 ms, even with touch feedback off. */
const ANDROID_EFFECTS = {
  tap: AndroidHaptics.Context_Click,
  drag: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export function playHaptic(kind: keyof typeof IOS_PLAYERS): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_EFFECTS[kind])
      : IOS_PLAYERS[kind]();
  // A device that lacks the effect rejects, and the action must still go on.
  playback.catch(() => undefined);
}
