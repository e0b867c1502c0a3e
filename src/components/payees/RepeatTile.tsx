import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';

interface RepeatTileProps {
  leading: ReactNode;
  name: string;
  detail: string;
  disabled: boolean;
  onPress: () => void;
}

export function RepeatTile({ leading, name, detail, disabled, onPress }: RepeatTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('payees.rechargeLabel', { name })}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, disabled && styles.disabled]}
    >
      {leading}
      <View style={styles.description}>
        <Text variant="row" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, borders, opacities }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 128,
    maxWidth: 220,
    paddingVertical: spacing.panelVertical,
    paddingHorizontal: spacing.panelHorizontal,
    borderRadius: radii.card,
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { opacity: opacities.disabled },
  description: { flexShrink: 1 },
}));
