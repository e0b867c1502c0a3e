import { darkColors, darkTones, lightColors, lightTones } from './colors';
import { borders, opacities, radii, sizes, spacing } from './metrics';
import { fontFamilies, typography } from './typography';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  spacing,
  radii,
  borders,
  sizes,
  opacities,
  typography,
  fontFamilies,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};
