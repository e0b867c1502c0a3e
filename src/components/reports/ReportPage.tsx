import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { OfflineBanner, useListContentStyle, useRefreshControl } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';
import { type Figure, FigureGrid } from './FigureGrid';

interface ReportPageProps {
  figures: Figure[] | null;
  onRefresh: () => unknown;
  children: ReactNode;
}

/** The figures continue the header but scroll with the page, which leaves a small phone room. */
export function ReportPage({ figures, onRefresh, children }: ReportPageProps) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView tabIndex={0} refreshControl={refreshControl}>
      {figures && <FigureGrid figures={figures} />}
      <OfflineBanner />
      <View style={[contentStyle, styles.content]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { gap: spacing.md } }));
