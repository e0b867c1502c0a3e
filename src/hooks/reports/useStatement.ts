import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import { getPeriodRange, type Period } from '@/services/reports/periods';
import { runReportQuery } from '@/services/reports/runReportQuery';
import { buildStatement } from '@/services/statements/buildStatement';
import type { StatementRequest } from '@/services/statements/statementMarkup';
import { findCustomer } from '@/storage/ledger/customerQueries';
import { getAllTimeRange, getStatementSummary } from '@/storage/reports/statementQueries';
import type { CalendarDate } from '@domain/dates';
import { useSharePdf } from '../documents/useSharePdf';
import { useLedger } from '../ledger/useLedger';
import { useAccount } from '../useAccount';
import { useDevice } from '../useDevice';
import { useReportQuery } from './useReportQuery';

export type StatementPeriod = Period | 'allTime';

/** `data` is null if the customer has been deleted. */
export function useStatementPreview(
  customerId: string,
  period: StatementPeriod,
  today: CalendarDate
) {
  return useReportQuery(['statement', customerId, period, today], async (executor) => {
    const customer = await findCustomer(executor, customerId);
    if (!customer) return null;
    const range =
      period === 'allTime'
        ? await getAllTimeRange(executor, customerId, today)
        : getPeriodRange(period, today);
    return { customer, range, summary: await getStatementSummary(executor, { customerId, range }) };
  });
}

export function useShareStatement() {
  const { t } = useTranslation();
  const language = useLanguage();
  const sender = useAccount();
  const ledger = useLedger();
  const { crashReporter } = useDevice();
  const { showToast } = useToast();
  const sharePdf = useSharePdf();
  const [progress, setProgress] = useState<number | null>(null);

  async function shareStatement({ customer, range }: Pick<StatementRequest, 'customer' | 'range'>) {
    const request = { customer, range, sender, language, today: ledger.getToday() };
    try {
      await sharePdf(
        await runReportQuery(ledger, (executor) => buildStatement(executor, request, setProgress))
      );
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('receipts.shareFailed'), isError: true });
    } finally {
      setProgress(null);
    }
  }

  return { shareStatement, progress };
}
