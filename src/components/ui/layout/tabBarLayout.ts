import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/theme/metrics';

export function useTabBarBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm);
}

/** Distance from the bottom of the screen to the top of the tab bar; 0 outside the tabs. */
export function useTabBarClearance(): number {
  const bottomOffset = useTabBarBottomOffset();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? bottomOffset + sizes.tabBar : 0;
}
