/** Spellings, separated by spaces, and the sounds that each can have. `#` is the end of a word. */
type SoundRule = [spellings: string, ...sounds: string[]];

const NUKTA = '\u09BC';
const HASANTA = '\u09CD';

const BANGLA_RULES: SoundRule[] = [
  ['ক খ', 'k'],
  ['গ ঘ জ্ঞ', 'g'],
  ['ঙ ং', 'ng', 'n'],
  ['চ', 'c'],
  ['ছ', 's', 'c'],
  ['জ ঝ য', 'j'],
  ['ট ঠ ত থ ৎ', 't'],
  ['ড ঢ দ ধ', 'd'],
  ['ঞ ণ ন', 'n'],
  ['প', 'p'],
  ['ফ', 'f'],
  ['ব ভ', 'b'],
  ['ম', 'm'],
  ['র', 'r'],
  ['ল', 'l'],
  ['শ ষ স', 's'],
  ['হ', 'h'],
  [`হঅ# হ${HASANTA}#`, 'h', ''],
  [`য${NUKTA}`, 'i', 'a'],
  [`ড${NUKTA} ঢ${NUKTA}`, 'r', 'd'],
  ['ক্ষ', 'k', 'ks'],
  ['ঁ', '', 'n'],
  // As the last consonant of a conjunct these are often silent.
  [`${HASANTA}য`, '', 'i', 'j'],
  [`${HASANTA}ব`, 'b', ''],
  [`${HASANTA}ম`, 'm', ''],
  ['অ আ া', 'a'],
  ['ই ঈ ি ী এ ে', 'i'],
  ['উ ঊ ু ূ', 'u'],
  ['ঋ ৃ', 'ri'],
  ['ও ো', 'a', 'u'],
  ['ঐ ৈ', 'ai'],
  ['ঔ ৌ', 'au'],
];

const LATIN_RULES: SoundRule[] = [
  ['k kh c q que#', 'k'],
  ['g gh', 'g'],
  ['ch chh', 'c'],
  ['j jh z', 'j'],
  ['t th', 't'],
  ['d dh', 'd'],
  ['f ph', 'f'],
  ['b bh v vh', 'b'],
  ['s sh', 's'],
  ['ce ci cy', 'si', 'sa'],
  ['x', 'ks'],
  ['h#', 'h', ''],
  ['ee', 'i'],
  ['oo', 'u'],
  ['e y', 'i', 'a'],
  ['o w', 'a', 'u'],
  ...[...'ahilmnpru0123456789'].map((character): SoundRule => [character, character]),
];

export const SOUNDS_BY_SPELLING = new Map(
  [...BANGLA_RULES, ...LATIN_RULES].flatMap(([spellings, ...sounds]) =>
    spellings.split(' ').map((spelling) => [spelling, sounds] as const)
  )
);
