import { useLanguage } from '@/i18n/useLanguage';
import { buildReceiptDocument } from '@/services/documents/receiptDocument';
import type { Transaction } from '@domain/contracts/transactions';
import { useBuildReceipt } from '../transactions/useBuildReceipt';
import { useAccount } from '../useAccount';
import { useSharePdf } from './useSharePdf';

export function useShareReceipt(transaction: Transaction) {
  const account = useAccount();
  const language = useLanguage();
  const sharePdf = useSharePdf();
  const buildReceipt = useBuildReceipt();
  return () =>
    sharePdf(buildReceiptDocument(transaction, buildReceipt(transaction), account, language));
}
