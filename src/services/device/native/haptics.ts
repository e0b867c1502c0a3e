import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../types';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

// On Android `selectionAsync` is a 50 ms vibration, not the system's key click.
function playSelection(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();
}

export const haptics: Haptics = {
  playFeedback(feedback) {
    const playback =
      feedback === 'selection' ? playSelection() : notificationAsync(NOTIFICATION_TYPES[feedback]);
    // Feedback is optional, and a device may have no vibration motor.
    playback.catch(() => undefined);
  },
};
