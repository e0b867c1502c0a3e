import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import type { DateRange } from '@domain/dates';
import type { Poisha } from '@domain/money';
import { getAmountAxis } from './amountAxis';
import { createChartLabels } from './chartLabels';
import { ReportCard } from './ReportCard';

export const CHART_HEIGHT = 200;

interface ChartCardProps<Key extends string> {
  title: string;
  range: DateRange;
  buckets: (DateRange & Record<Key, Poisha>)[];
  series: { key: Key; label: string; tone: Tone }[];
  onPressBar: (range: DateRange) => void;
  /** Shown below the chart. */
  children?: ReactNode;
}

export function ChartCard<Key extends string>({
  title,
  range,
  buckets,
  series,
  onPressBar,
  children,
}: ChartCardProps<Key>) {
  const { colors, tones, typography } = useTheme();
  const { formatDateRange, formatTaka } = useFormatters();
  const { caption, showsEveryLabel, formatBucket, formatTick } = createChartLabels(
    useLanguage(),
    range
  );
  const [width, setWidth] = useState(0);
  const [pressCount, setPressCount] = useState(0);

  const axis = getAmountAxis(buckets.flatMap((bucket) => series.map(({ key }) => bucket[key])));
  const bucketLabels = buckets.map(formatBucket);
  const bucketDescriptions = buckets.map((bucket) => {
    const amounts = series.map(({ key, label }) => `${label} ${formatTaka(bucket[key])}`);
    return `${formatDateRange(bucket)}: ${amounts.join(', ')}`;
  });

  function handleSelect({ dataIndex }: { dataIndex: number }) {
    const bucket = buckets[dataIndex];
    if (bucket) onPressBar({ from: bucket.from, to: bucket.to });
    setPressCount(pressCount + 1);
  }

  return (
    <ReportCard title={title} caption={caption}>
      <View
        style={styles.frame}
        // A hidden screen reports zero width.
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
      >
        {width > 0 && (
          <BarChart
            // The chart keeps the other bars dimmed after a tap, and has no prop that clears that.
            key={pressCount}
            accessibilityLabel={[title, ...bucketDescriptions].join('. ')}
            data={buckets}
            xKey="from"
            series={series.map(({ key, label, tone }) => ({
              yKey: key,
              label,
              color: tones[tone].solid,
            }))}
            width={width}
            height={CHART_HEIGHT}
            barRadius={3}
            yDomain={[0, axis.maximum]}
            yTickCount={axis.stepCount}
            labelStrategy={showsEveryLabel ? 'show' : 'auto'}
            legend={false}
            formatXLabel={(_date, index) => bucketLabels[index] ?? ''}
            formatYLabel={formatTick}
            interaction={{ mode: 'tap', onSelect: handleSelect }}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.border,
              mutedText: colors.textSecondary,
              typography: {
                fontFamily: typography.caption.fontFamily,
                axisLabelSize: typography.caption.fontSize,
              },
            }}
          />
        )}
      </View>
      {children}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the chart's own padding.
  frame: { height: CHART_HEIGHT, marginHorizontal: -12, marginVertical: -8 },
});
