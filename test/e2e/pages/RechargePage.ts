import type { Phone } from '../support/Phone';
import { PaymentFormPage } from './PaymentFormPage';

export class RechargePage extends PaymentFormPage {
  readonly numberField;
  readonly contactsButton;
  readonly operatorButton;

  constructor(phone: Phone) {
    super(phone);
    this.numberField = this.getField(phone.t('payments.recharge.number'));
    this.operatorButton = phone.getButton(new RegExp(`^${phone.t('payments.recharge.operator')},`));
    this.contactsButton = phone.getButton(phone.t('payments.recharge.pickContact'));
  }

  async openFromHome() {
    await this.phone.getButton(this.phone.t('home.tiles.recharge')).click();
    await this.numberField.waitFor();
  }

  async fillForm(number: string, amount: string) {
    await this.numberField.fill(number);
    await this.amountField.fill(amount);
  }

  /** Goes from Home to the confirm sheet. */
  async startRecharge(number: string, amount: string) {
    await this.openFromHome();
    await this.fillForm(number, amount);
    await this.continueButton.click();
  }
}
