export type Tone = 'green' | 'amber' | 'blue' | 'red' | 'neutral';

interface ToneColors {
  /** Fill for dots, bars and large icons. Not for text. */
  solid: string;
  onSolid: string;
  tint: string;
  /** Meets WCAG AA on `tint`, on a card and on the page. */
  text: string;
}

export type Tones = Record<Tone, ToneColors>;

export const lightTones: Tones = {
  green: { solid: '#1A6B3C', onSolid: '#FFFFFF', tint: '#EAF3DE', text: '#27500A' },
  amber: { solid: '#F5A623', onSolid: '#412402', tint: '#FFF3D4', text: '#854F0B' },
  blue: { solid: '#0055A5', onSolid: '#FFFFFF', tint: '#E6F1FB', text: '#0C447C' },
  red: { solid: '#D0021B', onSolid: '#FFFFFF', tint: '#FCEBEB', text: '#A32D2D' },
  neutral: { solid: '#6E6D67', onSolid: '#FFFFFF', tint: '#F1EFE8', text: '#55544F' },
};

export const darkTones: Tones = {
  green: { solid: '#27854D', onSolid: '#FFFFFF', tint: '#22351A', text: '#BFE3A0' },
  amber: { solid: '#F5A623', onSolid: '#412402', tint: '#3D2C0C', text: '#FAD08A' },
  blue: { solid: '#2673C4', onSolid: '#FFFFFF', tint: '#132F4C', text: '#B5D4F4' },
  red: { solid: '#D92D3A', onSolid: '#FFFFFF', tint: '#451C1C', text: '#F7B5B5' },
  neutral: { solid: '#70736B', onSolid: '#FFFFFF', tint: '#2B2F2A', text: '#C9CBC2' },
};

export const lightColors = {
  page: '#F5F5F0',
  card: '#FFFFFF',
  border: '#D3D1C7',
  inputOutline: '#888780',
  text: '#1A1A18',
  textSecondary: '#6D6C66',
  /** Fill of the main button. Green text, icons and outlines use `accent`. */
  primary: '#1A6B3C',
  onPrimary: '#FFFFFF',
  accent: '#1A6B3C',
  header: '#1A6B3C',
  onHeader: '#FFFFFF',
  /** Fails WCAG AA on `headerPanel`; text in a panel uses `onHeader`. */
  onHeaderSecondary: '#FFFFFFCC',
  headerPanel: '#FFFFFF1F',
  headerButton: '#FFFFFF26',
  headerTrack: '#00000026',
  toast: '#262924',
  onToast: '#F1F1EC',
  toastAction: '#9BE0B2',
  scrim: '#00000073',
  shadow: '#0000001F',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#131513',
  card: '#1E211E',
  border: '#363A35',
  inputOutline: '#7C7F76',
  text: '#F1F1EC',
  textSecondary: '#A9ABA2',
  primary: '#217A46',
  accent: '#7FD39B',
  header: '#14502E',
  toast: '#3A3F39',
  shadow: '#00000080',
};
