/** A spelling, as a regular expression with no capturing group, and the sounds that it can have. */
type SoundRule = [pattern: string, ...sounds: string[]];

const NUKTA = '\u09BC';
const HASANTA = '\u09CD';

// In both lists the first matching rule applies, so longer spellings come first.
export const BANGLA_SOUND_RULES: SoundRule[] = [
  [`ক${HASANTA}ষ${HASANTA}ম`, 'k', 'ksm'],
  [`ক${HASANTA}ষ`, 'k', 'ks'],
  [`জ${HASANTA}ঞ`, 'g'],
  [`য${NUKTA}`, 'i', 'a'],
  [`[ডঢ]${NUKTA}`, 'r', 'd'],
  // As the second consonant of a conjunct these are often silent.
  [`${HASANTA}য`, '', 'i', 'j'],
  [`${HASANTA}ব`, 'b', ''],
  [`${HASANTA}ম`, 'm', ''],
  ['[কখ]', 'k'],
  ['[গঘ]', 'g'],
  ['ঙ|ং', 'ng', 'n'],
  ['চ', 'c'],
  ['ছ', 's', 'c'],
  ['[জঝয]', 'j'],
  ['[টঠতথৎ]', 't'],
  ['[ডঢদধ]', 'd'],
  ['[ঞণন]', 'n'],
  ['প', 'p'],
  ['ফ', 'f'],
  ['[বভ]', 'b'],
  ['ম', 'm'],
  ['র', 'r'],
  ['ল', 'l'],
  ['[শষস]', 's'],
  [`হ(?:অ|${HASANTA})$`, 'h', ''],
  ['হ', 'h'],
  ['ঁ', '', 'n'],
  ['ঋ|ৃ', 'ri'],
  ['অ|আ|া', 'a'],
  ['ই|ঈ|ি|ী|এ|ে', 'i'],
  ['উ|ঊ|ু|ূ', 'u'],
  ['ও|ো', 'a', 'u'],
  ['ঐ|ৈ', 'ai'],
  ['ঔ|ৌ', 'au'],
];

const UNAMBIGUOUS_CHARACTERS = [...'ahilmnpru0123456789'];

export const LATIN_SOUND_RULES: SoundRule[] = [
  ['ch+', 'c'],
  ['sh?|c(?=[eiy])', 's'],
  ['kh?|c|q', 'k'],
  ['x', 'ks'],
  ['gh?', 'g'],
  ['jh?|z', 'j'],
  ['th?', 't'],
  ['dh?', 'd'],
  ['ph|f', 'f'],
  ['[bv]h?', 'b'],
  ['h$', 'h', ''],
  ['ee', 'i'],
  ['oo', 'u'],
  ['e|y', 'i', 'a'],
  ['o|w', 'a', 'u'],
  ...UNAMBIGUOUS_CHARACTERS.map((character): SoundRule => [character, character]),
];
