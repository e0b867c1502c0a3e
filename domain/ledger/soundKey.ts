/**
 * Folds a word of either script to keys over one small alphabet, so that "rohim" and রহিম meet at
 * `rhim`. Sounds that spellings confuse share a letter. The sound "a" is dropped after the first
 * letter, because Bangla does not write it. A letter with several readings gives several keys.
 */
import {
  EXPANSIONS_BY_ABBREVIATION,
  LOOSE_SOUNDS_BY_SPELLING,
  SOUNDS_BY_SPELLING,
} from './soundRules';

const MAX_KEYS_PER_WORD = 16;
/** Fewer consonants do not identify a name: "jamal" and "jamil" share three. */
const MIN_CONSONANT_KEY_LENGTH = 4;

const INNER_VOWEL = /(?!^)[iu]/g;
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

/** Returns a function that gives the keys of one word under these rules. */
function createWordEncoder(soundsBySpelling: Map<string, string[]>, endMarker = '#') {
  const spellings = [...soundsBySpelling.keys()].sort((left, right) => right.length - left.length);
  const longestSpelling = new RegExp(spellings.join('|'), 'g');
  // A restore indexes thousands of names at once, and most of their words repeat.
  const keysByWord = new Map<string, string[]>();

  function computeKeys(word: string): string[] {
    let keys = [''];
    const markedWord = word.replace(BARE_CONSONANT, '$&অ') + endMarker;
    for (const spelling of markedWord.match(longestSpelling) ?? []) {
      keys = appendSounds(keys, soundsBySpelling.get(spelling) ?? []);
    }
    return [...new Set(keys.map(simplifySounds))].filter((key) => key !== '');
  }

  return function encodeWord(word: string): string[] {
    const cachedKeys = keysByWord.get(word);
    if (cachedKeys) return cachedKeys;
    const keys = [word, ...(EXPANSIONS_BY_ABBREVIATION.get(word) ?? [])].flatMap(computeKeys);
    keysByWord.set(word, keys);
    return keys;
  };
}

const encodeWord = createWordEncoder(SOUNDS_BY_SPELLING);
const encodeWordPrefix = createWordEncoder(SOUNDS_BY_SPELLING, '');
const encodeWordLoosely = createWordEncoder(LOOSE_SOUNDS_BY_SPELLING);

function encodeWords(searchKey: string, encode: (word: string) => string[]): string[][] {
  return (searchKey.match(WORD) ?? []).map(encode).filter((keys) => keys.length > 0);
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
  const wordKeys = encodeWords(searchKey, encodeWord);
  return wordKeys.map((keys, index) => {
    const nextKeys = wordKeys[index + 1] ?? [];
    const joinedKeys = keys.flatMap((key) => nextKeys.map((nextKey) => joinKeys(key, nextKey)));
    return [...keys, ...joinedKeys.slice(0, MAX_KEYS_PER_WORD)];
  });
}

/** The keys of words that are still being typed: the "h" of "rah" is not yet a silent ending. */
export function getPrefixSoundKeys(searchKey: string): string[][] {
  return encodeWords(searchKey, encodeWordPrefix);
}

/** The keys of each word with the rarer readings too. A long word also has a key without vowels. */
export function getLooseSoundKeys(searchKey: string): string[][] {
  return encodeWords(searchKey, encodeWordLoosely).map((keys) => {
    const consonantKeys = keys
      .map((key) => key.replace(INNER_VOWEL, ''))
      .filter((key) => key.length >= MIN_CONSONANT_KEY_LENGTH);
    return [...new Set([...keys, ...consonantKeys])];
  });
}
