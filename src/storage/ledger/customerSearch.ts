import { and, type Column, or, type SQL, sql } from 'drizzle-orm';
import type { CustomerRecord } from '@domain/contracts/ledger';
import { toSearchKey } from '@domain/ledger/searchKey';
import { getSoundKeys } from '@domain/ledger/soundKey';
import { customers } from './tables';

/** Keeps a pasted paragraph within SQLite's limit on the depth of an expression. */
const MAX_SEARCH_LENGTH = 120;
const PARTIAL_PHONE_NUMBER = /^[+(]*\d[\d\s().\-\u2010-\u2015]*$/;

/** The values of a customer's search columns. Spaces surround each sound key. */
export function createSearchColumns({ name, phone, note }: CustomerRecord) {
  const nameKey = toSearchKey(name);
  return {
    nameKey,
    searchKey: `${nameKey} ${phone ?? ''} ${note ? toSearchKey(note) : ''}`,
    soundKeys: ` ${getSoundKeys(nameKey).flat().join(' ')} `,
  };
}

// `instr` has no wildcards, so `%` and `_` in the search are plain text.
const matchSubstring = (column: Column | SQL, text: string) => sql`instr(${column}, ${text}) > 0`;

/** Matches the start of a name's sound key, or all of it if `terminator` is a space. */
function matchSound(text: string, terminator = '') {
  const matchAnyKey = (keys: string[]) =>
    or(...keys.map((key) => matchSubstring(customers.soundKeys, ` ${key}${terminator}`)));
  return and(...getSoundKeys(text).map(matchAnyKey)) ?? sql`false`;
}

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
  const literalMatch = or(and(...words.map(matchLiteral)), matchPhone(searchKey));
  const nameStartMatch = matchSubstring(sql`' ' || ${customers.nameKey}`, ` ${searchKey}`);
  return {
    condition: or(
      literalMatch,
      and(...words.map((word) => or(matchLiteral(word), matchSound(word)))),
      // "ala uddin" finds আলাউদ্দিন.
      words.length > 1 ? matchSound(words.join('')) : undefined
    ),
    rank: sql`case
      when ${nameStartMatch} then 0
      when ${literalMatch} then 1
      when ${matchSound(searchKey, ' ')} then 2
      else 3 end`,
  };
}
