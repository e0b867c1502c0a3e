import { createFormatters } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';
import type { EntryWithBalance } from '@/storage/reports/entryBatches';
import type { StatementSummary } from '@/storage/reports/statementQueries';
import type { User } from '@domain/contracts/accounts';
import type { CalendarDate, DateRange } from '@domain/dates';
import type { Language } from '@domain/language';
import { getBalanceStatus } from '@domain/ledger/balance';
import { type Poisha, toAbsolutePoisha } from '@domain/money';
import { type Html, html } from '../documents/html';

const CLOSING_TONES = { due: 'amber', advance: 'blue', settled: 'green' };

export interface StatementRequest {
  customer: { id: string; name: string; phone: string | null };
  sender: Pick<User, 'name' | 'phone' | 'shopName' | 'paymentInstructions'>;
  range: DateRange;
  today: CalendarDate;
  language: Language;
}

export function createStatementMarkup({
  customer,
  sender,
  range,
  today,
  language,
}: StatementRequest) {
  const t = getTranslator(language);
  const { formatExactTaka, formatMediumDate, formatDate, formatPhone } = createFormatters(language);
  const defaultNotes = {
    credit: t('statements.document.defaultNotes.credit'),
    payment: t('statements.document.defaultNotes.payment'),
  };
  const period = `${formatMediumDate(range.from)} – ${formatMediumDate(range.to)}`;

  /** An advance is named, because a customer could read a minus sign either way. */
  function formatBalance(balance: Poisha): string {
    const amount = formatExactTaka(toAbsolutePoisha(balance));
    return balance < 0 ? t('ledger.balance.advance', { amount }) : amount;
  }

  function renderRow({ date, type, amount, note, runningBalance }: EntryWithBalance): Html {
    return html`<tr>
      <td class="date">${formatMediumDate(date)}</td>
      <td class="details">${note ?? defaultNotes[type]}</td>
      <td class="amount credit">${type === 'credit' && formatExactTaka(amount)}</td>
      <td class="amount payment">${type === 'payment' && formatExactTaka(amount)}</td>
      <td class="amount">${formatBalance(runningBalance)}</td>
    </tr>`;
  }

  function renderField(label: string, value: string, detail?: string | null): Html {
    return html`<div>
      <p class="label muted">${label}</p>
      <strong>${value}</strong>${detail}
    </div>`;
  }

  function renderFigure(label: string, value: string, tone = 'neutral'): Html {
    return html`<div class="${tone}">
      <p class="label">${label}</p>
      <strong>${value}</strong>
    </div>`;
  }

  function renderHeading({
    openingBalance,
    credit,
    payment,
    closingBalance,
  }: StatementSummary): Html {
    const status = getBalanceStatus(closingBalance);
    const closingText = t(`ledger.balance.${status}`, {
      amount: formatExactTaka(toAbsolutePoisha(closingBalance)),
    });
    return html`<section class="fields">
        ${renderField(t('statements.document.from'), sender.shopName ?? sender.name, formatPhone(sender.phone))}
        ${renderField(t('statements.document.to'), customer.name, customer.phone && formatPhone(customer.phone))}
        ${renderField(t('statements.document.issued'), formatDate(today))}
      </section>
      <section class="figures">
        ${renderFigure(t('statements.openingBalance'), formatBalance(openingBalance))}
        ${renderFigure(t('statements.document.totals.credit'), formatExactTaka(credit))}
        ${renderFigure(t('statements.document.totals.payment'), formatExactTaka(payment))}
        ${renderFigure(t('statements.closingBalance'), closingText, CLOSING_TONES[status])}
      </section>`;
  }

  function renderInstructions(instructions: string): Html {
    return html`<p class="instructions green">
      <strong>${t('statements.document.howToPay')}:</strong> ${instructions}
    </p>`;
  }

  // The totals are a second tbody, because a tfoot would repeat on every page.
  function renderTable(summary: StatementSummary, rows: Html[]): Html {
    return html`<table>
      <thead>
        <tr>
          <td colspan="5" class="muted"><strong>${period}</strong> · ${customer.name}</td>
        </tr>
        <tr>
          <th>${t('statements.document.date')}</th>
          <th>${t('statements.document.details')}</th>
          <th class="amount">${t('statements.document.credit')}</th>
          <th class="amount">${t('statements.document.payment')}</th>
          <th class="amount">${t('statements.document.balance')}</th>
        </tr>
      </thead>
      <tbody>
        <tr class="opening">
          <td class="date">${formatMediumDate(range.from)}</td>
          <td class="details">${t('statements.openingBalance')}</td>
          <td class="amount" colspan="3">${formatBalance(summary.openingBalance)}</td>
        </tr>
        ${rows}
        ${
          summary.entryCount === 0 &&
          html`<tr>
            <td colspan="5" class="muted">${t('reports.dayBook.empty')}</td>
          </tr>`
        }
      </tbody>
      <tbody class="summary">
        <tr>
          <td></td>
          <td>${t('statements.document.total')}</td>
          <td class="amount credit">${formatExactTaka(summary.credit)}</td>
          <td class="amount payment">${formatExactTaka(summary.payment)}</td>
          <td></td>
        </tr>
        <tr>
          <td class="date">${formatMediumDate(range.to)}</td>
          <td>${t('statements.closingBalance')}</td>
          <td class="amount" colspan="3">${formatBalance(summary.closingBalance)}</td>
        </tr>
      </tbody>
    </table>`;
  }

  function renderBody(summary: StatementSummary, rows: Html[]): Html {
    const instructions = summary.closingBalance > 0 && sender.paymentInstructions;
    return html`${renderHeading(summary)} ${instructions && renderInstructions(instructions)}
    ${renderTable(summary, rows)}`;
  }

  return { renderRow, renderBody };
}
