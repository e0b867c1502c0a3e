import { expect, test } from 'vitest';
import { toSearchKey } from './searchKey';

test.each([
  ['letter case and spacing', '  RAHIM   Mia', 'rahim mia'],
  ['accents', 'José', 'jose'],
  ['Bangla digits', 'বাসা ১২', 'বাসা 12'],
  ['য় as one or two code points', 'মি\u09DFা', 'মি\u09AF\u09BCা'],
  ['ো as one or two code points', 'হ\u09C7\u09BEসেন', 'হ\u09CBসেন'],
  ['অ with া for আ', '\u0985\u09BEলী', 'আলী'],
  ['ত with hasanta and ZWJ for ৎ', 'শর\u09A4\u09CD\u200D', 'শরৎ'],
  ['joiners and pasted marks', '\u2068র\u200D্যাব\u2069', 'র্যাব'],
])('folds %s', (_description, variant, canonical) => {
  expect(toSearchKey(variant)).toBe(toSearchKey(canonical));
});
