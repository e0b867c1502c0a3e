import type { IconName } from '@/components/ui';
import { STATUS_TONES } from '@/services/transactions/receipt';
import type { Tone } from '@/theme/colors';
import type { BillCategory } from '@domain/contracts/paymentCatalog';
import type {
  Transaction,
  TransactionKind,
  TransactionStatus,
} from '@domain/contracts/transactions';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const KIND_APPEARANCE: Record<TransactionKind, Appearance> = {
  recharge: { icon: 'phone-portrait-outline', tone: 'green' },
  bill: { icon: 'receipt-outline', tone: 'amber' },
  topup: { icon: 'wallet-outline', tone: 'blue' },
};

export const BILL_CATEGORY_APPEARANCE: Record<BillCategory, Appearance> = {
  electricity: { icon: 'flash-outline', tone: 'amber' },
  gas: { icon: 'flame-outline', tone: 'red' },
  water: { icon: 'water-outline', tone: 'blue' },
  internet: { icon: 'wifi-outline', tone: 'green' },
};

export const STATUS_APPEARANCE: Record<TransactionStatus, Appearance> = {
  initiated: { icon: 'hourglass-outline', tone: STATUS_TONES.initiated },
  pending: { icon: 'time-outline', tone: STATUS_TONES.pending },
  success: { icon: 'checkmark', tone: STATUS_TONES.success },
  failed: { icon: 'close', tone: STATUS_TONES.failed },
  refunded: { icon: 'arrow-undo-outline', tone: STATUS_TONES.refunded },
};

export function getTransactionAppearance({
  kind,
  billCategory,
}: Pick<Transaction, 'kind' | 'billCategory'>): Appearance {
  return billCategory ? BILL_CATEGORY_APPEARANCE[billCategory] : KIND_APPEARANCE[kind];
}
