import type { Phone } from '../support/Phone';

export class CustomerFormPage {
  readonly nameField;
  readonly phoneField;
  readonly openingAmountField;
  readonly saveButton;
  readonly deleteButton;
  readonly confirmationWordField;
  readonly confirmDeletionButton;

  constructor(phone: Phone) {
    const { page, t } = phone;
    const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
    this.nameField = getField(t('ledger.customerForm.name'));
    this.phoneField = getField(t('ledger.customerForm.phone'));
    this.openingAmountField = getField(t('ledger.customerForm.openingAmount'));
    this.saveButton = phone.getButton(t('ledger.customerForm.save'));
    this.deleteButton = phone.getButton(t('ledger.deleteCustomer.action'));
    this.confirmationWordField = getField(t('ledger.deleteCustomer.wordLabel'));
    this.confirmDeletionButton = phone.getButton(t('common.delete'));
  }

  async saveCustomer() {
    await this.saveButton.click();
    await this.saveButton.waitFor({ state: 'hidden' });
  }
}
