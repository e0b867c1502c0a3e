import type { Phone } from '../support/Phone';

export class NotificationsPage {
  readonly unreadRows;
  readonly markAllReadButton;

  constructor(private readonly phone: Phone) {
    this.unreadRows = this.getRow(new RegExp(`^${phone.t('notifications.unread')},`));
    this.markAllReadButton = phone.getButton(phone.t('notifications.markAllRead'));
  }

  getRow(text: string | RegExp) {
    return this.phone.page.getByRole('button', { name: text });
  }
}
