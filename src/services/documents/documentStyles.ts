import { lightTheme } from '@/theme/theme';
import { PDF_MARGIN_PT } from '../device/documentFormat';

/** Base64 TrueType data. A phone's print engine cannot load an app asset by URL. */
export interface DocumentFonts {
  regular: string;
  semiBold: string;
}

const { colors, tones } = lightTheme;

const TONE_STYLES = Object.entries(tones)
  .map(([name, { tint, text }]) => `.${name} { background: ${tint}; color: ${text}; }`)
  .join('\n');

const BASE_STYLES = `
@page { size: A4; margin: ${PDF_MARGIN_PT}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 10.5pt/1.5 DocumentFont, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
h1, h2, h3, p { margin: 0; }
h1, h2, h3, th, strong { font-weight: 600; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 5pt 6pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
.brand { display: flex; align-items: center; margin-bottom: 18pt; padding: 12pt 16pt; border-radius: 10pt; background: ${colors.header}; color: ${colors.onHeader}; }
.brand svg { flex: none; width: 36pt; height: 36pt; margin-right: 10pt; }
.brand p { flex: none; font-size: 9pt; }
.brand strong { display: block; font-size: 14pt; line-height: 1.35; }
.brand h1 { flex: 1; margin-left: 16pt; font-size: 16pt; text-align: right; }
.muted { color: ${colors.textSecondary}; }
.amount { text-align: right; white-space: nowrap; }
.pill { display: inline-block; padding: 3pt 12pt; border-radius: 99pt; font-weight: 600; white-space: nowrap; }
${TONE_STYLES}`;

function renderFontFace(weight: number, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: DocumentFont; font-weight: ${weight}; src: ${source}; }`;
}

export function renderBaseStyles({ regular, semiBold }: DocumentFonts): string {
  return [renderFontFace(400, regular), renderFontFace(600, semiBold), BASE_STYLES].join('\n');
}
