import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormatBalance } from '@/hooks/ledger/useFormatBalance';
import { useLedgerQuery } from '@/hooks/ledger/useLedgerQuery';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { parseContactPhone } from '@domain/phone';
import type { CustomerFormControl } from './customerFormModel';

interface DuplicateWarningProps {
  control: CustomerFormControl;
  /** The customer that the form saves, which is not a duplicate of itself. */
  customerId: string;
  actionLabel: string;
  onAction: (duplicate: StoredCustomer) => void;
}

export function DuplicateWarning({
  control,
  customerId,
  actionLabel,
  onAction,
}: DuplicateWarningProps) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const { data: duplicates } = useLedgerQuery(
    ['duplicates', customerId, name, phone],
    (ledger) => ledger.findLikelyDuplicates({ name, phone, excludedId: customerId }),
    { keepsPreviousData: true }
  );
  const duplicate = duplicates?.[0];
  if (!duplicate) return null;

  const hasSamePhone = duplicate.phone !== null && duplicate.phone === parseContactPhone(phone);
  return (
    <Banner
      tone="amber"
      title={t('ledger.customerForm.duplicate')}
      message={t(`ledger.customerForm.duplicateMessage.${hasSamePhone ? 'phone' : 'name'}`, {
        name: duplicate.name,
        balance: formatBalance(duplicate.balance),
      })}
      action={{ label: actionLabel, onPress: () => onAction(duplicate) }}
    />
  );
}
