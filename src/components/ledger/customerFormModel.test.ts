import { expect, it } from 'vitest';
import { toPoisha } from '@domain/money';
import { customerFormSchema, toCustomerFormInput, toCustomerPrefill } from './customerFormModel';

function parseForm(fields: object) {
  return customerFormSchema.safeParse({
    ...toCustomerFormInput({ name: 'Rahim' }, 'en'),
    ...fields,
  });
}

it('needs only a name', () => {
  expect(parseForm({}).data).toMatchObject({ name: 'Rahim', phone: '', openingAmount: 0 });
});

it.each([
  ['০১৭১২৩৪৫৬৭৮', '+8801712345678'],
  ['02-9551234', '029551234'],
  ['+1 718 555 0123', '+17185550123'],
  ['+966 50 123 4567', '+966501234567'],
])('accepts the phone number %s', (phone, expectedPhone) => {
  expect(parseForm({ phone }).data?.phone).toBe(expectedPhone);
});

it.each([
  ['a blank name', { name: '  ' }, 'ledger.customerForm.nameRequired'],
  ['a 61-character name', { name: 'র'.repeat(61) }, 'ledger.customerForm.tooLong'],
  ['a 501-character note', { note: 'a'.repeat(501) }, 'ledger.customerForm.tooLong'],
  ['a 3-digit phone number', { phone: '017' }, 'common.phoneErrors.invalidContact'],
  [
    'a mobile number with a digit missing',
    { phone: '০১৭১২-৩৪৫৬৭' },
    'common.phoneErrors.invalidMobile',
  ],
  [
    'a mobile number with an extra digit',
    { phone: '+880 1712-3456789' },
    'common.phoneErrors.invalidMobile',
  ],
  ['a negative opening amount', { openingAmount: '-5' }, 'common.amountErrors.amount_negative'],
])('rejects %s', (_description, fields, expectedMessage) => {
  expect(parseForm(fields).error?.issues).toMatchObject([{ message: expectedMessage }]);
});

it('prefills Bangla digits that parse back to the stored values', () => {
  const input = toCustomerFormInput(
    { name: 'Rahim', phone: '+8801712345678', openingBalance: toPoisha(5050) },
    'bn'
  );

  expect(input).toMatchObject({ phone: '০১৭১২-৩৪৫৬৭৮', openingAmount: '৫০.৫০' });
  expect(parseForm(input).data).toMatchObject({ phone: '+8801712345678', openingAmount: 5050 });
});

it('prefills a negative opening balance as an advance', () => {
  expect(toCustomerFormInput({ openingBalance: toPoisha(-5050) }, 'en')).toMatchObject({
    openingAmount: '50.50',
    openingType: 'payment',
  });
});

it.each([
  [' Babul  Driver ', { name: 'Babul Driver' }],
  ['০১৭১২৩৪৫৬৭৮', { phone: '+8801712345678' }],
  [' ', {}],
])('puts the search "%s" into the matching field', (search, expectedPrefill) => {
  expect(toCustomerPrefill(search)).toEqual(expectedPrefill);
});
