import type { Phone } from '../support/Phone';

const ACTION_LABEL_KEYS = {
  remind: 'ledger.customer.remind',
  sms: 'ledger.customer.sms',
  call: 'ledger.customer.call',
  received: 'ledger.entryType.payment',
} as const;

export class CollectPage {
  readonly customerRows;

  constructor(private readonly phone: Phone) {
    this.customerRows = phone.page
      .getByTestId('collect-list')
      .getByRole('button')
      .filter({ hasText: '৳' });
  }

  getAction(action: keyof typeof ACTION_LABEL_KEYS, name: string) {
    const { t } = this.phone;
    return this.phone.getButton(
      t('collect.actionFor', { action: t(ACTION_LABEL_KEYS[action]), name })
    );
  }
}

export async function openCollectFromHome(phone: Phone) {
  await phone.getButton(phone.t('collect.card.action')).click();
  return new CollectPage(phone);
}
