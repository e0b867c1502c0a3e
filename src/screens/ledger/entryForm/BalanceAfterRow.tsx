import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BALANCE_TONES } from '@/components/ledger/ledgerTones';
import { DetailRow } from '@/components/ui';
import { useFormatBalance } from '@/hooks/ledger/useFormatBalance';
import { getBalanceStatus } from '@domain/ledger/balance';
import type { Poisha } from '@domain/money';
import { type EntryFormControl, getBalanceAfter } from './entryFormModel';

interface BalanceAfterRowProps {
  control: EntryFormControl;
  balanceBefore: Poisha;
}

export function BalanceAfterRow({ control, balanceBefore }: BalanceAfterRowProps) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const [type, amountText] = useWatch({ control, name: ['type', 'amount'] });
  const balanceAfter = getBalanceAfter(balanceBefore, type, amountText);

  return (
    <DetailRow
      label={t('ledger.entryForm.balanceAfter')}
      value={formatBalance(balanceAfter)}
      valueColor={BALANCE_TONES[getBalanceStatus(balanceAfter)]}
    />
  );
}
