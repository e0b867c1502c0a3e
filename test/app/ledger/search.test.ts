import { expect, test } from 'vitest';
import { addCustomer, openTestPhone } from '@test/support/ledger/testPhone';

const CUSTOMERS = [
  { name: 'রহিম উদ্দিন', phone: '01712345678' },
  { name: 'করিম মি\u09DFা', note: 'বাসা ৪২' },
  { name: 'Abdur Rahim' },
  { name: 'Abu Ibrahim', note: 'Tea stall, 5% off' },
  { name: 'Abdul Rohim' },
  { name: 'মোঃ আলাউদ্দিন' },
  { name: 'সুমন আলী' },
  { name: 'আলিম' },
];

test.each([
  ['RAHIM', ['Abdur Rahim', 'Abu Ibrahim', 'Abdul Rohim', 'রহিম উদ্দিন']],
  ['রহিম', ['রহিম উদ্দিন', 'Abdul Rohim', 'Abdur Rahim']],
  ['uddin rah', ['রহিম উদ্দিন']],
  ['kor', ['করিম মিয়া']],
  ['মি\u09AF\u09BCা', ['করিম মিয়া']],
  ['md. ala uddin', ['মোঃ আলাউদ্দিন']],
  ['ali', ['সুমন আলী', 'আলিম']],
  ['42', ['করিম মিয়া']],
  ['stall', ['Abu Ibrahim']],
  ['০১৭১২-৩৪', ['রহিম উদ্দিন']],
  ['+880 1712', ['রহিম উদ্দিন']],
  ['%', ['Abu Ibrahim']],
  ['_', []],
  ['zo '.repeat(2000), []],
])('search %# finds its customers, literal matches first', async (search, expectedNames) => {
  const phone = await openTestPhone();
  for (const customer of CUSTOMERS) await addCustomer(phone, customer);

  const { items } = await phone.ledger.listCustomers({ search, limit: 10 });

  expect(items.map(({ name }) => name)).toEqual(expectedNames.map((name) => name.normalize()));
});
