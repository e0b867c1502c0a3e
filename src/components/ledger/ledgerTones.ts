import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme/colors';
import type { EntryType } from '@domain/contracts/ledger';
import type { BalanceStatus } from '@domain/ledger/balance';

export const BALANCE_TONES: Record<BalanceStatus, Tone> = {
  due: 'amber',
  advance: 'blue',
  settled: 'green',
};

export const ENTRY_TONES: Record<EntryType, Tone> = { credit: 'amber', payment: 'green' };

export const ENTRY_ICONS: Record<EntryType, IconName> = {
  credit: 'arrow-up',
  payment: 'arrow-down',
};
