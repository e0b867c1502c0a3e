import type { EntryType } from '@domain/contracts/ledger';
import type { Phone } from '../support/Phone';
import { CustomerFormPage } from './CustomerFormPage';
import { EntryFormPage } from './EntryFormPage';

export class CustomerPage {
  readonly balance;
  readonly timeline;
  readonly entryRows;
  readonly unsyncedBadges;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.balance = page.getByRole('group', { name: t('ledger.customer.balance'), exact: true });
    this.timeline = page.getByTestId('timeline');
    this.entryRows = this.timeline.getByRole('button').filter({ hasText: '৳' });
    this.unsyncedBadges = this.timeline.getByLabel(t('ledger.sync.unsyncedRow'));
  }

  async openEntryForm(type: EntryType) {
    await this.phone.getButton(this.phone.t(`ledger.entryType.${type}`)).click();
    return new EntryFormPage(this.phone);
  }

  async addEntry(type: EntryType, amount: string) {
    const entryForm = await this.openEntryForm(type);
    await entryForm.amountField.fill(amount);
    await entryForm.saveEntry();
  }

  async openEntry(rowText: string) {
    await this.entryRows.filter({ hasText: rowText }).first().click();
    return new EntryFormPage(this.phone);
  }

  async scrollTimeline(scrollTop: number) {
    await this.timeline.evaluate((element, offset) => (element.scrollTop = offset), scrollTop);
  }

  async openEditForm() {
    await this.phone.getButton(this.phone.t('ledger.customerForm.editTitle')).click();
    return new CustomerFormPage(this.phone);
  }
}
