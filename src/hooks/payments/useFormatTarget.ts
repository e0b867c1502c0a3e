import { useFormatters } from '@/i18n/useFormatters';
import type { Payee } from '@domain/contracts/payees';

/** A bill identifier keeps its Latin characters, as printed on the bill. */
export function useFormatTarget() {
  const { formatPhone } = useFormatters();
  return ({ kind, target }: Pick<Payee, 'kind' | 'target'>) =>
    kind === 'recharge' ? formatPhone(target) : target;
}
