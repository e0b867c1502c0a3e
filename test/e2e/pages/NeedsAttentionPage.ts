import type { Phone } from '../support/Phone';

export class NeedsAttentionPage {
  readonly fixButton;
  readonly moveButton;
  readonly discardButton;
  readonly emptyMessage;

  constructor(private readonly phone: Phone) {
    const { t } = phone;
    this.fixButton = phone.getButton(t('ledger.attention.fix')).first();
    this.moveButton = phone.getButton(t('ledger.attention.move')).first();
    this.discardButton = phone.getButton(t('ledger.attention.discard')).first();
    this.emptyMessage = phone.getText(t('ledger.attention.empty'));
  }

  /** A button of the open customer picker or discard dialog. */
  getOverlayButton(name: string) {
    return this.phone.page.getByRole('dialog').getByRole('button', { name });
  }
}
