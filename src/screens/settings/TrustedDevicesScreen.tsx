import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dialog,
  ErrorState,
  IconButton,
  PushedHeader,
  RowGroup,
  ScrollScreen,
  SettingsRow,
  SkeletonRows,
  Text,
  useToast,
} from '@/components/ui';
import { useRemoveDevice, useTrustedDevices } from '@/hooks/settings/useTrustedDevices';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/i18n/useFormatters';
import type { TrustedDevice } from '@domain/contracts/accounts';

export function TrustedDevicesScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { data, error, isPending, refetch } = useTrustedDevices();
  const { mutateAsync: removeDevice } = useRemoveDevice();
  const [selectedDevice, setSelectedDevice] = useState<TrustedDevice | null>(null);

  async function removeSelectedDevice() {
    if (!selectedDevice) return;
    try {
      await removeDevice(selectedDevice);
      showToast({ message: t('settings.devices.removed') });
    } catch (failure) {
      showToast({ message: getErrorMessage(failure), isError: true });
    }
    setSelectedDevice(null);
  }

  return (
    <ScrollScreen
      header={<PushedHeader title={t('settings.devices.title')} />}
      offlineMessage={t('settings.offline')}
      onRefresh={refetch}
    >
      {error && <ErrorState hint={getErrorMessage(error)} onRetry={refetch} />}
      {isPending && <SkeletonRows rowCount={2} />}
      {data && (
        <>
          <Text color="textSecondary">{t('settings.devices.introduction')}</Text>
          <RowGroup>
            {data.items.map((device) => (
              <SettingsRow
                key={device.id}
                icon="phone-portrait-outline"
                tone={device.current ? 'green' : 'neutral'}
                label={device.label}
                detail={
                  device.current
                    ? t('settings.devices.current')
                    : t('settings.devices.lastSeen', { time: formatDateTime(device.lastSeenAt) })
                }
                trailing={
                  <IconButton
                    icon="trash-outline"
                    label={t('settings.devices.removeDevice', { label: device.label })}
                    onPress={() => setSelectedDevice(device)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <Dialog
        visible={selectedDevice !== null}
        title={t('settings.devices.removeTitle', { label: selectedDevice?.label })}
        message={t(
          selectedDevice?.current
            ? 'settings.devices.removeCurrentMessage'
            : 'settings.devices.removeMessage'
        )}
        confirm={{ label: t('settings.devices.remove'), onPress: removeSelectedDevice }}
        destructive
        onClose={() => setSelectedDevice(null)}
      />
    </ScrollScreen>
  );
}
