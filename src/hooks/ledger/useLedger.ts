import { createContext, use } from 'react';
import type { Ledger } from '@/services/ledger/openLedger';

export const LedgerContext = createContext<Ledger | null>(null);

/** The signed-in account's open ledger. */
export function useLedger(): Ledger {
  const ledger = use(LedgerContext);
  if (!ledger) throw new Error('useLedger requires a LedgerProvider ancestor.');
  return ledger;
}
