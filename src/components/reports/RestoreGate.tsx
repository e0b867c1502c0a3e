import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RestoreProgress } from '@/components/ledger/RestoreProgress';
import { EmptyState, useListContentStyle } from '@/components/ui';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';

interface RestoreGateProps {
  children: ReactNode;
}

/** Shown until every entry is on the phone, since sums would be wrong before then. */
export function RestoreNotice() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="hourglass-outline"
        tone="blue"
        title={t('reports.restoring')}
        hint={t('reports.restoringHint')}
      />
      <RestoreProgress />
    </>
  );
}

/** Replaces a full-screen list with the notice during a restore. */
export function RestoreGate({ children }: RestoreGateProps) {
  const contentStyle = useListContentStyle();
  const isRestoring = useLedgerStatus((status) => status.isRestoring);
  if (!isRestoring) return children;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
      <RestoreNotice />
    </ScrollView>
  );
}
