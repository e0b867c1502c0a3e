import type { Phone } from '../support/Phone';

export class ResultPage {
  readonly reference;
  readonly balance;
  readonly doneButton;
  readonly newRechargeButton;

  constructor(private readonly phone: Phone) {
    const { t } = phone;
    this.reference = this.getRow(t('receipts.reference'));
    this.balance = this.getRow(t('payments.result.balance'));
    this.doneButton = phone.getButton(t('common.done'));
    this.newRechargeButton = phone.getButton(t('payments.result.newRecharge'));
  }

  getTitle(name: string) {
    return this.phone.page.getByRole('heading', { name, exact: true });
  }

  getRow(name: string | RegExp) {
    return this.phone.page.getByRole('group', { name, exact: true });
  }

  async savePayee(kind: 'recharge' | 'bill', nickname: string) {
    const { page, t } = this.phone;
    await page.getByRole('button', { name: t(`payees.saveTitle.${kind}`) }).click();
    await page.getByRole('textbox', { name: t('payees.nickname') }).fill(nickname);
    await this.phone.getButton(t('common.save')).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
}
