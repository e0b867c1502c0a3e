import { expect, it } from 'vitest';
import { getTranslator, isTranslationKey, resolveLanguage } from './i18n';

it("interpolates a number with lakh grouping in the language's digits", () => {
  expect(getTranslator('en')('common.daysAgo', { count: 100_000 })).toBe('1,00,000 days ago');
  expect(getTranslator('bn')('common.daysAgo', { count: 100_000 })).toBe('১,০০,০০০ দিন আগে');
});

it('leaves the digits in an interpolated string unchanged', () => {
  expect(getTranslator('bn')('common.copyValue', { label: 'DK42' })).toBe('DK42 কপি করুন');
});

it.each(['$t(common.back)', '{{total}}', '{{- total}}', '$&', '<b>Rahim & Sons</b>'])(
  'interpolates %s as plain text',
  (text) => {
    const message = getTranslator('en')('common.step', { current: text, total: 3 });

    expect(message).toBe(`Step ${text} of 3`);
  }
);

it('distinguishes a catalogue key from a translated message', () => {
  expect(isTranslationKey('common.phoneErrors.required')).toBe(true);
  expect(isTranslationKey('Enter a mobile number.')).toBe(false);
});

it('resolves an unsupported language to English', () => {
  expect(resolveLanguage('fr')).toBe('en');
});
