import { useFormatters } from '@/i18n/useFormatters';
import type { Transaction } from '@domain/contracts/transactions';

/** A bill identifier keeps its Latin characters, as printed on the bill. */
export function useFormatTarget() {
  const { formatPhone } = useFormatters();
  return ({ kind, target }: Pick<Transaction, 'kind' | 'target'>) =>
    kind === 'recharge' ? formatPhone(target) : target;
}
