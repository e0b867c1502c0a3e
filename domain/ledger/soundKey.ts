/**
 * Folds a word of either script to keys over one small alphabet, so that "rohim" and রহিম give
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

type WordEncoder = (word: string) => string[];

function simplifySounds(sounds: string): string {
  return sounds
    .replace(/([a-z])\1+/g, '$1')
    .replace(/(?!^)a/g, '')
    .replace(/([iu])\1+/g, '$1');
}

const concatenateSounds = (left: string, right: string) => left + right;

/** Applies `simplifySounds` to the boundary only, since both keys are already simplified. */
function joinKeys(left: string, right: string): string {
  const firstSound = right.charAt(0);
  return left + (firstSound === 'a' || left.endsWith(firstSound) ? right.slice(1) : right);
}

/** The first `MAX_KEYS_PER_WORD` combinations of a key and a suffix. */
function combineKeys(keys: string[], suffixes: string[], joinPair = concatenateSounds): string[] {
  const longerKeys: string[] = [];
  for (const suffix of suffixes) {
    for (const key of keys) {
      if (longerKeys.length < MAX_KEYS_PER_WORD) longerKeys.push(joinPair(key, suffix));
    }
  }
  return longerKeys;
}

function createWordEncoder(soundsBySpelling: Map<string, string[]>, endMarker = '#'): WordEncoder {
  const spellings = [...soundsBySpelling.keys()].sort((left, right) => right.length - left.length);
  const longestSpelling = new RegExp(spellings.join('|'), 'g');

  function computeKeys(word: string): string[] {
    let keys = [''];
    const markedWord = word.replace(BARE_CONSONANT, '$&অ') + endMarker;
    for (const spelling of markedWord.match(longestSpelling) ?? []) {
      keys = combineKeys(keys, soundsBySpelling.get(spelling) ?? []);
    }
    return [...new Set(keys.map(simplifySounds))].filter((key) => key !== '');
  }

  return (word) => [word, ...(EXPANSIONS_BY_ABBREVIATION.get(word) ?? [])].flatMap(computeKeys);
}

function addConsonantKeys(keys: string[]): string[] {
  const consonantKeys = keys
    .map((key) => key.replace(INNER_VOWEL, ''))
    .filter((key) => key.length >= MIN_CONSONANT_KEY_LENGTH);
  return [...new Set([...keys, ...consonantKeys])];
}

/** Returns a function that gives the keys of each word of an output of `toSearchKey`. */
function createTextEncoder(encodeWord: WordEncoder) {
  // A restore indexes thousands of names at once, and most of their words repeat.
  const keysByWord = new Map<string, string[]>();

  function getWordKeys(word: string): string[] {
    const keys = keysByWord.get(word) ?? encodeWord(word);
    keysByWord.set(word, keys);
    return keys;
  }

  return (searchKey: string): string[][] =>
    (searchKey.match(WORD) ?? []).map(getWordKeys).filter((keys) => keys.length > 0);
}

const encodeWholeWords = createTextEncoder(createWordEncoder(SOUNDS_BY_SPELLING));
const encodeWordLoosely = createWordEncoder(LOOSE_SOUNDS_BY_SPELLING);

/** A word's keys include the word joined to the next one, so that "nurjahan" matches নূর জাহান. */
export function getSoundKeys(searchKey: string): string[][] {
  return encodeWholeWords(searchKey).map((keys, index, wordKeys) =>
    keys.concat(combineKeys(keys, wordKeys[index + 1] ?? [], joinKeys))
  );
}

/** For words that are still being typed: the "h" of "rah" is not yet a silent ending. */
export const getPrefixSoundKeys = createTextEncoder(createWordEncoder(SOUNDS_BY_SPELLING, ''));

/** Includes the rarer readings and, for a long word, keys without vowels. */
export const getLooseSoundKeys = createTextEncoder((word) =>
  addConsonantKeys(encodeWordLoosely(word))
);
