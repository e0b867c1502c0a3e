import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Screen, type ScreenProps } from './Screen';
import { useListContentStyle } from './useListContentStyle';
import { useRefreshControl } from './useRefreshControl';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A page of cards or a form. */
export function ScrollScreen({ onRefresh, contentStyle, children, ...props }: ScrollScreenProps) {
  const styles = useStyles();
  const listContentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const { contentRef, scrollViewProps } = useScrollToFocusedInput();

  return (
    <Screen {...props}>
      <ScrollView
        {...scrollViewProps}
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} style={[listContentStyle, styles.content, contentStyle]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md },
}));
