import { and, type Column, or, type SQL, sql } from 'drizzle-orm';
import type { CustomerRecord } from '@domain/contracts/ledger';
import { toSearchKey } from '@domain/ledger/searchKey';
import { getLooseSoundKeys, getPrefixSoundKeys, getSoundKeys } from '@domain/ledger/soundKey';
import { customers } from './tables';

/** Keeps a pasted paragraph within SQLite's limit on the depth of an expression. */
const MAX_SEARCH_LENGTH = 120;
/** A shorter loose key starts too many unrelated names. */
const MIN_LOOSE_PREFIX_LENGTH = 4;
const PARTIAL_PHONE_NUMBER = /^[+(]*\d[\d\s().\-\u2010-\u2015]*$/;

/** Spaces surround each key. */
const formatKeys = (wordKeys: string[][]) =>
  ` ${wordKeys.map((keys) => keys.join(' ')).join(' ')} `;

export function createSearchColumns({
  name,
  phone,
  note,
}: Pick<CustomerRecord, 'name' | 'phone' | 'note'>) {
  const nameKey = toSearchKey(name);
  return {
    nameKey,
    searchKey: `${nameKey} ${phone ?? ''} ${note ? toSearchKey(note) : ''}`,
    soundKeys: formatKeys(getSoundKeys(nameKey)),
    looseSoundKeys: formatKeys(getLooseSoundKeys(nameKey)),
  };
}

// `instr` has no wildcards, so `%` and `_` in the search are plain text.
const matchSubstring = (column: Column | SQL, text: string) => sql`instr(${column}, ${text}) > 0`;

/** Each word needs a key that equals a stored key, or starts one if it has `minPrefixLength`. */
function matchKeys(column: Column, wordKeys: string[][], minPrefixLength: number) {
  const matchKey = (key: string) =>
    matchSubstring(column, key.length >= minPrefixLength ? ` ${key}` : ` ${key} `);
  return and(...wordKeys.map((keys) => or(...keys.map(matchKey)))) ?? sql`false`;
}

const matchSound = (text: string) => matchKeys(customers.soundKeys, getSoundKeys(text), Infinity);
const matchSoundPrefix = (text: string) =>
  or(matchSound(text), matchKeys(customers.soundKeys, getPrefixSoundKeys(text), 1));
const matchLooseSound = (text: string) =>
  matchKeys(customers.looseSoundKeys, getLooseSoundKeys(text), MIN_LOOSE_PREFIX_LENGTH);

function matchPhone(searchKey: string) {
  if (!PARTIAL_PHONE_NUMBER.test(searchKey)) return undefined;
  return matchSubstring(customers.phone, searchKey.replace(/\D/g, '').replace(/^00(?=\d{3})/, '+'));
}

/** Each word must match literally or by sound. A lower `rank` is a closer match. */
export function buildCustomerSearch(search: string) {
  const searchKey = toSearchKey(search.trim().slice(0, MAX_SEARCH_LENGTH));
  if (searchKey === '') return undefined;

  const words = searchKey.split(' ');
  const matchLiteral = (word: string) => matchSubstring(customers.searchKey, word);
  const matchLiteralOrSound = (word: string) => or(matchLiteral(word), matchSoundPrefix(word));
  const literalMatch = or(and(...words.map(matchLiteral)), matchPhone(searchKey));
  const nameStartMatch = matchSubstring(sql`' ' || ${customers.nameKey}`, ` ${searchKey}`);
  // "ala uddin" finds আলাউদ্দিন.
  const compoundMatch = words.length > 1 ? matchSoundPrefix(words.join('')) : undefined;
  return {
    condition: or(
      literalMatch,
      and(...words.map((word) => or(matchLiteralOrSound(word), matchLooseSound(word)))),
      compoundMatch
    ),
    rank: sql`case
      when ${nameStartMatch} then 0
      when ${literalMatch} then 1
      when ${matchSound(searchKey)} then 2
      when ${or(and(...words.map(matchLiteralOrSound)), compoundMatch)} then 3
      else 4 end`,
  };
}
