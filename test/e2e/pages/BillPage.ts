import type { Phone } from '../support/Phone';
import { PaymentFormPage } from './PaymentFormPage';

/** The list of billers and one biller's form. */
export class BillPage extends PaymentFormPage {
  readonly searchField;
  readonly accountField;
  readonly months;
  readonly fetchButton;
  readonly payButton;

  constructor(phone: Phone) {
    super(phone);
    const { page, t } = phone;
    this.searchField = page.getByRole('searchbox', { name: t('payments.billers.search') });
    // Each biller gives this field its own label.
    this.accountField = page.getByRole('textbox').first();
    this.months = page
      .getByRole('radiogroup', { name: t('payments.bill.month') })
      .getByRole('radio');
    this.fetchButton = phone.getButton(t('payments.bill.fetch'));
    this.payButton = phone.getButton(
      new RegExp(`^${t('payments.bill.pay', { amount: '৳\\S+' })}$`)
    );
  }

  async openFromHome() {
    await this.phone.getButton(this.phone.t('home.tiles.billPay')).click();
    await this.searchField.waitFor();
  }

  getBiller(name: string) {
    return this.phone.getButton(new RegExp(`^${name}`));
  }

  async openBiller(name: string) {
    await this.openFromHome();
    await this.getBiller(name).click();
  }

  async fetchBill(account: string) {
    await this.accountField.fill(account);
    await this.fetchButton.click();
  }

  getRow(name: string) {
    return this.phone.page.getByRole('group', { name, exact: true });
  }
}
