import { Card, Skeleton, SkeletonRows } from '@/components/ui';
import { CHART_HEIGHT } from './ChartCard';

export function ReportSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="55%" height={18} />
        <Skeleton height={CHART_HEIGHT} />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  );
}
