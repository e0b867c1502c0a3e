import { useLanguage } from '@/i18n/useLanguage';
import { buildReceiptDocument } from '@/services/documents/receiptDocument';
import type { Transaction } from '@domain/contracts/transactions';
import { useAccount } from '../useAccount';
import { useSharePdf } from './useSharePdf';

export function useShareReceipt() {
  const account = useAccount();
  const language = useLanguage();
  const sharePdf = useSharePdf();
  return (transaction: Transaction) =>
    sharePdf(buildReceiptDocument(transaction, account, language));
}
