import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme/createStyles';
import { createPaperTheme } from '@/theme/paperTheme';
import { useTheme } from '@/theme/useTheme';
import { Icon, isIconName } from './basics/Icon';
import { OverlayHost } from './overlays/OverlayHost';
import { ToastProvider } from './overlays/ToastProvider';
import { IsOfflineContext } from './states/OfflineBanner';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size }) => isIconName(name) && <Icon name={name} size={size} />,
};

interface UiProviderProps {
  /** Makes every screen show the offline banner. */
  isOffline?: boolean;
  children: ReactNode;
}

/**
 * Hosts sheets, dialogs and toasts, and keeps them and every screen above the keyboard, since
 * neither iOS nor edge-to-edge Android resizes the window. It must fill the window.
 */
export function UiProvider({ isOffline = false, children }: UiProviderProps) {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <IsOfflineContext value={isOffline}>
        {/* The negative offset lets the keyboard cover the bottom safe-area padding. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.window}
        >
          <View style={styles.visibleArea}>
            <ToastProvider>
              <OverlayHost>{children}</OverlayHost>
            </ToastProvider>
          </View>
        </KeyboardAvoidingView>
      </IsOfflineContext>
    </PaperProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.page },
  visibleArea: { flex: 1 },
}));
