import type { PushMessage } from '@/services/device/pushChannel';
import { showSystemBanner } from '../frame/SystemBanner';
import { switches } from '../switches';
import type { NotificationDisplay } from './pollingPushChannel';

const openListeners = new Set<(message: PushMessage) => void>();

const isPermissionGranted = () => !switches.getValue().isNotificationsDenied;

export const browserDisplay: NotificationDisplay = {
  requestPermission: async () => isPermissionGranted(),

  showMessage(message) {
    if (!isPermissionGranted()) return;
    showSystemBanner({
      ...message,
      onPress: () => openListeners.forEach((listener) => listener(message)),
    });
  },

  onOpen(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};
