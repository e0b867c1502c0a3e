import { useTranslation } from 'react-i18next';
import { type IconName, IconTile, ListRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { ActivityEventType } from '@domain/contracts/accounts';
import type { ActivityEvent } from '@domain/contracts/history';

const EVENT_ICONS: Record<ActivityEventType, IconName> = {
  signIn: 'log-in-outline',
  newDevice: 'shield-outline',
  passwordChanged: 'key-outline',
  pinChanged: 'keypad-outline',
  deletionRequested: 'trash-outline',
};

interface ActivityEventRowProps {
  event: ActivityEvent;
  onPress: () => void;
}

export function ActivityEventRow({ event, onPress }: ActivityEventRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <ListRow
      leading={<IconTile icon={EVENT_ICONS[event.type]} tone="neutral" />}
      title={t(`history.events.${event.type}`)}
      subtitle={event.deviceLabel ?? undefined}
      valueCaption={formatTime(event.at)}
      onPress={onPress}
    />
  );
}
