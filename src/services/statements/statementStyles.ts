import { lightTheme } from '@/theme/theme';
import type { Language } from '@domain/language';

const { colors, tones } = lightTheme;

const COUNTER_STYLES: Record<Language, string> = { en: 'decimal', bn: 'bengali' };

/** A print engine without page margin boxes omits the page number and nothing else. */
export function getStatementStyles(language: Language): string {
  const counterStyle = COUNTER_STYLES[language];
  return `
@page { @bottom-right {
  content: counter(page, ${counterStyle}) " / " counter(pages, ${counterStyle});
  font: 8.5pt DocumentFont; color: ${colors.textSecondary};
} }
.fields { display: flex; margin: 0 -8pt 14pt; }
.fields div { flex: 1; padding: 0 8pt; }
.fields div:last-child { flex: none; text-align: right; }
.fields strong, .figures strong { display: block; font-size: 12pt; }
.label { font-size: 9pt; }
.figures { display: flex; margin: 0 -4pt 12pt; }
.figures div { flex: 1 1 auto; margin: 0 4pt; padding: 8pt 10pt; border-radius: 8pt; }
table { font-size: 9.5pt; }
th, td { padding: 4pt 6pt; }
thead th { background: ${tones.green.tint}; color: ${tones.green.text}; white-space: nowrap; }
thead td { padding-left: 0; border: 0; font-size: 9pt; }
.date { white-space: nowrap; }
.details { width: 100%; white-space: pre-line; }
.credit { color: ${tones.amber.text}; }
.payment { color: ${tones.green.text}; }
.summary tr { break-before: avoid; }
.summary td, .opening td { background: ${colors.page}; font-weight: 600; }
.instructions { margin-bottom: 12pt; padding: 8pt 10pt; border-radius: 8pt; }`;
}
