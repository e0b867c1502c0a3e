import { expect, test } from 'vitest';
import { CATALOGUES } from './catalogues/catalogue';
import { renderNotification } from './renderNotification';

const BILL = {
  paymentKind: 'bill',
  amount: 1250_00,
  fee: 5_00,
  target: '00123456',
  billerName: { en: 'DESCO', bn: 'ডেসকো' },
};

test('a refund states the amount plus the fee', () => {
  expect(renderNotification({ kind: 'paymentRefunded', params: BILL }, 'en').body).toBe(
    'The payment to DESCO (00123456) failed. ৳1,255 is back in your wallet.'
  );
});

test("a bill uses the biller's name in the reader's language", () => {
  expect(renderNotification({ kind: 'paymentSucceeded', params: BILL }, 'bn').body).toContain(
    'ডেসকো'
  );
});

test.each([
  [700_00, 'Rahim owed ৳700 '],
  [-50_00, 'Rahim had an advance of ৳50 '],
  [0, 'Rahim owed nothing '],
])(
  'a deleted customer with the balance %i is described without a sign',
  (balance, expectedText) => {
    const content = { kind: 'customerDeletedWithBalance', params: { name: 'Rahim', balance } };
    expect(renderNotification(content, 'en').body).toContain(expectedText);
  }
);

test.each([
  ['en', 160],
  ['bn', 70],
])('each SMS in %s fits one segment of %i characters', (language, segmentLength) => {
  for (const renderSms of Object.values(CATALOGUES[language].sms)) {
    expect(renderSms('123456').length).toBeLessThanOrEqual(segmentLength);
  }
});
