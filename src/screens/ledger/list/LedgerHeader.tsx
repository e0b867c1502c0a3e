import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BALANCE_TONES } from '@/components/ledger/ledgerTones';
import { HeaderButton, SummaryStrip, TabHeader, useIsKeyboardVisible } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatters } from '@/i18n/useFormatters';
import { getSyncSummary } from './ledgerListViewModel';

const UNKNOWN_FIGURE = '–';

export const LedgerHeader = memo(function LedgerHeader() {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const syncSummary = useLedgerStatus((status) => getSyncSummary(status, isOnline));
  const pendingCount = useLedgerStatus((status) => status.pendingCount);
  const { data: localTotals } = useLedgerTotals();
  const totals = localTotals?.hasDownloadedCustomers ? localTotals : undefined;

  return (
    <TabHeader
      title={t('ledger.list.title')}
      subtitle={t(`ledger.sync.${syncSummary}`, { count: pendingCount })}
      actions={
        <>
          <HeaderButton
            icon="cash-outline"
            label={t('ledger.list.collect')}
            onPress={() => navigation.navigate('Collect')}
          />
          <HeaderButton
            icon="person-add-outline"
            label={t('ledger.list.addCustomer')}
            onPress={() => navigation.navigate('CustomerForm')}
          />
        </>
      }
    >
      {/* On a small phone the keyboard leaves room for the totals or for the search results. */}
      {!(isKeyboardVisible && navigation.isFocused()) && (
        <SummaryStrip
          cells={[
            {
              label: t('ledger.list.totalReceivable'),
              value: totals ? formatTaka(totals.receivable) : UNKNOWN_FIGURE,
              color: BALANCE_TONES.due,
            },
            {
              label: t('ledger.list.totalAdvance'),
              value: totals ? formatTaka(totals.advance) : UNKNOWN_FIGURE,
              color: BALANCE_TONES.advance,
            },
            {
              label: t('ledger.list.dueCount'),
              value: totals
                ? t('ledger.list.personCount', { count: totals.dueCount })
                : UNKNOWN_FIGURE,
            },
          ]}
        />
      )}
    </TabHeader>
  );
});
