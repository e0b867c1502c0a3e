import type { Tone } from './colors';
import type { Theme } from './theme';

/** A colour for text or an icon. A tone selects that tone's text colour. */
export type ForegroundColor =
  | Tone
  | 'text'
  | 'textSecondary'
  | 'accent'
  | 'header'
  | 'onPrimary'
  | 'onHeader'
  | 'onHeaderSecondary'
  | 'onToast'
  | 'toastAction';

function isTone(theme: Theme, color: ForegroundColor): color is Tone {
  return color in theme.tones;
}

export function resolveForegroundColor(theme: Theme, color: ForegroundColor): string {
  return isTone(theme, color) ? theme.tones[color].text : theme.colors[color];
}
