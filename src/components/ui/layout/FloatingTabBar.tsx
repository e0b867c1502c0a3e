import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';
import { MAX_COMPACT_FONT_SCALE, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useTabBarBottomOffset } from './tabBarLayout';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const ICON_SIZE = 22;

/** Reads each tab's `title` and `tabBarIcon` options. */
export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarBottomOffset();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const color = focused ? 'accent' : 'textSecondary';

          function selectTab() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={selectTab}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
              <Text
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ isDark, colors, spacing, radii, borders, sizes }) => ({
  // Covers the strip below the bar, where scrolling text would show cut in half.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  bar: {
    position: 'absolute',
    left: spacing.pageGutter,
    right: spacing.pageGutter,
    flexDirection: 'row',
    height: sizes.tabBar,
    borderRadius: radii.tabBar,
    // A shadow is invisible on the dark page.
    borderWidth: isDark ? borders.hairline : 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 16px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
