import { expect, it } from 'vitest';
import { getInitials } from './avatarIdentity';

it.each([
  ['rahim uddin khan', 'RU'],
  ['  Sumon  ', 'S'],
  ['(Karim) - tailor', 'KT'],
  ['রহিম উদ্দিন', 'র'],
  ['Rahim স্টোর', 'R'],
])('takes the initials of %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([
  ['শ্রীকান্ত', 'শ্রী'],
  ['ক্ষিতীশ', 'ক্ষি'],
  ['জ্যোৎস্না', 'জ্যো'],
  ['চাঁদ মিয়া', 'চাঁ'],
  ['র\u200D্যাব', 'র\u200D্যা'],
])('keeps the first conjunct of %s whole with its marks', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([
  ['Md. Karim Mia', 'KM'],
  ['MST Fatema', 'F'],
  ['মোঃ করিম', 'ক'],
  ['মোছাঃ ফাতেমা', 'ফা'],
])('skips the prefix in %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('keeps a name that only begins like a prefix', () => {
  expect(getInitials('মোস্তফা')).toBe('মো');
});

it.each(['', '🙂', '---'])('has no initials for "%s"', (name) => {
  expect(getInitials(name)).toBe('');
});
