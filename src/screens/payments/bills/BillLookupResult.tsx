import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors/ApiError';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import { Banner, SkeletonRows } from '@/components/ui';
import type { BillLookup } from '@/hooks/payments/useBillLookup';
import { BillCard, type BillCardProps } from './BillCard';

const LOOKUP_NOTICES = [
  { code: 'bill_already_paid', tone: 'green' },
  { code: 'no_bill_due', tone: 'green' },
  { code: 'bill_pending', tone: 'amber' },
  { code: 'biller_unavailable', tone: 'amber' },
  { code: 'unknown_bill_account', tone: 'red' },
] as const;

interface BillLookupResultProps extends Omit<BillCardProps, 'bill'> {
  lookup: BillLookup;
}

export function BillLookupResult({ lookup, ...cardProps }: BillLookupResultProps) {
  const { t } = useTranslation();
  const { bill, error, isLoading, submitLookup } = lookup;
  const notice = LOOKUP_NOTICES.find(({ code }) => code === getErrorCode(error));

  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (bill) return <BillCard bill={bill} {...cardProps} />;
  if (!notice) return <RequestErrorBanner error={error} onRetry={submitLookup} />;
  return (
    <Banner
      tone={notice.tone}
      title={t(`payments.bill.lookup.${notice.code}.title`)}
      message={t(`payments.bill.lookup.${notice.code}.message`)}
      announcement={t(`payments.bill.lookup.${notice.code}.title`)}
    />
  );
}
