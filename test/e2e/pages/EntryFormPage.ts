import type { Phone } from '../support/Phone';

export class EntryFormPage {
  readonly amountField;
  readonly noteField;
  readonly dateButton;
  readonly balanceAfter;
  readonly saveButton;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.amountField = page.getByRole('textbox', { name: t('ledger.entryForm.amount') });
    this.noteField = page.getByRole('textbox', { name: t('ledger.entryForm.note') });
    this.dateButton = page.getByRole('button', { name: `${t('ledger.entryForm.date')}:` });
    this.balanceAfter = page.getByRole('group', { name: t('ledger.entryForm.balanceAfter') });
    this.saveButton = phone.getButton(t('ledger.entryForm.save'));
  }

  async chooseDate(date: string) {
    await this.dateButton.click();
    await this.phone.chooseDate(date);
  }

  async saveEntry() {
    await this.saveButton.click();
    await this.saveButton.waitFor({ state: 'hidden' });
  }
}
