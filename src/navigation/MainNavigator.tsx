import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar, Icon } from '@/components/ui';
import { FEATURE_GROUPS } from './featureGroups';
import { Stack, Tab } from './navigators';

const TAB_NAMES = ['Home', 'Ledger', 'History', 'Reports', 'Settings'] as const;
const TAB_ICONS = {
  Home: 'home',
  Ledger: 'book',
  History: 'time',
  Reports: 'bar-chart',
  Settings: 'settings',
} as const;

function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`settings.tabs.${route.name}`),
        tabBarIcon: ({ focused, size }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            color={focused ? 'accent' : 'textSecondary'}
            size={size}
          />
        ),
      })}
    >
      {TAB_NAMES.map((name) => (
        <Fragment key={name}>
          {FEATURE_GROUPS.find(({ tabs }) => tabs?.[name])?.tabs?.[name]}
        </Fragment>
      ))}
    </Tab.Navigator>
  );
}

/** Memoised so that a change of balance or connectivity does not re-render the navigators. */
export const MainNavigator = memo(function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {FEATURE_GROUPS.map(({ screens }, index) => (
        <Fragment key={index}>{screens}</Fragment>
      ))}
    </Stack.Navigator>
  );
});
