import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BILL_CATEGORY_APPEARANCE } from '@/components/transactions/transactionAppearance';
import { IconTile, ListRow } from '@/components/ui';
import { useBillers } from '@/hooks/payments/useCatalog';
import { usePayPayee } from '@/hooks/payments/useRepeatPayment';
import { useLanguage } from '@/i18n/useLanguage';
import type { Payee } from '@domain/contracts/payees';
import { getSavedBillStatus } from './payeeViewModel';

const STATUS_TONES = { pending: 'amber', unpaid: 'amber', paid: 'green' } as const;

interface SavedBillRowProps {
  payee: Payee;
  disabled?: boolean;
  trailing?: ReactNode;
}

export function SavedBillRow({ payee, disabled, trailing }: SavedBillRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const payPayee = usePayPayee();
  const biller = useBillers().data?.find(({ code }) => code === payee.operatorOrBiller);
  const status = biller && getSavedBillStatus(payee, biller.prepaid);
  // Beside a trailing button there is no room for the biller and the account on one line.
  const separator = trailing ? '\n' : ' · ';

  return (
    <ListRow
      leading={payee.billCategory && <IconTile {...BILL_CATEGORY_APPEARANCE[payee.billCategory]} />}
      title={payee.nickname}
      subtitle={[payee.operatorOrBillerName[language], payee.target].join(separator)}
      valueCaption={status ? t('payees.thisMonth') : undefined}
      badge={
        status ? { label: t(`payees.status.${status}`), tone: STATUS_TONES[status] } : undefined
      }
      hasChevron={!status && !trailing && !disabled}
      trailing={trailing}
      onPress={disabled ? undefined : () => payPayee(payee)}
    />
  );
}
