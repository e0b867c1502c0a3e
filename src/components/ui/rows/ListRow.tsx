import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import type { ForegroundColor } from '@/theme/foregroundColor';
import { Badge, type BadgeProps } from '../basics/Badge';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { rowColumnStyles } from './rowColumnStyles';

export interface ListRowProps {
  leading?: ReactNode;
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  maxSubtitleLines?: number;
  value?: string;
  valueColor?: ForegroundColor;
  valueCaption?: string;
  badge?: BadgeProps;
  /** Rendered outside the row's touch target, so it may be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  highlighted?: boolean;
  onPress?: () => unknown;
  'aria-label'?: string;
}

export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  maxSubtitleLines,
  value,
  valueColor,
  valueCaption,
  badge,
  trailing,
  hasChevron,
  highlighted,
  onPress,
  'aria-label': accessibleName,
}: ListRowProps) {
  const styles = useStyles();
  const hasValueColumn = Boolean(value || valueCaption || badge);
  const content = (
    <>
      {leading}
      <View style={rowColumnStyles.columns}>
        <View style={rowColumnStyles.description}>
          <Text variant="row" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={maxSubtitleLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {hasValueColumn && (
          <View style={[rowColumnStyles.values, styles.values]}>
            {value ? (
              <Text variant="row" color={valueColor}>
                {value}
              </Text>
            ) : null}
            {valueCaption ? (
              <Text variant="caption" color="textSecondary" align="right">
                {valueCaption}
              </Text>
            ) : null}
            {badge && <Badge {...badge} />}
          </View>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </>
  );

  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      {onPress ? (
        <Touchable aria-label={accessibleName} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={accessibleName} style={styles.content}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: tones.green.tint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.panelHorizontal,
  },
  values: { gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
}));
