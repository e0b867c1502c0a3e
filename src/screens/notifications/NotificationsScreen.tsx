import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslation } from 'react-i18next';
import { DayGroupedList } from '@/components/lists/DayGroupedList';
import { formatUnreadCount } from '@/components/notifications/formatUnreadCount';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button, EmptyState, PushedHeader, Screen } from '@/components/ui';
import { useMarkAllRead } from '@/hooks/notifications/useMarkAllRead';
import { useNotificationList } from '@/hooks/notifications/useNotifications';
import { useReadQueue } from '@/hooks/notifications/useReadQueue';
import type { StackScreenProps } from '@/navigation/types';
import type { AppNotification } from '@domain/contracts/notifications';

export function NotificationsScreen({ navigation }: StackScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const list = useNotificationList();
  const { enqueueRead } = useReadQueue();
  const markAllRead = useMarkAllRead();
  const unreadCount = list.data?.pages[0]?.unreadCount ?? 0;
  const summary = unreadCount > 0 ? formatUnreadCount(unreadCount, t) : t('notifications.allRead');

  function openNotification(notification: AppNotification) {
    const { id, read, transactionId } = notification;
    if (!read) void enqueueRead(id);

    if (transactionId !== null) {
      navigation.navigate('TransactionDetail', { transactionId });
    } else if (notification.kind === 'newDevice') {
      navigation.navigate('TrustedDevices');
    } else if (notification.kind === 'customerDeletedWithBalance') {
      const { name, phone, balance } = notification.params;
      navigation.navigate('CustomerForm', {
        name,
        phone: phone ?? undefined,
        openingBalance: balance,
      });
    }
  }

  const handleMarkAllRead = () => markAllRead().catch(showErrorToast);

  return (
    <Screen
      offlineMessage={t('notifications.offline')}
      header={
        <PushedHeader
          title={t('notifications.title')}
          subtitle={list.data && summary}
          actions={
            unreadCount > 0 && (
              <Button
                variant="onHeader"
                size="small"
                label={t('notifications.markAllRead')}
                onPress={handleMarkAllRead}
              />
            )
          }
        />
      }
    >
      <DayGroupedList
        query={list}
        onRefresh={() => list.refetch()}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            hint={t('notifications.empty.hint')}
          />
        }
      />
    </Screen>
  );
}
