import type { NotificationPage, UnreadCount } from '@domain/contracts/notifications';
import { apiClient, getJson, postJson } from './client';

export const fetchNotificationPage = (cursor: string | null, signal?: AbortSignal) =>
  getJson<NotificationPage>('/notifications', { params: { cursor }, signal });

export const fetchUnreadCount = (signal: AbortSignal) =>
  getJson<UnreadCount>('/notifications/unread-count', { signal });

export const markNotificationRead = (notificationId: string) =>
  postJson<UnreadCount>(`/notifications/${notificationId}/read`);

export const markAllNotificationsRead = () => postJson<UnreadCount>('/notifications/read-all');

export async function savePushToken(pushToken: string | null): Promise<void> {
  await apiClient.put('/account/push-token', { pushToken });
}
