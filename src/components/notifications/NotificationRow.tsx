import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Appearance } from '@/components/transactions/transactionAppearance';
import { Badge, IconTile, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import type { AppNotification, NotificationKind } from '@domain/contracts/notifications';

const NOTIFICATION_APPEARANCE: Record<NotificationKind, Appearance> = {
  paymentSucceeded: { icon: 'checkmark-circle-outline', tone: 'green' },
  paymentRefunded: { icon: 'arrow-undo-outline', tone: 'blue' },
  paymentFailed: { icon: 'close-circle-outline', tone: 'red' },
  paymentSentToSupport: { icon: 'headset-outline', tone: 'amber' },
  customerDeletedWithBalance: { icon: 'person-remove-outline', tone: 'amber' },
  newDevice: { icon: 'shield-outline', tone: 'amber' },
  passwordChanged: { icon: 'key-outline', tone: 'blue' },
  passwordResetAllowed: { icon: 'key-outline', tone: 'amber' },
  paymentsHeld: { icon: 'pause-circle-outline', tone: 'amber' },
  pinChanged: { icon: 'keypad-outline', tone: 'blue' },
  deletionRequested: { icon: 'trash-outline', tone: 'red' },
  deletionCancelled: { icon: 'shield-checkmark-outline', tone: 'green' },
  accountFrozen: { icon: 'lock-closed-outline', tone: 'red' },
  accountUnfrozen: { icon: 'lock-open-outline', tone: 'green' },
};

interface NotificationRowProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { kind, title, body, read, at } = notification;
  const time = formatTime(at);
  const labelParts = [!read && t('notifications.unread'), title, body, time];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, !read && styles.unreadRow]}
    >
      <View style={styles.tileOutline}>
        <IconTile {...NOTIFICATION_APPEARANCE[kind]} />
      </View>
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="row" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
          {!read && <View style={styles.dot} />}
        </View>
        <Text variant="caption" color={read ? 'textSecondary' : 'text'}>
          {body}
        </Text>
        {kind === 'customerDeletedWithBalance' && (
          <Badge
            tone="amber"
            icon="person-add-outline"
            label={t('notifications.addCustomerBack')}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.panelHorizontal,
  },
  unreadRow: { backgroundColor: tones.green.tint },
  // Separates a green tile from the tint of an unread row.
  tileOutline: {
    borderWidth: borders.emphasis,
    borderColor: colors.card,
    borderRadius: radii.panel,
  },
  content: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
