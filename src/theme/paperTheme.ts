// Not MD3LightTheme or MD3DarkTheme: Paper's Babel plugin bundles the whole library for those.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function createPaperTheme({ isDark, colors, tones, fontFamilies }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      primaryContainer: tones.green.tint,
      onPrimaryContainer: tones.green.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: tones.neutral.tint,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputOutline,
      outlineVariant: colors.border,
      error: tones.red.text,
      backdrop: colors.scrim,
      elevation: { ...DefaultTheme.colors.elevation, level3: colors.card },
    },
  };
}
