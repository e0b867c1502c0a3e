import type { TranslationKey } from '@/i18n/i18n';
import type { Phone } from '../support/Phone';

export class SettingsPage {
  readonly saveButton;

  constructor(private readonly phone: Phone) {
    this.saveButton = phone.getButton(phone.t('common.save'));
  }

  getRow(labelKey: TranslationKey) {
    return this.phone.getButton(new RegExp(`^${this.phone.t(labelKey)}`));
  }

  async openRow(labelKey: TranslationKey) {
    await this.phone.openTab('Settings');
    await this.getRow(labelKey).click();
  }

  async pressDialogButton(labelKey: TranslationKey) {
    await this.phone.page
      .getByRole('dialog')
      .getByRole('button', { name: this.phone.t(labelKey), exact: true })
      .click();
  }

  async fillField(labelKey: TranslationKey, text: string) {
    await this.phone.getField(this.phone.t(labelKey)).fill(text);
  }

  async signOut() {
    await this.openRow('settings.signOut.label');
    await this.pressDialogButton('settings.signOut.label');
  }

  async changePassword(password: string, newPassword: string) {
    await this.openRow('settings.password.title');
    await this.fillField('auth.fields.currentPassword', password);
    await this.fillField('auth.fields.newPassword', newPassword);
    await this.fillField('auth.fields.confirmation', newPassword);
    await this.saveButton.click();
  }

  /** The first step of the PIN screen. */
  async confirmPassword(password: string) {
    await this.fillField('auth.fields.password', password);
    await this.phone.getButton(this.phone.t('common.continue')).click();
  }

  async setFirstPin(password: string, pin: string, confirmation = pin) {
    await this.openRow('settings.pin.setTitle');
    await this.confirmPassword(password);
    await this.phone.enterPin(pin);
    await this.phone.enterPin(confirmation);
  }

  /** Call on the Delete account screen. */
  async requestDeletion(password: string) {
    await this.phone.getButton(this.phone.t('settings.deletion.request')).click();
    await this.fillField('auth.fields.password', password);
    await this.pressDialogButton('settings.deletion.confirm');
  }
}
