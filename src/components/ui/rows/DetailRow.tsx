import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import type { ForegroundColor } from '@/theme/foregroundColor';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { useCopyText } from './useCopyText';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
  valueColor?: ForegroundColor;
  emphasized?: boolean;
  /** Adds a button that copies this text. */
  copyValue?: string;
}

export function DetailRow({ label, value, valueColor, emphasized, copyValue }: DetailRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.pair}>
        <Text
          variant={emphasized ? 'section' : 'body'}
          color={emphasized ? 'text' : 'textSecondary'}
        >
          {label}
        </Text>
        <View style={styles.value}>
          {typeof value === 'string' ? (
            <Text variant={emphasized ? 'heading' : 'row'} color={valueColor}>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      </View>
      {copyValue !== undefined && (
        <View style={styles.copyButton}>
          <IconButton
            icon="copy-outline"
            variant="accent"
            label={t('common.copyValue', { label })}
            onPress={() => copyText(copyValue)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // A long value moves below its label, so that a reference is not split across lines.
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { maxWidth: '100%' },
  // The touch target overlaps the card's gaps, so every row has the same height.
  copyButton: { margin: -spacing.md },
}));
