import { PermissionsAndroid, Platform } from 'react-native';
// The library requires lodash without declaring it, so dev/package.json does.
import { type Notification, Notifications } from 'react-native-notifications';
import { z } from 'zod';
import type { NotificationDisplay } from './pollingPushChannel';

const ANDROID_CHANNEL_ID = 'account';
const ANDROID_IMPORTANCE_HIGH = 4;
/** Android 13. Earlier versions have no notification permission to request. */
const MIN_PERMISSION_API_LEVEL = 33;

const payloadSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  transactionId: z.string().nullish(),
});

/** One tap can be reported both as an event and as the launch notification. */
let lastOpenedId: string | null = null;

async function requestAndroidPermission(): Promise<boolean> {
  Notifications.setNotificationChannel({
    channelId: ANDROID_CHANNEL_ID,
    name: 'Payments and account',
    importance: ANDROID_IMPORTANCE_HIGH,
  });
  if (Number(Platform.Version) >= MIN_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
  // On Android this is `areNotificationsEnabled`, and involves no push service.
  return Notifications.isRegisteredForRemoteNotifications();
}

/** The library reports no grant without an APNs token, so this does not wait for the prompt. */
async function requestIosPermission(): Promise<boolean> {
  Notifications.ios.registerRemoteNotifications();
  return (await Notifications.ios.checkPermissions()).alert;
}

export const phoneDisplay: NotificationDisplay = {
  requestPermission: Platform.OS === 'android' ? requestAndroidPermission : requestIosPermission,

  showMessage(message) {
    // The native side reads flat keys, whereas the declared class nests them under `payload`.
    const payload: object = { ...message, android_channel_id: ANDROID_CHANNEL_ID };
    Notifications.postLocalNotification(payload as Notification);
  },

  onOpen(listener) {
    function handleOpen(notification: Notification | undefined) {
      const message = payloadSchema.safeParse(notification?.payload).data;
      if (!message || message.id === lastOpenedId) return;
      lastOpenedId = message.id;
      listener(message);
    }

    // From Android 12, a tap recreates the activity and arrives as the launch notification.
    void Notifications.getInitialNotification().then(handleOpen);
    const subscriptions = [
      Notifications.events().registerNotificationOpened((notification, complete) => {
        handleOpen(notification);
        complete();
      }),
      // iOS shows a notification in the foreground only if the app asks for it here.
      Notifications.events().registerNotificationReceivedForeground((_notification, complete) =>
        complete({ alert: true, sound: true, badge: false })
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
