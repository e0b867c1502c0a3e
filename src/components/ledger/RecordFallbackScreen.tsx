import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, PushedHeader, ScrollScreen, SkeletonRows } from '@/components/ui';

interface RecordFallbackScreenProps {
  title: string;
  missingMessage: string;
  query: Pick<UseQueryResult, 'status' | 'refetch'>;
}

/** Replaces the screen of a record that is loading, unreadable or deleted. */
export function RecordFallbackScreen({ title, missingMessage, query }: RecordFallbackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollScreen header={<PushedHeader title={title} />} offlineMessage={null}>
      {query.status === 'pending' && <SkeletonRows rowCount={2} />}
      {query.status === 'error' && <ErrorState onRetry={query.refetch} />}
      {query.status === 'success' && (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={missingMessage}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollScreen>
  );
}
