import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import type { HomeStackParams, HomeTabParams } from './params/home';
import type { LedgerStackParams, LedgerTabParams } from './params/ledger';
import type { PaymentsStackParams } from './params/payments';
import type { ReportsStackParams, ReportsTabParams } from './params/reports';
import type { SettingsStackParams, SettingsTabParams } from './params/settings';

export type TabParams = HomeTabParams & LedgerTabParams & ReportsTabParams & SettingsTabParams;

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & HomeStackParams &
  LedgerStackParams &
  PaymentsStackParams &
  ReportsStackParams &
  SettingsStackParams;

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;

/** What one feature adds to the signed-in app. */
export interface FeatureGroup {
  /** `Tab.Screen` elements by tab name. */
  tabs?: Partial<Record<keyof TabParams, ReactElement>>;
  /** A fragment of `Stack.Screen` elements, pushed over the tabs. */
  screens?: ReactElement;
  /** Wraps every screen, sheet and dialog. Mounted once per signed-in account. */
  Provider?: ComponentType<PropsWithChildren>;
}
