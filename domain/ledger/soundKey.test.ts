import { expect, test } from 'vitest';
import { toSearchKey } from './searchKey';
import { getSoundKeys } from './soundKey';

const SAME_NAMES = `
  rahim রহিম, rohim রহিম, karim করিম, jamal জামাল, fatema ফাতেমা, shahin শাহীন, sumon সুমন,
  abdul আব্দুল, hossain হোসেন, khadija খাদিজা, nazrul নজরুল, rafiq রফিক, abdul আবদুল,
  mohammad মোহাম্মদ, muhammed মোহাম্মদ, ahmed আহমদ, chowdhury চৌধুরী, anwar আনোয়ার,
  yusuf ইউসুফ, yasmin ইয়াসমিন, miah মিয়া, biswas বিশ্বাস, swapan স্বপন, lakshmi লক্ষ্মী,
  tanvir তানভীর, ayesha আয়েশা, syed সৈয়দ, abdullah আব্দুল্লাহ, shankar শংকর, krishna কৃষ্ণ,
  sattar ছাত্তার, chand চাঁদ, faisal ফয়সাল, wahid ওয়াহিদ, noor নূর, barua বড়ুয়া,
  mazumder মজুমদার, bhuiya ভূঁইয়া, jahangir জাহাঙ্গীর, sanjay সঞ্জয়, bidyut বিদ্যুৎ,
  siddique সিদ্দিক, haque হক, farooq ফারুক, emran ইমরান, omar ওমর, sumaiya সুমাইয়া,
  mostafa মোস্তফা, delwar দেলোয়ার, rubel রুবেল, jyoti জ্যোতি, akhter আক্তার, sheikh শেখ,
  mazhar মাজহার, kawsar কাউসার, shoaib শোয়েব, iqbal ইকবাল, rizwan রিজওয়ান, store স্টোর,
  begum বেগম, huq হক, quasem কাশেম, anamul এনামুল, ridoy হৃদয়, bhuiyan ভূঁইয়া, mia মিঞা,
  bacchu বাচ্চু, sunny সানি, lucky লাকি, md. মোঃ, md মোহাম্মদ, mohammed মো., mst মোছাঃ, sk শেখ,
  abdur আঃ, mosharraf মোশাররফ`
  .split(',')
  .map((pair) => pair.trim().split(' '));

function hasCommonKey(left: string, right: string): boolean {
  const rightKeys = getSoundKeys(toSearchKey(right)).flat();
  return getSoundKeys(toSearchKey(left))
    .flat()
    .some((key) => rightKeys.includes(key));
}

test.each(SAME_NAMES)('%s and %s share a sound key', (latin, bangla) => {
  expect(hasCommonKey(latin, bangla)).toBe(true);
});

test.each([
  ['rahim', 'করিম'],
  ['rahim', 'রহমান'],
  ['hasan', 'হোসেন'],
  ['jamal', 'জামিল'],
  ['jamal', 'কামাল'],
  ['mamun', 'মান্নান'],
])('%s and %s share no sound key', (latin, bangla) => {
  expect(hasCommonKey(latin, bangla)).toBe(false);
});

test.each([
  ['nurjahan', 'নূর জাহান'],
  ['shahalam', 'শাহ আলম'],
  ['abdurrahim', 'আব্দুর রহিম'],
  ['জসিমউদ্দিন', 'Md Jashim Uddin'],
])('the compound %s shares a sound key with %s', (compound, separateWords) => {
  expect(hasCommonKey(compound, separateWords)).toBe(true);
});

test('a word of many ambiguous letters has a bounded number of keys', () => {
  expect(getSoundKeys('ko'.repeat(30)).flat()).toHaveLength(16);
});
