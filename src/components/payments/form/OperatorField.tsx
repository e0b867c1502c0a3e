import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ChoiceGrid, FieldError, Icon, Text, Touchable } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import { createStyles } from '@/theme/createStyles';
import type { Operator } from '@domain/contracts/paymentCatalog';

interface OperatorFieldProps {
  operators: readonly Operator[];
  value: Operator | undefined;
  /** Expands the options, with an error, while no operator is selected. */
  isRequired: boolean;
  onChange: (code: string) => void;
}

/** The operator and plan type in one row, since detection usually makes the options unnecessary. */
export function OperatorField({ operators, value, isRequired, onChange }: OperatorFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [isChanging, setIsChanging] = useState(false);
  const isMissing = isRequired && !value;
  const isExpanded = isChanging || isMissing;
  const label = t('payments.recharge.operator');
  const planType = t('payments.recharge.prepaid');
  const operatorName = value?.localizedName[language];
  const color = value ? 'green' : 'textSecondary';

  function toggleOptions() {
    Keyboard.dismiss();
    setIsChanging(!isExpanded);
  }

  function selectOperator(code: string) {
    setIsChanging(false);
    onChange(code);
  }

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={[label, operatorName, planType].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={toggleOptions}
        style={[styles.row, value && styles.selectedRow]}
      >
        <Icon name="cellular-outline" color={color} />
        <Text variant="row" color={color} style={styles.name}>
          {operatorName ?? label}
        </Text>
        <Text variant="label" color={color}>
          {planType}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={color} />
      </Touchable>
      {isMissing && <FieldError message={t('payments.recharge.operatorRequired')} />}
      {isExpanded && (
        <ChoiceGrid
          label={label}
          options={operators.map(({ code, localizedName }) => ({
            value: code,
            label: localizedName[language],
          }))}
          value={value?.code}
          onChange={selectOperator}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders, sizes }) => ({
  field: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: borders.hairline,
    borderColor: colors.border,
  },
  selectedRow: { borderColor: tones.green.tint, backgroundColor: tones.green.tint },
  name: { flex: 1 },
}));
