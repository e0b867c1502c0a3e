import { getTranslator } from '@/i18n/i18n';
import { lightTheme } from '@/theme/theme';
import type { User } from '@domain/contracts/accounts';
import type { Transaction } from '@domain/contracts/transactions';
import type { Language } from '@domain/language';
import { formatMeterTokenRows } from '@domain/payments/meterTokens';
import type { Receipt, ReceiptRow } from '../transactions/receipt';
import type { DocumentContent } from './documentLayout';
import { html, type Html } from './html';

const { colors } = lightTheme;

/** A token can have 18 rows, which fit on the page only in two columns. */
const MAX_SINGLE_COLUMN_ROW_COUNT = 6;

// The type is large because a receipt is mostly read on a phone, with the whole page in view.
const RECEIPT_STYLES = `
main { padding: 0 16pt; font-size: 14pt; }
.summary { display: flex; align-items: center; justify-content: space-between; padding-bottom: 12pt; border-bottom: 1.5pt solid ${colors.primary}; }
.summary h2 { font-size: 20pt; }
.summary .pill { flex: none; margin-left: 16pt; }
.notice { margin: 12pt 0 4pt; padding: 10pt 14pt; border-radius: 10pt; }
td { padding: 6pt 0 3pt; vertical-align: middle; }
td:first-child { padding-right: 16pt; color: ${colors.textSecondary}; white-space: nowrap; }
td:last-child { font-weight: 600; text-align: right; }
.total td:first-child { color: inherit; font-size: 16pt; font-weight: 600; }
.total td:last-child { font-size: 26pt; }
.total.success td:last-child { color: ${colors.primary}; }
.tokens { margin-top: 14pt; padding: 12pt 16pt; border-radius: 10pt; break-inside: avoid; }
.tokens p { font-size: 12pt; }
.tokens ol { margin: 4pt 0 0; padding-left: 32pt; font-size: 18pt; font-weight: 600; }
.tokens ol.long { columns: 2; column-gap: 36pt; font-size: 15pt; line-height: 1.4; }
.tokens ol:lang(bn) { list-style-type: bengali; }
.tokens li { padding-left: 4pt; }
.tokens li::marker { font-size: 12pt; font-weight: 400; }
footer { margin-top: 14pt; font-size: 11pt; text-align: center; }`;

function renderRows(rows: ReceiptRow[]): Html[] {
  return rows.map(
    ({ label, value }) =>
      html`<tr>
        <td>${label}</td>
        <td>${value}</td>
      </tr>`
  );
}

function renderMeterTokens(tokens: string[], language: Language): Html | null {
  const t = getTranslator(language);
  const tokenRows = formatMeterTokenRows(tokens);
  if (tokenRows.length === 0) return null;

  return html`
    <section class="tokens green">
      <strong>${t('payments.tokens.title', { count: tokenRows.length })}</strong>
      <p>${t('payments.tokens.hint', { count: tokenRows.length })}</p>
      <ol class="${tokenRows.length > MAX_SINGLE_COLUMN_ROW_COUNT && 'long'}">
        ${tokenRows.map((row) => html`<li>${row}</li>`)}
      </ol>
    </section>
  `;
}

export function buildReceiptDocument(
  transaction: Transaction,
  receipt: Receipt,
  issuer: Pick<User, 'name' | 'shopName'>,
  language: Language
): DocumentContent {
  const t = getTranslator(language);
  const { title, status, notice, details, amounts, total, creditSale, references } = receipt;

  return {
    fileName: `${t('receipts.title')}-${transaction.reference}.pdf`,
    title: t('receipts.title'),
    styles: RECEIPT_STYLES,
    body: html`
      <main>
        <div class="summary">
          <div>
            <h2>${issuer.shopName ?? issuer.name}</h2>
            <p class="muted">${title}</p>
          </div>
          <span class="pill ${status.tone}">${status.label}</span>
        </div>
        ${notice && html`<p class="notice ${status.tone}">${notice}</p>`}
        <table>
          <tbody>
            ${renderRows([...details, ...references, ...amounts])}
          </tbody>
          <tbody class="total ${transaction.status}">
            ${renderRows([total])}
          </tbody>
          <tbody>
            ${renderRows(creditSale)}
          </tbody>
        </table>
        ${renderMeterTokens(transaction.meterTokens, language)}
        <footer class="muted">${t('receipts.footer')}</footer>
      </main>
    `,
  };
}
