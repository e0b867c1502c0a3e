import type { CustomerSort } from '@/storage/ledger/customerQueries';
import type { BalanceStatus } from '@domain/ledger/balance';
import type { Phone } from '../support/Phone';
import { CustomerFormPage } from './CustomerFormPage';
import { CustomerPage } from './CustomerPage';
import { NeedsAttentionPage } from './NeedsAttentionPage';

export class LedgerPage {
  readonly list;
  readonly customerRows;
  readonly searchField;
  readonly totalReceivable;
  readonly syncedStatus;
  readonly needsAttentionLink;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.list = page.getByTestId('customer-list');
    this.customerRows = this.list.getByRole('button').filter({ hasText: '৳' });
    this.searchField = page.getByRole('searchbox', { name: t('ledger.list.search') });
    this.totalReceivable = page.getByRole('group', { name: t('ledger.list.totalReceivable') });
    this.syncedStatus = phone.getText(t('ledger.sync.synced'));
    this.needsAttentionLink = page.getByRole('button', { name: t('ledger.attention.title') });
  }

  getCustomerRow(name: string) {
    return this.customerRows.filter({ hasText: name });
  }

  async openCustomer(name: string) {
    await this.getCustomerRow(name).click();
    return new CustomerPage(this.phone);
  }

  async openCustomerForm() {
    await this.phone.getButton(this.phone.t('ledger.list.addCustomer')).click();
    return new CustomerFormPage(this.phone);
  }

  async openNeedsAttention() {
    await this.needsAttentionLink.click();
    return new NeedsAttentionPage(this.phone);
  }

  async chooseFilter(status: BalanceStatus) {
    const { page, t } = this.phone;
    await page.getByRole('radio', { name: t(`ledger.balanceStatus.${status}`) }).click();
  }

  async openSortSheet() {
    const { page, t } = this.phone;
    await page.getByRole('button', { name: t('ledger.list.sortButton', { sort: '' }) }).click();
  }

  async chooseSort(sort: CustomerSort) {
    const { page, t } = this.phone;
    await this.openSortSheet();
    await page.getByRole('radio', { name: t(`ledger.list.sorts.${sort}`) }).click();
  }
}

export async function openLedgerTab(phone: Phone) {
  await phone.openTab('Ledger');
  return new LedgerPage(phone);
}
