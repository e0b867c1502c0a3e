import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { Action } from '../buttons/Button';

/** Above this, "Statement" breaks mid-word in a row of four tiles on a 360-wide phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface Tile extends Action {
  icon: IconName;
  tone?: Tone;
}

interface TilesProps {
  tiles: readonly Tile[];
}

export function Tiles({ tiles }: TilesProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, icon, tone, disabled, ...props }) => (
        <Touchable
          key={label}
          disabled={disabled}
          {...props}
          style={[styles.tile, disabled && styles.disabled]}
        >
          <IconTile icon={icon} tone={disabled ? 'neutral' : tone} />
          <Text variant="badge" align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, borders, opacities }) => ({
  row: { flexDirection: 'row', gap: spacing.tileGap },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { opacity: opacities.disabled },
}));
