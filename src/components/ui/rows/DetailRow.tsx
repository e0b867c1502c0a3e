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
      <Text
        variant={emphasized ? 'section' : 'body'}
        color={emphasized ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <Text
            variant={emphasized ? 'heading' : 'row'}
            color={valueColor}
            align="right"
            style={styles.valueText}
          >
            {value}
          </Text>
        ) : (
          value
        )}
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
  label: { maxWidth: '50%' },
  value: { flex: 1, alignItems: 'flex-end' },
  valueText: { alignSelf: 'stretch' },
  // The touch target overlaps the card's gaps, so every row has the same height.
  copyButton: { margin: -spacing.md },
}));
