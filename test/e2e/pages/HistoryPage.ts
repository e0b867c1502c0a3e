import type { HistorySelection } from '@/components/history/historySelection';
import type { TransactionStatus } from '@domain/contracts/transactions';
import type { Phone } from '../support/Phone';

export class HistoryPage {
  readonly transactionRows;
  private readonly sheet;

  constructor(private readonly phone: Phone) {
    this.transactionRows = this.getRow('৳');
    this.sheet = phone.page.getByRole('dialog');
  }

  getRow(text: string | RegExp) {
    return this.phone.page.getByRole('button', { name: text });
  }

  getTotal(name: 'spent' | 'added' | 'refunded') {
    return this.phone.page.getByRole('group', {
      name: `${this.phone.t(`history.totals.${name}`)}:`,
    });
  }

  async selectType(type: HistorySelection['type']) {
    const name = this.phone.t(`history.filters.types.${type}`);
    await this.phone.page.getByRole('radio', { name, exact: true }).click();
  }

  async openSearch() {
    await this.phone.getButton(this.phone.t('history.openSearch')).click();
  }

  async searchHistory(text: string) {
    await this.phone.page.getByRole('searchbox').fill(text);
  }

  async openFilters() {
    await this.phone.getButton(this.phone.t('history.filters.title')).click();
  }

  async selectStatus(status: TransactionStatus) {
    await this.sheet
      .getByRole('radio', { name: this.phone.t(`history.statuses.${status}`) })
      .click();
  }

  async selectPeriod(period: HistorySelection['period']) {
    await this.sheet
      .getByRole('radio', { name: this.phone.t(`history.filters.periods.${period}`) })
      .click();
  }

  async selectEndDate(date: string) {
    await this.sheet
      .getByRole('button', { name: `${this.phone.t('common.fields.toDate')}:` })
      .click();
    await this.phone.chooseDate(date);
  }

  async applyFilters() {
    await this.phone.getButton(this.phone.t('common.apply')).click();
    await this.sheet.waitFor({ state: 'hidden' });
  }
}
