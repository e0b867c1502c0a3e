import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParams, TabParams } from './types';

export const Stack = createNativeStackNavigator<RootStackParams>();
export const Tab = createBottomTabNavigator<TabParams>();

type RootStackNavigator = typeof Stack;

declare module '@react-navigation/core' {
  // Declaration merging types `useNavigation()` across the app.
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackNavigator {}
}
