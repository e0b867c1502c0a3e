import { getTranslator } from '@/i18n/i18n';
import { BRAND_MARK_SVG } from '@/theme/brandMark';
import type { Language } from '@domain/language';
import { type DocumentFonts, renderBaseStyles } from './documentStyles';
import { html, type Html } from './html';

export interface DocumentContent {
  fileName: string;
  title: string;
  body: Html;
  /** Constant CSS. It is not escaped, so it must not contain user input. */
  styles?: string;
}

interface RenderOptions {
  language: Language;
  fonts: DocumentFonts;
}

/** A self-contained A4 page: it loads nothing, so it prints offline. */
export function renderDocument(
  { title, body, styles = '' }: DocumentContent,
  { language, fonts }: RenderOptions
): string {
  const t = getTranslator(language);
  const brandText = html`
    <p><strong>${t('common.appName')}</strong>${t('common.tagline')}</p>
    <h1>${title}</h1>
  `;

  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${html`<title>${title}</title>`}
<style>${renderBaseStyles(fonts)}\n${styles}</style>
</head>
<body>
<header class="brand">${BRAND_MARK_SVG}${brandText}</header>
${body}
</body>
</html>`;
}
