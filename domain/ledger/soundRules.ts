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
  ['ফঅফ', 'faf', 'f'],
  ['ব ভ', 'b'],
  ['ম', 'm'],
  ['র', 'r'],
  ['রঅর', 'rar', 'r'],
  ['ল', 'l'],
  ['শ ষ স', 's'],
  ['হ', 'h'],
  [`হঅ# হ${HASANTA}#`, 'h', ''],
  [`য${NUKTA}`, 'i', 'a'],
  [`ড${NUKTA} ঢ${NUKTA}`, 'r', 'd'],
  ['ক্ষ', 'k', 'ks'],
  ['হৃ', 'hri', 'ri'],
  ['ঞা', 'a', 'na'],
  ['ঁ', '', 'n'],
  // As the last consonant of a conjunct these are often silent.
  [`${HASANTA}য`, '', 'i', 'j'],
  [`${HASANTA}ব`, 'b', ''],
  [`${HASANTA}ম`, 'm', ''],
  ['অ আ া', 'a'],
  ['ই ঈ ি ী ে', 'i'],
  ['এ', 'i', 'a'],
  ['উ ঊ ু ূ', 'u'],
  ['ঋ ৃ', 'ri'],
  ['ও ো', 'a', 'u'],
  ['ঐ ৈ', 'ai'],
  ['ঔ ৌ', 'au'],
];

const LATIN_RULES: SoundRule[] = [
  ['k kh c q que#', 'k'],
  ['g gh', 'g'],
  ['ch chh cch', 'c'],
  ['j jh z', 'j'],
  ['t th', 't'],
  ['d dh', 'd'],
  ['f ph', 'f'],
  ['b bh v vh', 'b'],
  ['s sh', 's'],
  ['ce ci cy', 'si', 'sa'],
  ['x', 'ks'],
  ['qua', 'ka'],
  ['iyan#', 'in', 'i'],
  // English spellings of the inherent vowel, as in "begum", "huq" and "sunny".
  ['um#', 'um', 'am'],
  ['uq uck uque#', 'uk', 'ak'],
  ['unny', 'uni', 'ani'],
  ['h#', 'h', ''],
  ['ee', 'i'],
  ['oo', 'u'],
  ['e y', 'i', 'a'],
  ['o w', 'a', 'u'],
  ...[...'ahilmnpru0123456789'].map((character): SoundRule => [character, character]),
];

/** Rarer readings, which replace the rules above for a loose match. */
const LOOSE_RULES: SoundRule[] = [
  // As in "ahmad" for আহমেদ, "munir" for মনির and "shajahan" for শাহজাহান.
  ['ে', 'i', 'a'],
  ['u', 'u', 'a'],
  ['শাহঅ', 'saha', 'sa'],
  // The English words in the names of shops and trades.
  ['ge gi', 'gi', 'ji', 'ga', 'ja'],
  ['s# se#', 's', 'j'],
  ['th', 't', 'd'],
  ['tion sion shion', 'san'],
  ['ture', 'car'],
];

/** The abbreviations that begin many names, separated by spaces, and the words they stand for. */
const ABBREVIATIONS: SoundRule[] = [
  ['md mohd মো মোঃ মুঃ', 'mohammad'],
  ['mst most মোছা মোছাঃ মোসা মোসাঃ', 'mosammat'],
  ['sk', 'sheikh'],
  ['আঃ', 'abdul', 'abdur', 'abdus'],
];

function indexBySpelling(rules: SoundRule[]): Map<string, string[]> {
  return new Map(
    rules.flatMap(([spellings, ...sounds]) =>
      spellings.split(' ').map((spelling) => [spelling, sounds] as const)
    )
  );
}

export const SOUNDS_BY_SPELLING = indexBySpelling([...BANGLA_RULES, ...LATIN_RULES]);
export const LOOSE_SOUNDS_BY_SPELLING = indexBySpelling([
  ...BANGLA_RULES,
  ...LATIN_RULES,
  ...LOOSE_RULES,
]);
export const EXPANSIONS_BY_ABBREVIATION = indexBySpelling(ABBREVIATIONS);
