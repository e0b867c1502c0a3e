import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toPhoneFieldText } from '@/components/payments/form/paymentFields';
import { Chip, ChipRow, FormPhoneField, IconButton, useToast } from '@/components/ui';
import type { Recipient } from '@/hooks/payments/useRecipient';
import { useAccount } from '@/hooks/useAccount';
import { type PickedContact, useContactPicker } from '@/hooks/useContactPicker';
import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { suggestNumbers } from '@/services/payments/recipientLookup';
import { createStyles } from '@/theme/createStyles';
import { toDhakaDate } from '@domain/dates';
import { parseMobileNumber } from '@domain/phone';

interface RecipientFieldProps {
  recipient: Recipient;
  autoFocus: boolean;
}

/** The `phone` field of the surrounding form, with paste, contacts and suggestions. */
export function RecipientField({ recipient, autoFocus }: RecipientFieldProps) {
  const { t } = useTranslation();
  const { formatPhone, formatTaka, formatRelativeDay } = useFormatters();
  const language = useLanguage();
  const styles = useStyles();
  const { showToast } = useToast();
  const { clipboard } = useDevice();
  const account = useAccount();
  const { control, setValue, setFocus } = useFormContext<{ phone: string; amount: string }>();
  const phoneInput = useWatch({ control, name: 'phone' });
  const { pickContact, contactPickerOverlays } = useContactPicker(applyContact, parseMobileNumber);

  function fillNumber(phone: string) {
    setValue('phone', toPhoneFieldText(phone, language), { shouldValidate: true });
    setFocus('amount');
  }

  function applyContact(contact: PickedContact) {
    if (contact.phone === null) {
      showToast({ message: t('payments.recharge.contactHasNoMobile'), isError: true });
      return;
    }
    recipient.setContact(contact);
    fillNumber(contact.phone);
  }

  async function pasteNumber() {
    // Reading rejects if the user declines the system's paste prompt.
    const phone = parseMobileNumber(await clipboard.readText().catch(() => ''));
    if (phone) fillNumber(phone);
    else showToast({ message: t('payments.recharge.nothingToPaste'), isError: true });
  }

  const { name, lastRecharge, sources } = recipient;
  const ownNumber = { phone: account.phone, name: t('payments.recharge.myNumber') };
  const suggestions = suggestNumbers(phoneInput, ownNumber, sources);
  const lastRechargeText =
    lastRecharge &&
    t('payments.recharge.lastRecharge', {
      amount: formatTaka(lastRecharge.amount),
      day: formatRelativeDay(toDhakaDate(lastRecharge.at)),
    });

  return (
    <View>
      <FormPhoneField
        control={control}
        name="phone"
        label={t('payments.recharge.number')}
        hint={[name, lastRechargeText].filter(Boolean).join(' · ')}
        autoFocus={autoFocus}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('amount')}
        suffix={
          <IconButton
            icon="people-outline"
            variant="accent"
            label={t('payments.recharge.pickContact')}
            onPress={pickContact}
          />
        }
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow scrollable>
            {phoneInput === '' && (
              <Chip
                icon="clipboard-outline"
                label={t('payments.recharge.paste')}
                onPress={pasteNumber}
              />
            )}
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.phone}
                icon={suggestion.name ? 'person-outline' : 'time-outline'}
                label={suggestion.name ?? formatPhone(suggestion.phone)}
                onPress={() => fillNumber(suggestion.phone)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {contactPickerOverlays}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  suggestions: { marginTop: spacing.xs, marginBottom: -spacing.xs },
}));
