import { expect, test } from 'vitest';
import { openLedgerWithCustomers } from '../reports/ledgerFixtures';

/** Model-labelled spellings of people's and shops' names. The sound rules are not tuned to them. */
const SPELLINGS = `
  anisur আনিসুর, ashraful আশরাফুল, azizul আজিজুল, babul বাবুল, badsha বাদশা,
  belayet বেলায়েত, billal বিল্লাল, borhan বোরহান, bulbul বুলবুল, dulal দুলাল, ekram একরাম,
  elias ইলিয়াস, enayet এনায়েত, ershad এরশাদ, fazlu ফজলু, ferdous ফেরদৌস, firoz ফিরোজ,
  golam গোলাম, gias গিয়াস, habibur হাবিবুর, hafeez হাফিজ, haroon হারুন, helal হেলাল,
  humayun হুমায়ুন, idris ইদ্রিস, ismail ইসমাইল, jalil জলিল, jewel জুয়েল, joynal জয়নাল,
  kader কাদের, khaled খালেদ, khokon খোকন, khorshed খোরশেদ, liton লিটন, lutfor লুৎফর,
  mahbub মাহবুব, mahfuz মাহফুজ, malek মালেক, masood মাসুদ, matiur মতিউর, milon মিলন,
  mizan মিজান, mokbul মকবুল, mujibur মজিবুর, mustafiz মোস্তাফিজ, nasir নাসির, nayeem নাঈম,
  obaidul ওবায়দুল, parvez পারভেজ, rashed রাশেদ, razzak রাজ্জাক, rezaul রেজাউল,
  riyad রিয়াদ, sabbir সাব্বির, saiful সাইফুল, shafiqul শফিকুল, shamsul শামসুল,
  sohail সোহেল, sujon সুজন, sultan সুলতান, tareq তারেক, tofazzal তোফাজ্জল, touhid তৌহিদ,
  zakir জাকির, zahurul জহুরুল, amena আমেনা, asma আসমা, bilkis বিলকিস, farzana ফারজানা,
  halima হালিমা, jesmin জেসমিন, kulsum কুলসুম, laily লাইলী, moriom মরিয়ম,
  monowara মনোয়ারা, nasreen নাসরিন, nilufar নিলুফার, parveen পারভীন, rabeya রাবেয়া,
  rokeya রোকেয়া, rozina রোজিনা, saleha সালেহা, shefali শেফালী, sheuli শিউলি,
  taslima তাসলিমা, ajoy অজয়, biplob বিপ্লব, dilip দিলীপ, gopal গোপাল, goutam গৌতম,
  narayan নারায়ণ, prodip প্রদীপ, ranjit রঞ্জিত, subrata সুব্রত, ujjal উজ্জ্বল,
  chakraborty চক্রবর্তী, debnath দেবনাথ, ghosh ঘোষ, roy রায়, sarker সরকার,
  howlader হাওলাদার, talukder তালুকদার, mondol মন্ডল, mollah মোল্লা, munshi মুন্সি,
  bepari ব্যাপারী, patwary পাটোয়ারী, khandaker খন্দকার, sikder শিকদার, mridha মৃধা,
  dutta দত্ত, mullick মল্লিক, bismillah বিসমিল্লাহ, madina মদিনা, janata জনতা,
  bhandar ভান্ডার, bitan বিতান, mistanno মিষ্টান্ন, bostraloy বস্ত্রালয়,
  jewellers জুয়েলার্স, hardware হার্ডওয়্যার, electronics ইলেকট্রনিক্স,
  confectionery কনফেকশনারি, library লাইব্রেরি, restaurant রেস্টুরেন্ট, saloon সেলুন,
  cosmetics কসমেটিকস, motors মটরস, poultry পোল্ট্রি, agency এজেন্সি, studio স্টুডিও,
  decorator ডেকোরেটর, garments গার্মেন্টস, computer কম্পিউটার, sweets সুইটস,
  laundry লন্ড্রি, meghna মেঘনা, rupali রূপালী, sotota সততা, padma পদ্মা`
  .normalize()
  .split(',')
  .map((pair) => pair.trim().split(' '));

const DIRECTIONS = [
  ['Latin', SPELLINGS],
  ['Bangla', SPELLINGS.map(([latin, bangla]) => [bangla, latin])],
];

async function collectSearchErrors(pairs: string[][]) {
  const { ledger } = await openLedgerWithCustomers(pairs.map(([, name]) => ({ name })));
  const missedNames = [];
  const falseMatches = [];
  for (const [search, expectedName] of pairs) {
    const { items } = await ledger.listCustomers({ search, limit: pairs.length });
    if (!items.some(({ name }) => name === expectedName)) missedNames.push(expectedName);
    falseMatches.push(...items.filter(({ name }) => name !== expectedName));
  }
  return { missedNames, falseMatches };
}

test.each(DIRECTIONS)('each %s spelling finds the other script', async (_script, pairs) => {
  expect((await collectSearchErrors(pairs)).missedNames).toEqual([]);
});

test.each(DIRECTIONS)('the 140 %s searches find at most 20 other names', async (_script, pairs) => {
  expect((await collectSearchErrors(pairs)).falseMatches.length).toBeLessThanOrEqual(20);
});
