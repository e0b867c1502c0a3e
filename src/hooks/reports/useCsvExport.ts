import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors/ApiError';
import { WALLET_QUERY_KEY } from '@/api/queryKeys';
import { fetchHistoryTotals, fetchTransactionPage } from '@/api/transactions';
import { useToast } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import { exportBalances, exportEntries } from '@/services/exports/ledgerExports';
import { streamExport } from '@/services/exports/streamExport';
import { exportTransactions } from '@/services/exports/transactionExport';
import { useLedger } from '../ledger/useLedger';
import { useDevice } from '../useDevice';
import { useErrorMessage } from '../useErrorMessage';

/** A page must arrive within the request timeout on a slow mobile connection. */
const TRANSACTIONS_PER_PAGE = 300;

export type ExportKind = 'entries' | 'balances' | 'transactions';

interface RunningExport {
  kind: ExportKind;
  exportedCount: number;
}

export function useTransactionCount(): number | undefined {
  return useQuery({
    queryKey: [...WALLET_QUERY_KEY, 'transactionCount'],
    queryFn: async ({ signal }) => (await fetchHistoryTotals({}, signal)).transactionCount,
  }).data;
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useCsvExport() {
  const { t } = useTranslation();
  const language = useLanguage();
  const ledger = useLedger();
  const { documents, crashReporter } = useDevice();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [runningExport, setRunningExport] = useState<RunningExport | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createChunks(kind: ExportKind, signal: AbortSignal) {
    if (kind === 'entries') return exportEntries(ledger, language);
    if (kind === 'balances') return exportBalances(ledger, language);
    return exportTransactions(
      (cursor) => fetchTransactionPage({}, { cursor, limit: TRANSACTIONS_PER_PAGE, signal }),
      language
    );
  }

  function showFailure(error: unknown) {
    const isRequestError = error instanceof ApiError;
    if (!isRequestError) crashReporter.reportError(error);
    showToast({
      message: isRequestError ? getErrorMessage(error) : t('statements.export.failed'),
      isError: true,
    });
  }

  async function startExport(kind: ExportKind) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (exportedCount: number) => setRunningExport({ kind, exportedCount });
    onProgress(0);
    try {
      await documents.shareTextFile({
        fileName: `doel-khata-${kind}-${ledger.getToday()}.csv`,
        mimeType: 'text/csv',
        chunks: streamExport(createChunks(kind, signal), { signal, onProgress }),
      });
    } catch (error) {
      if (!signal.aborted) showFailure(error);
    } finally {
      setRunningExport(null);
    }
  }

  return { runningExport, startExport, cancelExport: () => controllerRef.current?.abort() };
}
