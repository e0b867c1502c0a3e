import { expect, it } from 'vitest';
import { convertTakaToPoisha } from '@domain/money';
import { buildBalanceMessage, buildEntryMessage } from './customerMessages';

const TODAY = '2026-08-01';
const sender = {
  name: 'Habib',
  shopName: 'Habib Store',
  paymentInstructions: 'Wallet 01711-000000',
};

function buildContext(balanceTaka: number) {
  return {
    customer: { name: 'Rahim', balance: convertTakaToPoisha(balanceTaka) },
    sender,
    language: 'en' as const,
  };
}

it('asks for a due, says how to pay and signs with the shop name', () => {
  expect(buildBalanceMessage(buildContext(700), TODAY).split('\n')).toEqual([
    'Dear Rahim,',
    'A gentle reminder that ৳700 is due as of 1 August 2026. Please pay when you can.',
    'How to pay: Wallet 01711-000000',
    'Thank you,',
    'Habib Store',
  ]);
});

it.each([
  [0, 'Your account is fully settled as of 1 August 2026.'],
  [-50, 'You have an advance of ৳50 with us as of 1 August 2026.'],
])('demands nothing for a balance of %i taka', (balanceTaka, expectedLine) => {
  expect(buildBalanceMessage(buildContext(balanceTaka), TODAY)).toBe(
    `Dear Rahim,\n${expectedLine}\nThank you,\nHabib Store`
  );
});

it('signs with the account name when there is no shop name', () => {
  const context = { ...buildContext(700), sender: { ...sender, shopName: null } };

  expect(buildBalanceMessage(context, TODAY)).toMatch(/\nHabib$/);
});

it('writes the amount and date in Bangla', () => {
  const message = buildBalanceMessage({ ...buildContext(1250), language: 'bn' }, TODAY);

  expect(message).toContain('১ আগস্ট ২০২৬ পর্যন্ত আপনার বাকি ৳১,২৫০');
});

it('gives an entry with its note and the new balance', () => {
  const entry = {
    type: 'credit' as const,
    amount: convertTakaToPoisha(195),
    date: TODAY,
    note: 'Rice',
  };

  expect(buildEntryMessage(buildContext(895), entry)).toContain(
    'You took ৳195 on credit on 1 August 2026.\nDetails: Rice\nYour total due is now ৳895.'
  );
});
