import { expect, test } from 'vitest';
import { sanitizeFileName } from './documentFormat';

test.each([
  ['statement-লক্ষ্মী <স্টোর>.pdf', 'statement-লক্ষ্মী-স্টোর-.pdf'],
  ['../M/S Rahim & Co. #2.csv', '-M-S-Rahim-Co-2.csv'],
])('%s becomes %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('a long Bangla name fits in 255 bytes', () => {
  expect(Buffer.byteLength(sanitizeFileName(`${'ক'.repeat(200)}.pdf`))).toBeLessThanOrEqual(255);
});
