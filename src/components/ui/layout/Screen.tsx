import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/useTheme';
import { OfflineBanner } from '../states/OfflineBanner';
import { PinnedFooter } from './PinnedFooter';
import { useTabBarClearance } from './tabBarLayout';

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: 'page' | 'card';
  /** Replaces the offline banner's text; null hides the banner. */
  offlineMessage?: string | null;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  background = 'page',
  offlineMessage,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useTabBarClearance() > 0;
  const paddingBottom = footer || isInsideTabs ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors[background], paddingBottom }]}>
      {/* Green even without a header, because the status bar's content is always light. */}
      <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>{header}</View>
      {offlineMessage !== null && <OfflineBanner message={offlineMessage} />}
      <View style={styles.fill}>{children}</View>
      {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
