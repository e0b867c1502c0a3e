import { LiveUpdates } from '@/components/app/LiveUpdates';
import { FilteredHistoryScreen } from '@/screens/history/FilteredHistoryScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { TransactionDetailScreen } from '@/screens/history/TransactionDetailScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { Stack, Tab } from '../navigators';
import type { FeatureGroup } from '../types';

export const homeGroup: FeatureGroup = {
  Provider: LiveUpdates,
  tabs: {
    Home: <Tab.Screen name="Home" component={HomeScreen} />,
    History: <Tab.Screen name="History" component={HistoryScreen} />,
  },
  screens: (
    <>
      <Stack.Screen name="FilteredHistory" component={FilteredHistoryScreen} />
      <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
    </>
  ),
};
