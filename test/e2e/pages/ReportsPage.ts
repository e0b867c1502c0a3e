import type { ExportKind } from '@/hooks/reports/useCsvExport';
import { expect } from '@playwright/test';
import type { TranslationKey } from '@/i18n/i18n';
import type { PresetPeriod } from '@/services/reports/periods';
import type { Phone } from '../support/Phone';

export class ReportsPage {
  readonly khataChart;
  readonly spendingChart;
  readonly dayBookRows;
  readonly dueRows;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.khataChart = page.getByRole('img', { name: t('reports.khata.flow') });
    this.spendingChart = page.getByRole('img', { name: t('reports.payments.trend') });
    this.dayBookRows = page.getByTestId('day-book').getByRole('button');
    this.dueRows = page.getByTestId('due-list').getByRole('button');
  }

  /** A header figure or a breakdown row, whose accessible name is `label: value`. */
  getFigure(labelKey: TranslationKey) {
    return this.phone.page.getByRole('button', { name: new RegExp(`^${this.phone.t(labelKey)}:`) });
  }

  async expectFigures(expectedValues: Partial<Record<TranslationKey, string>>) {
    for (const [labelKey, value] of Object.entries(expectedValues)) {
      await expect(this.getFigure(labelKey)).toHaveAccessibleName(
        `${this.phone.t(labelKey)}: ${value}`
      );
    }
  }

  async pressLastBar(seriesKey: string) {
    // The chart receives taps on a transparent view that covers its bars.
    await this.phone.page
      .getByTestId(new RegExp(`^bar-chart-bar.${seriesKey}`))
      .last()
      .click({ force: true });
  }

  async chooseOption(labelKey: TranslationKey) {
    await this.phone.page.getByRole('radio', { name: this.phone.t(labelKey), exact: true }).click();
  }

  async chooseSection(section: 'khata' | 'payments') {
    await this.chooseOption(`reports.sections.${section}`);
  }

  async choosePeriod(period: PresetPeriod | 'custom' | 'allTime') {
    await this.chooseOption(`reports.periods.${period}`);
  }

  async chooseDate(field: 'fromDate' | 'toDate', date: string) {
    await this.getFigure(`common.fields.${field}`).click();
    await this.phone.chooseDate(date);
  }

  async applyDates() {
    await this.phone.getButton(this.phone.t('common.apply')).click();
    await this.phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  async openExport() {
    await this.phone.getButton(this.phone.t('statements.export.title')).click();
  }

  getExportButton(kind: ExportKind) {
    const { t } = this.phone;
    return this.phone.getButton(
      `${t('statements.export.share')}: ${t(`statements.export.titles.${kind}`)}`
    );
  }
}

export async function openReportsTab(phone: Phone) {
  await phone.openTab('Reports');
  return new ReportsPage(phone);
}
