import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Screen, type ScreenProps } from './Screen';
import { useListContentStyle } from './useListContentStyle';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A page of cards or a form. */
export function ScrollScreen({ onRefresh, contentStyle, children, ...props }: ScrollScreenProps) {
  const styles = useStyles();
  const listContentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <Screen {...props}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[listContentStyle, styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md },
}));
