import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../types';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    const playback =
      feedback === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[feedback]);
    // Feedback is optional, and a device may have no vibration motor.
    playback.catch(() => undefined);
  },
};
