import { expect, test } from 'vitest';
import { addCustomer, openTestPhone } from '@test/support/ledger/testPhone';
import { openLedgerWithCustomers } from '../reports/ledgerFixtures';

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

async function searchNames(names: string[], search: string) {
  const { ledger } = await openLedgerWithCustomers(names.map((name) => ({ name })));
  return (await ledger.listCustomers({ search, limit: 10 })).items.map(({ name }) => name);
}

test.each([
  ['ahmad', 'আহমেদ'],
  ['munir', 'মনির'],
  ['mumtaz', 'মমতাজ'],
  ['salim', 'সেলিম'],
  ['russel', 'রাসেল'],
  ['mehdi', 'মেহেদী'],
  ['paul', 'পাল'],
  ['enterprise', 'এন্টারপ্রাইজ'],
  ['general', 'জেনারেল'],
])('%s and %s find each other by a loose match', async (latin, bangla) => {
  expect(await searchNames([bangla], latin)).toEqual([bangla]);
  expect(await searchNames([latin], bangla)).toEqual([latin]);
});

test('a whole word comes before the start of a word, and both before a loose match', async () => {
  const names = ['মুনির', 'মুনিরুল', 'আবু মনির'];

  expect(await searchNames(names, 'munir')).toEqual(names);
});

test.each([
  ['rahim', 'করিম'],
  ['rahim', 'রহমান'],
  ['jamal', 'জামিল'],
  ['paul', 'পলাশ'],
  ['rah', 'রুবেল'],
  ['শাহ', 'Sumon'],
])('%s does not find %s', async (search, name) => {
  expect(await searchNames([name], search)).toEqual([]);
});
