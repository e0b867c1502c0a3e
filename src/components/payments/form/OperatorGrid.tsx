import { useTranslation } from 'react-i18next';
import { ChoiceGrid } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import type { Operator } from '@domain/contracts/paymentCatalog';

interface OperatorGridProps {
  operators: readonly Operator[];
  value: string | undefined;
  /** Shows an error while no operator is selected. */
  isRequired: boolean;
  onChange: (code: string) => void;
}

export function OperatorGrid({ operators, value, isRequired, onChange }: OperatorGridProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChoiceGrid
      showLabel
      label={t('payments.recharge.operator')}
      columnCount={3}
      options={operators.map(({ code, localizedName }) => ({
        value: code,
        label: localizedName[language],
      }))}
      value={value}
      onChange={onChange}
      error={isRequired && !value ? t('payments.recharge.operatorRequired') : undefined}
    />
  );
}
