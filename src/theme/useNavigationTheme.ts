import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

export function useNavigationTheme(): NavigationTheme {
  const theme = useTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
}

function createNavigationTheme({ isDark, colors, tones, fontFamilies }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.amber.solid,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    },
  };
}
