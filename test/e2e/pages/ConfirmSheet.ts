import type { Phone } from '../support/Phone';

export class ConfirmSheet {
  readonly dialog;
  readonly alert;
  readonly pinPrompt;
  readonly passwordField;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    const titles = [t('payments.confirm.rechargeTitle'), t('payments.confirm.billTitle')];
    this.dialog = page.getByRole('dialog', { name: new RegExp(titles.join('|')) });
    this.alert = this.dialog.getByRole('alert');
    this.pinPrompt = this.dialog.getByText(t('payments.confirm.enterPin'));
    this.passwordField = this.dialog.getByLabel(t('auth.fields.password'), { exact: true });
  }

  getRow(name: string) {
    return this.dialog.getByRole('group', { name, exact: true });
  }

  async enterPin(pin: string) {
    await this.pinPrompt.waitFor();
    await this.phone.enterPin(pin);
  }

  async enterPassword(password: string) {
    await this.passwordField.fill(password);
    await this.passwordField.press('Enter');
  }
}
