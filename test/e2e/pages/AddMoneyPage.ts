import type { Phone } from '../support/Phone';

export class AddMoneyPage {
  readonly amountField;
  readonly checkoutButton;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.amountField = page.getByRole('textbox', { name: t('payments.amount'), exact: true });
    this.checkoutButton = phone.getButton(t('payments.addMoney.submit'));
  }

  async openFromHome() {
    await this.phone.getButton(this.phone.t('home.addMoney')).click();
  }

  /** Goes from Home to the provider's checkout page. */
  async startCheckout(amount: string) {
    await this.openFromHome();
    await this.amountField.fill(amount);
    await this.checkoutButton.click();
    await this.phone.checkoutPage.getByRole('button').first().waitFor();
  }

  async completeCheckout() {
    await this.phone.checkoutPage.getByRole('button', { name: '৳' }).click();
  }
}
