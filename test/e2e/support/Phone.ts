import { expect, type Page } from '@playwright/test';
import { getTranslator } from '@/i18n/i18n';
import type { TabParams } from '@/navigation/types';
import type { DevConfig } from '@dev/app/config';
import type { Switches } from '@dev/app/switches';
import type { Language } from '@domain/language';
import { localizeDigits } from '@domain/text';
import type { TestAccount } from '@test/support/testAccounts';
import { recordConsoleProblems } from './consoleProblems';
import { getInitialStorage } from './initialStorage';

const EXPOSED_ELEMENT_SELECTOR = ':visible:not([aria-hidden="true"] *)';

interface PhoneEnvironment {
  appUrl: string;
  apiUrl: string;
  language: Language;
}

interface LaunchOptions {
  switches?: Partial<Switches>;
  config?: Partial<DevConfig>;
}

/** One installation of the app: a page with its own storage, and the stand-ins around it. */
export class Phone {
  readonly t;
  readonly consoleProblems;
  /** The contact picker, date picker, share sheet or checkout browser, whichever is open. */
  readonly systemSheet;
  readonly systemBanner;
  readonly checkoutPage;

  constructor(
    readonly page: Page,
    readonly environment: PhoneEnvironment
  ) {
    this.t = getTranslator(environment.language);
    this.consoleProblems = recordConsoleProblems(page);
    this.systemSheet = page.getByTestId('system-sheet');
    this.systemBanner = page.getByTestId('system-banner');
    this.checkoutPage = this.systemSheet.frameLocator('iframe');
  }

  /** The first launch: signed in as `account`, or as a fresh install. Call it once per test. */
  async openApp(account: TestAccount | null = null, { switches = {}, config }: LaunchOptions = {}) {
    await this.page.context().addInitScript(
      ({ appUrl, overrides, storage }) => {
        if (location.origin !== appUrl) return;
        globalThis.devConfigOverrides = overrides;
        if (localStorage.length > 0) return;
        for (const [key, value] of Object.entries(storage))
          localStorage.setItem(key, JSON.stringify(value));
      },
      {
        appUrl: this.environment.appUrl,
        overrides: {
          apiUrl: this.environment.apiUrl,
          isSmsInboxEnabled: false,
          sentryDsn: '',
          ...config,
        },
        storage: await getInitialStorage(account, switches),
      }
    );
    await this.page.goto(this.environment.appUrl);
    await this.waitForFirstScreen();
  }

  /** Kills the app and starts it again. Storage and switches are kept. */
  async restartApp() {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  private async waitForFirstScreen() {
    await this.page.getByRole('main').getByRole('button').first().waitFor();
  }

  /** Waits until the AsyncStorage value under `storageKey` contains `text`. */
  async waitForSavedText(storageKey: string, text: string) {
    const readValue = () => this.page.evaluate((key) => localStorage.getItem(key), storageKey);
    await expect.poll(readValue).toContain(text);
  }

  async setSwitches(changes: Partial<Switches>) {
    await this.page.evaluate((values) => globalThis.devControls.updateSwitches(values), changes);
  }

  async setAppState(appState: 'active' | 'background') {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      },
      appState === 'active' ? 'visible' : 'hidden'
    );
  }

  getTab(name: keyof TabParams) {
    return this.page.getByRole('tab', { name: this.t(`settings.tabs.${name}`) });
  }

  async openTab(name: keyof TabParams) {
    await this.getTab(name).click();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Unlike `page.getByText`, skips inactive tabs, covered screens and the page behind a dialog. */
  getText(text: string | RegExp, options?: { exact: boolean }) {
    return this.page.getByText(text, options).and(this.page.locator(EXPOSED_ELEMENT_SELECTOR));
  }

  getField(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator(EXPOSED_ELEMENT_SELECTOR));
  }

  async goBack() {
    await this.getButton(this.t('common.back')).click();
  }

  async enterPin(pin: string) {
    for (const digit of localizeDigits(pin, this.environment.language))
      await this.getButton(digit).click();
  }

  async chooseDate(date: string) {
    await this.systemSheet.getByLabel('Date').fill(date);
    await this.systemSheet.getByRole('button', { name: 'OK' }).click();
  }

  async chooseContact(name: string) {
    await this.systemSheet.getByRole('button', { name }).click();
  }

  async closeSystemSheet() {
    await this.systemSheet.getByRole('button', { name: 'Close' }).click();
  }

  /** Waits for the app to share, print, export or dial, closes that sheet, and returns the output. */
  async takeOutput() {
    await this.closeSystemSheet();
    return this.page.evaluate(() => globalThis.devControls.deviceOutputs.pop());
  }

  expectNoConsoleProblems() {
    expect(this.consoleProblems.getUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  }
}
