/**
 * Folds a word of either script to keys over one small alphabet, so that "rohim" and রহিম meet at
 * `rhim`. Sounds that spellings confuse share a letter. The sound "a" is dropped after the first
 * letter, because Bangla does not write it. A letter with several readings gives several keys.
 */
import { EXPANSIONS_BY_ABBREVIATION, SOUNDS_BY_SPELLING } from './soundRules';

const MAX_KEYS_PER_WORD = 16;

const SPELLINGS_LONGEST_FIRST = [...SOUNDS_BY_SPELLING.keys()].sort(
  (left, right) => right.length - left.length
);
const SPELLING = new RegExp(SPELLINGS_LONGEST_FIRST.join('|'), 'g');
const WORD = /[a-z\d\u0980-\u09E3]+/g;

/** A consonant with no vowel sign or hasanta after it carries the inherent vowel. */
const BARE_CONSONANT = /[\u0995-\u09B9]\u09BC?(?![\u09BC-\u09CD])/g;

function simplifySounds(sounds: string): string {
  return sounds
    .replace(/([a-z])\1+/g, '$1')
    .replace(/(?!^)a/g, '')
    .replace(/([iu])\1+/g, '$1');
}

function appendSounds(keys: string[], sounds: string[]): string[] {
  const longerKeys: string[] = [];
  for (const sound of sounds) {
    for (const key of keys) {
      if (longerKeys.length < MAX_KEYS_PER_WORD) longerKeys.push(key + sound);
    }
  }
  return longerKeys;
}

function computeWordKeys(word: string): string[] {
  let keys = [''];
  for (const spelling of `${word.replace(BARE_CONSONANT, '$&অ')}#`.match(SPELLING) ?? []) {
    keys = appendSounds(keys, SOUNDS_BY_SPELLING.get(spelling) ?? []);
  }
  return [...new Set(keys.map(simplifySounds))].filter((key) => key !== '');
}

/** A restore indexes thousands of names at once, and most of their words repeat. */
const keysByWord = new Map<string, string[]>();

function getWordKeys(word: string): string[] {
  const cachedKeys = keysByWord.get(word);
  if (cachedKeys) return cachedKeys;
  const keys = [word, ...(EXPANSIONS_BY_ABBREVIATION.get(word) ?? [])].flatMap(computeWordKeys);
  keysByWord.set(word, keys);
  return keys;
}

/** Applies `simplifySounds` to the boundary only, since both keys are already simplified. */
function joinKeys(left: string, right: string): string {
  const firstSound = right.charAt(0);
  return left + (firstSound === 'a' || left.endsWith(firstSound) ? right.slice(1) : right);
}

/**
 * The sound keys of each word of `searchKey`, which is the output of `toSearchKey`. They include
 * the word joined to the next one, so that "nurjahan" matches নূর জাহান.
 */
export function getSoundKeys(searchKey: string): string[][] {
  const wordKeys = (searchKey.match(WORD) ?? []).map(getWordKeys).filter((keys) => keys.length > 0);
  return wordKeys.map((keys, index) => {
    const nextKeys = wordKeys[index + 1] ?? [];
    const joinedKeys = keys.flatMap((key) => nextKeys.map((nextKey) => joinKeys(key, nextKey)));
    return [...keys, ...joinedKeys.slice(0, MAX_KEYS_PER_WORD)];
  });
}
