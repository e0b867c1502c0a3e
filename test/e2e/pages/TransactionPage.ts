import type { Phone } from '../support/Phone';

export class TransactionPage {
  readonly timelineSteps;
  readonly ledgerEntryLink;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.timelineSteps = page
      .getByRole('list', { name: t('history.detail.timeline') })
      .getByRole('listitem');
    this.ledgerEntryLink = page.getByRole('button', { name: t('history.detail.ledgerEntry') });
  }

  getField(label: string) {
    return this.phone.page.getByRole('group', { name: label, exact: true });
  }

  /** Shares the receipt and loads its HTML into a new page that has no network. */
  async openSharedReceipt() {
    await this.phone.getButton(this.phone.t('receipts.share')).click();
    const { html } = await this.phone.takeOutput();
    const receiptPage = await this.phone.page.context().newPage();
    await receiptPage.route('**', (route) => route.abort());
    await receiptPage.setContent(html);
    await receiptPage.evaluate(() => document.fonts.ready);
    return receiptPage;
  }
}
