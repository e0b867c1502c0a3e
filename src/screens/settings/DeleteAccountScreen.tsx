import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordForm } from '@/components/auth/PasswordForm';
import { FactList } from '@/components/settings/FactList';
import { SupportRows } from '@/components/settings/SupportRows';
import { Banner, Button, Card, PushedHeader, ScrollScreen, Sheet, Text } from '@/components/ui';
import { useAccountChanges } from '@/hooks/settings/useAccountChanges';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/i18n/useFormatters';
import type { StackScreenProps } from '@/navigation/types';
import { DELETION_DEADLINE_DAYS } from '@domain/contracts/accounts';
import { toDhakaDate } from '@domain/dates';

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { formatDate, formatTaka } = useFormatters();
  const { deletionDeadline, walletBalance } = useAccount();
  const { requestDeletion } = useAccountChanges();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function submitRequest(password: string) {
    await requestDeletion(password);
    setIsSheetVisible(false);
  }

  return (
    <ScrollScreen
      header={<PushedHeader title={t('settings.deletion.title')} />}
      offlineMessage={t('settings.offline')}
      footer={
        <>
          <Button
            variant="outline"
            icon="download-outline"
            label={t('settings.deletion.export')}
            onPress={() => navigation.navigate('Export')}
          />
          {!deletionDeadline && (
            <Button
              variant="destructive"
              label={t('settings.deletion.request')}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
        </>
      }
    >
      {deletionDeadline !== null && (
        <Banner
          tone="red"
          title={t('settings.deletion.requestedTitle')}
          message={t('settings.deletion.requestedMessage', {
            date: formatDate(toDhakaDate(deletionDeadline)),
          })}
        />
      )}
      {!deletionDeadline && walletBalance > 0 && (
        <Banner
          tone="amber"
          icon="wallet-outline"
          message={t('settings.deletion.balanceNotice', { balance: formatTaka(walletBalance) })}
        />
      )}
      <Card title={t('settings.deletion.factsTitle')}>
        <FactList
          facts={[
            { icon: 'ban-outline', text: t('settings.deletion.paymentsFact') },
            {
              icon: 'trash-outline',
              text: t('settings.deletion.erasureFact', { days: DELETION_DEADLINE_DAYS }),
            },
            { icon: 'arrow-undo-outline', text: t('settings.deletion.cancelFact') },
            { icon: 'receipt-outline', text: t('settings.deletion.recordsFact') },
          ]}
        />
      </Card>
      {deletionDeadline !== null && <SupportRows />}
      <Sheet
        visible={isSheetVisible}
        title={t('settings.deletion.confirmTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textSecondary">{t('settings.deletion.confirmMessage')}</Text>
        <PasswordForm
          submitLabel={t('settings.deletion.confirm')}
          destructive
          onSubmit={submitRequest}
        />
      </Sheet>
    </ScrollScreen>
  );
}
