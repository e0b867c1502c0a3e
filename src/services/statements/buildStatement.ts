import { getTranslator } from '@/i18n/i18n';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import { mapEntryBatches } from '@/storage/reports/entryBatches';
import { getStatementSummary } from '@/storage/reports/statementQueries';
import type { DocumentContent } from '../documents/documentLayout';
import { html } from '../documents/html';
import { createStatementMarkup, type StatementRequest } from './statementMarkup';
import { getStatementStyles } from './statementStyles';

/** About 600 pages. The phone's print engine holds the entire document in memory. */
export const MAX_STATEMENT_ENTRY_COUNT = 20_000;

/** `onProgress` receives a fraction from 0 to 1 while the entries span several batches. */
export async function buildStatement(
  executor: LedgerExecutor,
  request: StatementRequest,
  onProgress?: (progress: number) => void
): Promise<DocumentContent> {
  const { customer, range, language } = request;
  const { renderRow, renderBody } = createStatementMarkup(request);
  const query = { customerId: customer.id, range };

  const summary = await getStatementSummary(executor, query);
  const rows = await mapEntryBatches(
    executor,
    { ...query, openingBalance: summary.openingBalance },
    (batch, offset) => {
      if (offset > 0) onProgress?.((offset + batch.length) / summary.entryCount);
      return html`${batch.map(renderRow)}`;
    }
  );

  const title = getTranslator(language)('statements.title');
  return {
    fileName: `${title}-${range.to}-${customer.name}.pdf`,
    title,
    body: renderBody(summary, rows),
    styles: getStatementStyles(language),
  };
}
