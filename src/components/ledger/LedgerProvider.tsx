import type { PropsWithChildren } from 'react';
import { RecoveryScreen } from '@/components/app/RecoveryScreen';
import { Screen } from '@/components/ui';
import { LedgerContext } from '@/hooks/ledger/useLedger';
import { useLedgerConnection } from '@/hooks/ledger/useLedgerConnection';
import { useLedgerQueryRefresh } from '@/hooks/ledger/useLedgerQueryRefresh';
import { useLedgerSync } from '@/hooks/ledger/useLedgerSync';

/** Renders `children` once the ledger is open, which needs no network. */
export function LedgerProvider({ children }: PropsWithChildren) {
  const { ledger, hasFailed, retryOpen } = useLedgerConnection();
  useLedgerQueryRefresh(ledger);
  useLedgerSync(ledger);

  if (hasFailed) return <RecoveryScreen cause="unreadableStorage" onRetry={retryOpen} />;
  if (!ledger) return <Screen />;
  return <LedgerContext value={ledger}>{children}</LedgerContext>;
}
