import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormPasswordField, Icon, Text } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';
import {
  checkPasswordRules,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  PASSWORD_RULES,
} from '@domain/credentials';
import type { NewPasswordValues } from './formSchemas';

const LENGTH_LIMITS = { minimum: MIN_PASSWORD_LENGTH, maximum: MAX_PASSWORD_LENGTH };

interface NewPasswordFieldsProps {
  label: string;
  autoFocus?: boolean;
  onSubmitEditing: () => unknown;
}

/** A new password, its rules as they are met, and its confirmation. Needs a `FormProvider`. */
export function NewPasswordFields({ label, autoFocus, onSubmitEditing }: NewPasswordFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, setFocus } = useFormContext<NewPasswordValues>();
  const ruleResults = checkPasswordRules(useWatch({ control, name: 'newPassword' }));

  return (
    <>
      <View style={styles.password}>
        <FormPasswordField
          control={control}
          name="newPassword"
          label={label}
          errorValues={LENGTH_LIMITS}
          autoFocus={autoFocus}
          autoComplete="new-password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <View role="list" style={styles.rules}>
          {PASSWORD_RULES.map((rule) => {
            const isMet = ruleResults[rule];
            const color = isMet ? 'accent' : 'textSecondary';
            const ruleText = t(`auth.passwordRules.${rule}`, LENGTH_LIMITS);
            return (
              <View
                key={rule}
                role="listitem"
                accessible
                aria-label={t(isMet ? 'auth.passwordRules.met' : 'auth.passwordRules.unmet', {
                  rule: ruleText,
                })}
                style={styles.rule}
              >
                <Icon
                  name={isMet ? 'checkmark-circle' : 'ellipse-outline'}
                  size={16}
                  color={color}
                />
                <Text variant="caption" color={color}>
                  {ruleText}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
      <FormPasswordField
        control={control}
        name="confirmation"
        label={t('auth.fields.confirmation')}
        autoComplete="new-password"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  password: { gap: spacing.sm },
  rules: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
