import { useTranslation } from 'react-i18next';
import { Icon } from '../basics/Icon';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.fields.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      hideLabel
      onPage
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      prefix={<Icon name="search-outline" />}
      suffix={props.value !== '' && clearButton}
      {...props}
    />
  );
}
