import { useMemo } from 'react';
import { useLanguage } from '@/i18n/useLanguage';
import { createTransactionPresenter } from '@/services/transactions/transactionPresenter';

export function useTransactionPresenter() {
  const language = useLanguage();
  return useMemo(() => createTransactionPresenter(language), [language]);
}
