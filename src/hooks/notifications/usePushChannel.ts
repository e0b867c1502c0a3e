import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { savePushToken } from '@/api/notifications';
import { NOTIFICATIONS_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import type { PushChannel, PushMessage } from '@/services/device/pushChannel';
import { useDevice } from '../useDevice';
import { useReadQueue } from './useReadQueue';

async function registerChannel(pushChannel: PushChannel) {
  const registration = await pushChannel.register();
  await savePushToken(registration.isPermissionGranted ? registration.pushToken : null);
  return registration;
}

/** Connects the device's push channel, if it has one, to the signed-in account. */
export function usePushChannel(): void {
  const { pushChannel } = useDevice();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { enqueueRead } = useReadQueue();

  // A query, so that a registration that fails offline is repeated on reconnect.
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: pushChannel ? () => registerChannel(pushChannel) : skipToken,
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });

  const handleOpen = useEffectEvent(({ id, transactionId }: PushMessage) => {
    // Any other notification stays unread, so that it stands out in the list.
    if (!transactionId) return navigation.navigate('Notifications');
    void enqueueRead(id);
    navigation.navigate('TransactionDetail', { transactionId });
  });

  useEffect(() => pushChannel?.onOpen((message) => handleOpen(message)), [pushChannel]);
  useEffect(
    () => pushChannel?.onMessage(() => void refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY)),
    [pushChannel, queryClient]
  );
}
