import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, DetailRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { ActivityEvent } from '@domain/contracts/history';

interface ActivityEventDetailsProps {
  event: ActivityEvent;
  onClose: () => void;
}

export function ActivityEventDetails({ event, onClose }: ActivityEventDetailsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();

  function openScreen(name: 'TrustedDevices' | 'ChangePassword') {
    onClose();
    navigation.navigate(name);
  }

  return (
    <>
      <DetailRow label={t('history.event.date')} value={formatDateTime(event.at)} />
      {event.deviceLabel !== null && (
        <DetailRow label={t('history.event.device')} value={event.deviceLabel} />
      )}
      <Banner icon="shield-checkmark-outline" message={t('history.event.advice')} />
      <Button
        variant="outline"
        label={t('history.event.reviewDevices')}
        onPress={() => openScreen('TrustedDevices')}
      />
      <Button
        variant="text"
        label={t('history.event.changePassword')}
        onPress={() => openScreen('ChangePassword')}
      />
    </>
  );
}
