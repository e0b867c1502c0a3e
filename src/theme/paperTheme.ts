import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function createPaperTheme({ isDark, colors, tones, fontFamilies }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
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
      elevation: { ...baseTheme.colors.elevation, level3: colors.card },
    },
  };
}
