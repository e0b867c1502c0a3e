import type { Phone } from '../support/Phone';

export class HomePage {
  readonly balance;
  readonly bell;
  readonly checkPendingButton;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.balance = page.getByRole('group', { name: t('home.walletBalance') });
    this.bell = phone.getButton(new RegExp(`^${t('notifications.title')}`));
    this.checkPendingButton = phone.getButton(t('home.pending.checkLabel'));
  }

  getTile(name: 'recharge' | 'billPay' | 'ledger' | 'history') {
    return this.phone.getButton(this.phone.t(`home.tiles.${name}`));
  }

  getSetupStep(name: 'wallet' | 'ledger' | 'pin') {
    return this.getRow(this.phone.t(`home.setup.${name}.label`));
  }

  getRow(text: string | RegExp) {
    return this.phone.page.getByRole('button', { name: text });
  }
}
