import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { ProfileHeader } from '@/components/settings/ProfileHeader';
import { SignOutDialog } from '@/components/settings/SignOutDialog';
import { SupportRows } from '@/components/settings/SupportRows';
import { RowGroup, ScrollScreen, SettingsRow, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/i18n/useFormatters';
import type { TabScreenProps } from '@/navigation/types';
import type { User } from '@domain/contracts/accounts';
import { toDhakaDate } from '@domain/dates';

const PIN_STATUS_TONES = { on: 'green', notSet: 'amber', disabled: 'red' } as const;

function getPinStatus({ pinSet, pinDisabled }: User): keyof typeof PIN_STATUS_TONES {
  if (!pinSet) return 'notSet';
  return pinDisabled ? 'disabled' : 'on';
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { formatDigits, formatMediumDate } = useFormatters();
  const account = useAccount();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const pinStatus = getPinStatus(account);

  return (
    <ScrollScreen header={<ProfileHeader />}>
      <RowGroup title={t('settings.groups.account')}>
        <SettingsRow
          icon="person-outline"
          tone="green"
          label={t('settings.profile.title')}
          detail={t('settings.profile.detail')}
          onPress={() => navigation.navigate('Profile')}
        />
        <SettingsRow
          icon="storefront-outline"
          tone="amber"
          label={t('settings.shop.title')}
          detail={account.shopName ?? t('settings.shop.detail')}
          onPress={() => navigation.navigate('ShopDetails')}
        />
        <SettingsRow
          icon="star-outline"
          tone="green"
          label={t('settings.savedPayees.label')}
          detail={t('settings.savedPayees.detail')}
          onPress={() => navigation.navigate('SavedPayees')}
        />
        <LanguageRow />
      </RowGroup>

      <RowGroup title={t('settings.groups.security')}>
        <SettingsRow
          icon="keypad-outline"
          tone="green"
          label={t(account.pinSet ? 'settings.pin.changeTitle' : 'settings.pin.setTitle')}
          detail={t('settings.pin.detail')}
          badge={{
            label: t(`settings.pin.status.${pinStatus}`),
            tone: PIN_STATUS_TONES[pinStatus],
          }}
          onPress={() => navigation.navigate('SetPin')}
        />
        <SettingsRow
          icon="lock-closed-outline"
          tone="neutral"
          label={t('settings.password.title')}
          detail={t('settings.password.detail', {
            date: formatMediumDate(toDhakaDate(account.passwordChangedAt)),
          })}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SettingsRow
          icon="phone-portrait-outline"
          tone="blue"
          label={t('settings.devices.title')}
          detail={t('settings.devices.detail')}
          onPress={() => navigation.navigate('TrustedDevices')}
        />
      </RowGroup>

      <RowGroup title={t('settings.groups.data')}>
        <SettingsRow
          icon="download-outline"
          tone="neutral"
          label={t('settings.export.label')}
          detail={t('settings.export.detail')}
          onPress={() => navigation.navigate('Export')}
        />
        <SettingsRow
          icon="trash-outline"
          tone="neutral"
          label={t('settings.deletion.title')}
          detail={t('settings.deletion.detail')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>

      <SupportRows />

      <RowGroup>
        <SettingsRow
          icon="log-out-outline"
          tone="red"
          label={t('settings.signOut.label')}
          onPress={() => setIsSignOutVisible(true)}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: formatDigits(Constants.expoConfig?.version ?? '') })}
      </Text>
      <SignOutDialog visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </ScrollScreen>
  );
}
