import { expect, it } from 'vitest';
import { banglaCatalogue } from './banglaCatalogue';
import { englishCatalogue } from './englishCatalogue';

const PLACEHOLDER = /\{\{.*?\}\}/g;
/** File formats, brands, the other language's own name and the English confirmation word. */
const ALLOWED_LATIN_WORD = /\b(?:PDF|CSV|SMS|Excel|WhatsApp|Android|iPhone|English|DELETE)\b/g;

function flattenMessages(catalogue: object, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`)
  );
}

function getPlaceholdersByKey(messages: [string, string][]) {
  return Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(PLACEHOLDER))]));
}

const englishMessages = flattenMessages(englishCatalogue);
const banglaMessages = flattenMessages(banglaCatalogue);
const englishKeys = englishMessages.map(([key]) => key);

it('has the same keys in both languages', () => {
  expect(new Set(banglaMessages.map(([key]) => key))).toEqual(new Set(englishKeys));
});

it('has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(banglaMessages)).toEqual(getPlaceholdersByKey(englishMessages));
});

it('has both forms of every plural', () => {
  const getKeyStems = (suffix: string) =>
    new Set(
      englishKeys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length))
    );

  expect(getKeyStems('_one')).toEqual(getKeyStems('_other'));
});

it('has no empty message', () => {
  expect([...englishMessages, ...banglaMessages].filter(([, text]) => text.trim() === '')).toEqual(
    []
  );
});

it('has no English word in a Bangla message', () => {
  const messagesWithEnglish = banglaMessages.filter(([, text]) =>
    /[A-Za-z]/.test(text.replace(PLACEHOLDER, '').replace(ALLOWED_LATIN_WORD, ''))
  );

  expect(messagesWithEnglish).toEqual([]);
});
