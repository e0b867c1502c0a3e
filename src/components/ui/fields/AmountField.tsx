import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends TextFieldProps {
  /** Adds a plus key, which the decimal keypad lacks. */
  allowSum?: boolean;
}

export function AmountField({ allowSum, large = true, ref, ...props }: AmountFieldProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const [input, setInput] = useState<TextInput | null>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input, [input]);

  function appendPlus() {
    if (props.value !== '' && !props.value.endsWith('+')) props.onChangeText(`${props.value}+`);
    input?.focus();
  }

  return (
    <TextField
      ref={setInput}
      large={large}
      inputMode="decimal"
      autoComplete="off"
      placeholder={formatDigits(0)}
      prefix={
        <Text aria-hidden variant={large ? 'figure' : 'input'} color="accent">
          {t('common.fields.takaSign')}
        </Text>
      }
      suffix={
        allowSum && (
          <IconButton
            icon="add"
            variant="tinted"
            label={t('common.fields.addTerm')}
            onPress={appendPlus}
          />
        )
      }
      {...props}
    />
  );
}
