import type { Phone } from '../support/Phone';

/** The controls that Recharge and the bill form share. */
export class PaymentFormPage {
  readonly amountField;
  readonly continueButton;
  readonly creditSwitch;
  readonly serviceChargeField;

  constructor(protected readonly phone: Phone) {
    const { page, t } = phone;
    this.amountField = this.getField(t('payments.amount'));
    this.continueButton = phone.getButton(t('common.continue'));
    this.creditSwitch = page.getByRole('switch', { name: t('payments.credit.toggle') });
    this.serviceChargeField = this.getField(t('payments.credit.serviceCharge'));
  }

  getField(name: string) {
    return this.phone.page.getByRole('textbox', { name, exact: true });
  }

  getOption(name: string) {
    return this.phone.page.getByRole('radio', { name, exact: true });
  }
}
