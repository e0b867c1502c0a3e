import { type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme/createStyles';
import { SetFooterHeightContext } from '../overlays/ToastProvider';
import { useIsScreenFocused } from './useIsScreenFocused';

interface PinnedFooterProps {
  children: ReactNode;
}

export function PinnedFooter({ children }: PinnedFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsScreenFocused();
  const setFooterHeight = use(SetFooterHeightContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isScreenFocused) return;
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [isScreenFocused, height, setFooterHeight]);

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, borders }) => ({
  footer: {
    borderTopWidth: borders.hairline,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.pageGutter },
}));
