import { MINUTE_MS } from '@domain/duration';
import type { Phone } from '../support/Phone';

export class UnlockPage {
  readonly pinHeading;
  readonly usePasswordButton;

  constructor(private readonly phone: Phone) {
    const { page, t } = phone;
    this.pinHeading = page.getByRole('heading', { name: t('auth.unlock.title.pin') });
    this.usePasswordButton = phone.getButton(t('auth.unlock.usePassword'));
  }

  async movePhoneClock(minuteCount: number) {
    const nowMs = await this.phone.page.evaluate(() => Date.now());
    await this.phone.page.clock.setSystemTime(nowMs + minuteCount * MINUTE_MS);
  }

  async simulateBackgroundMinutes(minuteCount: number) {
    await this.phone.setAppState('background');
    await this.movePhoneClock(minuteCount);
    await this.phone.setAppState('active');
  }

  async submitPassword(password: string) {
    await this.phone.getField(this.phone.t('auth.fields.password')).fill(password);
    await this.phone.getButton(this.phone.t('auth.unlock.submit')).click();
  }
}
