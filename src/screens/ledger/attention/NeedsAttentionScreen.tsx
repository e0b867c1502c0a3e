import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, PushedHeader, Screen, useListContentStyle } from '@/components/ui';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import type { StackScreenProps } from '@/navigation/types';
import { RejectedChangeCard } from './RejectedChangeCard';

export function NeedsAttentionScreen({ navigation }: StackScreenProps<'NeedsAttention'>) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const changes = useLedgerStatus((status) => status.rejectedChanges);
  const hasChanges = changes.length > 0;

  return (
    <Screen
      header={
        <PushedHeader
          title={t('ledger.attention.title')}
          subtitle={hasChanges ? t('ledger.attention.count', { count: changes.length }) : undefined}
        />
      }
    >
      {hasChanges ? (
        <FlashList
          data={changes}
          keyExtractor={({ record }) => record.id}
          // The key keeps a recycled card's open dialog from applying to another change.
          renderItem={({ item }) => <RejectedChangeCard key={item.record.id} change={item} />}
          ListHeaderComponent={<Banner message={t('ledger.attention.explanation')} />}
          contentContainerStyle={contentStyle}
        />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title={t('ledger.attention.empty')}
          hint={t('ledger.attention.emptyHint')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
