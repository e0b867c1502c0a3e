import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useListContentStyle, useRefreshControl } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';

interface ReportPageProps {
  onRefresh: () => unknown;
  children: ReactNode;
}

/** Each section scrolls and refreshes by itself, under one header that stays mounted. */
export function ReportPage({ onRefresh, children }: ReportPageProps) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { gap: spacing.md } }));
