import { useMemo } from 'react';
import { spacing } from '@/theme/metrics';
import { useTabBarClearance } from './tabBarLayout';

/** The `contentContainerStyle` of a page's list: the gutters, and room for the tab bar. */
export function useListContentStyle() {
  const tabBarClearance = useTabBarClearance();
  return useMemo(
    () => ({
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.pageGutter,
      paddingBottom: spacing.lg + tabBarClearance,
    }),
    [tabBarClearance]
  );
}
