import { Platform, StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/ui';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { createStyles } from '@/theme/createStyles';

/**
 * Hides the app from the snapshot that iOS shows in its app switcher. Android takes its snapshot
 * before JavaScript can render, so `plugins/withRecentsScreenshotDisabled.js` handles it there.
 */
export function AppSwitcherCover() {
  const styles = useStyles();
  const isInForeground = useIsInForeground();
  if (isInForeground || Platform.OS !== 'ios') return null;

  return (
    <View testID="app-switcher-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header },
}));
