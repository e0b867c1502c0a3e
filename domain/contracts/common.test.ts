import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { accountPhoneSchema, dateSchema, idSchema, nameSchema, noteSchema } from './common';

describe('nameSchema', () => {
  test.each([
    ['collapses white space', '  Rahim \n Mia ', 'Rahim Mia'],
    ['removes pasted format marks', '\u2068রহিম\u2069\uFEFF', 'রহিম'],
    ['composes a two-part vowel sign', 'হ\u09C7\u09BEসেন', 'হ\u09CBসেন'],
    ['keeps a zero-width joiner', 'র\u200D্যাব', 'র\u200D্যাব'],
    ['removes NUL and an unpaired surrogate', 'Ra\u0000him\uD800', 'Rahim'],
    ['counts a surrogate pair once', '🐦'.repeat(60), '🐦'.repeat(60)],
  ])('%s', (_title, input, expected) => {
    expect(nameSchema.parse(input)).toBe(expected);
  });

  test.each(['', ' \u200B\u200D ', 'a'.repeat(61)])('rejects %j', (input) => {
    expect(nameSchema.safeParse(input).success).toBe(false);
  });
});

describe('noteSchema', () => {
  test('converts CRLF to LF', () => {
    expect(noteSchema.parse('চাল\r\nডাল')).toBe('চাল\nডাল');
  });

  test('is idempotent, so the phone and the server store the same text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (input) => {
        const note = noteSchema.parse(input);
        expect(noteSchema.parse(note)).toBe(note);
      })
    );
  });
});

test('accountPhoneSchema returns E.164', () => {
  expect(accountPhoneSchema.parse('০১৭১২-৩৪৫৬৭৮')).toBe('+8801712345678');
});

test('idSchema converts to lower case', () => {
  const id = '0b9f6a5e-3c1d-4e2f-8a7b-9c0d1e2f3a4b';
  expect(idSchema.parse(id.toUpperCase())).toBe(id);
});

test.each(['0000-01-01', '2026-02-30', '01/02/2026'])('dateSchema rejects %s', (date) => {
  expect(dateSchema.safeParse(date).success).toBe(false);
});
