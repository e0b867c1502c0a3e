import type { Language } from '@domain/language';
import { formatTaka } from '@domain/money';
import type { CheckoutOrder } from '@server/providers/checkout';
import { html, raw } from 'hono/html';
import { CHECKOUT_STYLES } from './checkoutStyles';

const TEXT_BY_LANGUAGE = {
  en: {
    title: 'Test checkout',
    subtitle: 'No real money moves',
    amount: 'Amount to pay',
    merchant: 'Pay to',
    merchantName: 'Doel Khata wallet',
    reference: 'Reference',
    method: 'Pay with',
    methods: ['Mobile wallet', 'Card', 'Bank'],
    formatPayLabel: (amount: string) => `Pay ${amount}`,
    otherOutcomes: 'Or try another outcome',
    decline: 'Decline the payment',
    leavePending: 'Leave it pending',
    cancel: 'Cancel',
    expired: 'This checkout has expired.',
    finished: 'Taking you back…',
    returnToApp: 'Return to Doel Khata',
  },
  bn: {
    title: 'টেস্ট চেকআউট',
    subtitle: 'আসল টাকা কাটা হবে না',
    amount: 'পরিশোধের পরিমাণ',
    merchant: 'প্রাপক',
    merchantName: 'দোয়েল খাতা ওয়ালেট',
    reference: 'রেফারেন্স',
    method: 'পরিশোধের মাধ্যম',
    methods: ['মোবাইল ওয়ালেট', 'কার্ড', 'ব্যাংক'],
    formatPayLabel: (amount: string) => `${amount} পরিশোধ করুন`,
    otherOutcomes: 'অথবা অন্য ফলাফল দেখুন',
    decline: 'পেমেন্ট ব্যর্থ করুন',
    leavePending: 'প্রক্রিয়াধীন রাখুন',
    cancel: 'বাতিল',
    expired: 'এই চেকআউটের মেয়াদ শেষ।',
    finished: 'ফিরিয়ে নেওয়া হচ্ছে…',
    returnToApp: 'দোয়েল খাতায় ফিরুন',
  },
};

function renderLayout(language: Language, content: ReturnType<typeof html>) {
  const text = TEXT_BY_LANGUAGE[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${text.title}</title>
        <style>
          ${raw(CHECKOUT_STYLES)}
        </style>
      </head>
      <body>
        <header>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <rect x="5" y="10.5" width="14" height="10" rx="2.5" />
            <path d="M8.5 10.5V7.5a3.5 3.5 0 0 1 7 0v3" />
          </svg>
          <div>
            <h1>${text.title}</h1>
            <p>${text.subtitle}</p>
          </div>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}

export function renderCheckoutPage({ reference, amount, language }: CheckoutOrder) {
  const text = TEXT_BY_LANGUAGE[language];
  const methodOptions = text.methods.map(
    (method, index) =>
      html`<label
        ><input type="radio" name="method" ${index === 0 ? 'checked' : ''} />${method}</label
      >`
  );
  return renderLayout(
    language,
    html`<section>
        <p class="caption">${text.amount}</p>
        <p class="amount">${formatTaka(amount, language, { alwaysShowPoisha: true })}</p>
        <dl>
          <dt>${text.merchant}</dt>
          <dd>${text.merchantName}</dd>
          <dt>${text.reference}</dt>
          <dd>${reference}</dd>
        </dl>
      </section>
      <form method="post" action="/dev/checkout/${reference}/submit">
        <fieldset>
          <legend>${text.method}</legend>
          ${methodOptions}
        </fieldset>
        <button class="primary" name="outcome" value="success">
          ${text.formatPayLabel(formatTaka(amount, language))}
        </button>
        <p class="caption">${text.otherOutcomes}</p>
        <div class="row">
          <button name="outcome" value="failed">${text.decline}</button>
          <button name="outcome" value="pending">${text.leavePending}</button>
        </div>
        <button class="plain" name="outcome" value="cancelled">${text.cancel}</button>
      </form>`
  );
}

/** In the browser preview the checkout is a frame, which cannot follow the app's URL scheme. */
export function renderReturnPage(language: Language, returnPath: string) {
  return renderLayout(
    language,
    html`<section><p class="caption">${TEXT_BY_LANGUAGE[language].finished}</p></section>
      <a class="primary" href="${returnPath}">${TEXT_BY_LANGUAGE[language].returnToApp}</a>
      <script>
        if (window.parent === window) location.replace(document.querySelector('a').href);
        else window.parent.postMessage('checkout-finished', '*');
      </script>`
  );
}

export function renderExpiredPage() {
  return renderLayout(
    'en',
    html`<section>
      <p class="caption">${TEXT_BY_LANGUAGE.en.expired}</p>
      <p class="caption" lang="bn">${TEXT_BY_LANGUAGE.bn.expired}</p>
    </section>`
  );
}
