/**
 * Folds a word of either script to keys over one small alphabet, so that "rohim" and রহিম meet at
 * `rhim`. Sounds that spellings confuse share a letter. The sound "a" is dropped after the first
 * letter, because Bangla does not write it. A letter with several readings gives several keys.
 */
import { SOUNDS_BY_SPELLING } from './soundRules';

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
  const keys = keysByWord.get(word) ?? computeWordKeys(word);
  keysByWord.set(word, keys);
  return keys;
}

/** The sound keys of each word of `searchKey`, which is the output of `toSearchKey`. */
export function getSoundKeys(searchKey: string): string[][] {
  return (searchKey.match(WORD) ?? []).map(getWordKeys).filter((keys) => keys.length > 0);
}
