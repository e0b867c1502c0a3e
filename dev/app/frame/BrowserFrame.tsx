import type { CSSProperties, PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Theme } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';
import { DevPanel } from '../panel/DevPanel';
import { SystemBanner } from './SystemBanner';
import { SystemSheet } from './SystemSheet';
import './frame.css';

const PANEL_MIN_WINDOW_WIDTH = 880;

function getCssVariables({ colors, tones, fontFamilies, isDark }: Theme) {
  return {
    colorScheme: isDark ? 'dark' : 'light',
    '--page': colors.page,
    '--card': colors.card,
    '--border': colors.border,
    '--text': colors.text,
    '--text-secondary': colors.textSecondary,
    '--primary': colors.primary,
    '--accent': colors.accent,
    '--header': colors.header,
    '--scrim': colors.scrim,
    '--green-tint': tones.green.tint,
    '--green-text': tones.green.text,
    '--font-regular': `'${fontFamilies.regular}', sans-serif`,
    '--font-medium': `'${fontFamilies.medium}', sans-serif`,
  } satisfies CSSProperties & Record<`--${string}`, string>;
}

/** Fills a phone-sized window with the app. A wider one gets a phone outline and the panel. */
export function BrowserFrame({ children }: PropsWithChildren) {
  const theme = useTheme();
  const { width } = useWindowDimensions();

  return (
    <div className="workbench" style={getCssVariables(theme)}>
      <div className="phone">
        <div className="phone-screen">
          <main>{children}</main>
          <SystemSheet />
          <SystemBanner />
        </div>
      </div>
      {width >= PANEL_MIN_WINDOW_WIDTH && <DevPanel />}
    </div>
  );
}
