import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { type Action, Button } from '../buttons/Button';
import { Card } from './Card';
import { CardActions } from './CardActions';

interface NextStepCardProps {
  icon: IconName;
  tone?: Tone;
  status?: string;
  title: string;
  detail?: string;
  /** A due or pending amount, hence amber. */
  amount?: string;
  action?: Action;
  footerActions?: readonly Action[];
}

export function NextStepCard({
  icon,
  tone = 'amber',
  status,
  title,
  detail,
  amount,
  action,
  footerActions = [],
}: NextStepCardProps) {
  const styles = useStyles();
  return (
    <Card flush>
      <View style={styles.body}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.description}>
          {status ? (
            <Text variant="badge" color={tone}>
              {status}
            </Text>
          ) : null}
          <Text variant="cardTitle">{title}</Text>
          {detail ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </View>
        <View style={styles.trailing}>
          {amount ? (
            <Text variant="cardTitle" color="amber">
              {amount}
            </Text>
          ) : null}
          {action && <Button {...action} size="small" />}
        </View>
      </View>
      {footerActions.length > 0 && <CardActions actions={footerActions} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.panelHorizontal,
  },
  description: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
}));
