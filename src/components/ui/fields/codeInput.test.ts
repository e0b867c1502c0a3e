import { expect, it } from 'vitest';
import { getNextCode } from './codeInput';

it.each([
  ['appends a typed digit', '48', '482', '482'],
  ['converts a Bangla digit', '48', '48২', '482'],
  ['ignores a letter', '48', '48x', '48'],
  ['deletes the last digit', '482913', '48291', '48291'],
  ['joins a pasted code with a space', '', '482 913', '482913'],
  ['finds the code in a pasted SMS', '', 'Valid for 5 minutes: 482913', '482913'],
  ['replaces a partial code with a pasted one', '11', '11482913', '482913'],
  ['starts a new code after a complete one', '111111', '1111114', '4'],
])('%s', (_title, currentCode, input, expectedCode) => {
  expect(getNextCode(currentCode, input)).toBe(expectedCode);
});
