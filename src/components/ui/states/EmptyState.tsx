import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { type Action, Button } from '../buttons/Button';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, hint, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} round />
      <View style={styles.description}>
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="textSecondary" align="center">
            {hint}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  description: { alignSelf: 'stretch', gap: spacing.xs },
  action: { minWidth: 180, maxWidth: '100%' },
}));
