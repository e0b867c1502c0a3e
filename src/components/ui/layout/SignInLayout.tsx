import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { BrandMark } from '../basics/BrandMark';
import { Text } from '../basics/Text';
import { HeaderButton } from '../buttons/IconButton';
import { OfflineBanner } from '../states/OfflineBanner';
import { Screen } from './Screen';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface SignInLayoutProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Centred at the bottom of the page. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, subtitle, onBack, footer, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  // The brand area collapses so that a small phone shows the field and its button while typing.
  const isExpanded = !useIsKeyboardVisible();

  return (
    <Screen background="card" offlineMessage={null}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.brand, isExpanded && { minHeight: windowHeight / 3 }]}>
          {isExpanded && (
            <View style={styles.mark}>
              <BrandMark />
            </View>
          )}
          <Text variant="figure" color="onHeader">
            {t('common.appName')}
          </Text>
          {isExpanded && (
            <Text color="onHeaderSecondary" align="center">
              {t('common.tagline')}
            </Text>
          )}
          {onBack && (
            <View style={styles.backButton}>
              <HeaderButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
            </View>
          )}
        </View>
        <OfflineBanner message={t('common.offlineSignIn')} />
        <View style={styles.form}>
          <View>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          </View>
          {children}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1 },
  brand: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.header,
  },
  mark: { marginBottom: spacing.md },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.panelHorizontal },
  form: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.headerGutter,
  },
  footer: { alignItems: 'center', paddingBottom: spacing.lg },
}));
