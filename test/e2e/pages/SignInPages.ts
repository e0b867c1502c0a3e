import type { Phone } from '../support/Phone';

/** Welcome, Register, Password, the code screen and the password reset. */
export class SignInPages {
  readonly phoneField;
  readonly nameField;
  readonly passwordField;
  readonly newPasswordField;
  readonly confirmationField;
  readonly pinField;
  readonly codeField;
  readonly signInButton;
  readonly sendCodeButton;

  constructor(private readonly phone: Phone) {
    const { t } = phone;
    this.phoneField = phone.getField(t('auth.fields.phone'));
    this.nameField = phone.getField(t('auth.fields.name'));
    this.passwordField = phone.getField(t('auth.fields.password'));
    this.newPasswordField = phone.getField(t('auth.fields.newPassword'));
    this.confirmationField = phone.getField(t('auth.fields.confirmation'));
    this.pinField = phone.getField(t('auth.fields.pin'));
    this.codeField = phone.getField(t('auth.fields.code'));
    this.signInButton = phone.getButton(t('auth.password.submit'));
    this.sendCodeButton = phone.getButton(t('auth.sendCode'));
  }

  async submitPhoneNumber(phoneNumber: string) {
    await this.phoneField.fill(phoneNumber);
    await this.phone.getButton(this.phone.t('common.continue')).click();
  }

  async submitRegistration(name: string, password: string, confirmation = password) {
    await this.nameField.fill(name);
    await this.passwordField.fill(password);
    await this.confirmationField.fill(confirmation);
    await this.sendCodeButton.click();
  }

  async submitPassword(password: string) {
    await this.passwordField.fill(password);
    await this.signInButton.click();
  }

  async signIn(account: { phone: string; password: string }) {
    await this.submitPhoneNumber(account.phone);
    await this.submitPassword(account.password);
  }

  /** Enters the latest code that `server` sent to `phoneNumber`. */
  async enterReceivedCode(server, phoneNumber: string) {
    await this.codeField.waitFor();
    await this.codeField.fill(server.sms.getLatestCode(phoneNumber));
  }

  async openPasswordReset(phoneNumber: string) {
    await this.submitPhoneNumber(phoneNumber);
    await this.phone.getButton(this.phone.t('auth.password.forgot')).click();
  }

  async submitNewPassword(password: string) {
    await this.newPasswordField.fill(password);
    await this.confirmationField.fill(password);
    await this.phone.getButton(this.phone.t('auth.reset.submit')).click();
  }
}
