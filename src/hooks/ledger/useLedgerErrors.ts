import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { type LedgerErrorCode, toLedgerError } from '@/storage/ledger/LedgerError';
import { MAX_CUSTOMERS_PER_ACCOUNT, MAX_ENTRIES_PER_ACCOUNT } from '@domain/ledger/limits';

const LIMITS = { customerLimit: MAX_CUSTOMERS_PER_ACCOUNT, entryLimit: MAX_ENTRIES_PER_ACCOUNT };

export function useLedgerErrors() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getCodeMessage = (code: LedgerErrorCode): string => t(`ledger.errors.${code}`, LIMITS);
  const getErrorMessage = (error: unknown) => getCodeMessage(toLedgerError(error).code);

  function showErrorToast(error: unknown) {
    showToast({ message: getErrorMessage(error), isError: true });
  }

  return { getCodeMessage, getErrorMessage, showErrorToast };
}
