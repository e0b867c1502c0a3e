import { useLanguage } from '@/i18n/useLanguage';
import { buildReceipt } from '@/services/transactions/receipt';
import type { Transaction } from '@domain/contracts/transactions';
import { useBillers } from '../payments/useCatalog';

/** Returns a function that builds a receipt, labelled as the payment's form was. */
export function useBuildReceipt() {
  const language = useLanguage();
  const { data: billers = [] } = useBillers();

  return (transaction: Transaction) => {
    const { kind, operatorOrBiller } = transaction;
    const biller = billers.find(({ code }) => kind === 'bill' && code === operatorOrBiller);
    return buildReceipt(transaction, language, biller?.accountLabel);
  };
}
