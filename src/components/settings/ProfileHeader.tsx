import { useTranslation } from 'react-i18next';
import { Avatar, Badge, HeaderPanel, TabHeader, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { toDhakaDate } from '@domain/dates';

const AVATAR_SIZE = 56;

export function ProfileHeader() {
  const { t } = useTranslation();
  const { formatMonth, formatPhone } = useFormatters();
  const styles = useStyles();
  const { name, phone, status, createdAt } = useAccount();

  return (
    <TabHeader
      title={name}
      subtitle={formatPhone(phone)}
      leading={<Avatar name={name} size={AVATAR_SIZE} onHeader />}
    >
      <HeaderPanel style={styles.panel}>
        <Text variant="label" color="onHeader" style={styles.memberSince}>
          {t('settings.memberSince', { month: formatMonth(toDhakaDate(createdAt)) })}
        </Text>
        <Badge
          label={t(`settings.accountStatus.${status}`)}
          tone={status === 'active' ? 'green' : 'red'}
        />
      </HeaderPanel>
    </TabHeader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  memberSince: { flex: 1 },
}));
