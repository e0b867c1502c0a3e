import type { Tone } from '@/theme/colors';

/** A letter with its marks and with every consonant that a hasanta (U+09CD) joins to it. */
const FIRST_CLUSTER = /[\p{L}\p{N}](?:\u09CD\p{L}|\p{M}|\u200D)*/u;
const BANGLA_LETTER = /^[\u0985-\u09B9]/;
/** Abbreviations of Mohammad and Mosammat, which begin too many names to distinguish them. */
const NAME_PREFIX = /^(?:(?:md|mst|মো|মোসা|মোছা)(?:[.:\s]|ঃ)+)(?=\p{L})/iu;
const AVATAR_TONES: readonly Tone[] = ['green', 'amber', 'blue', 'neutral'];

/** Two initials for a Latin name. One for a Bangla name, where two would read as a word. */
export function getInitials(name: string): string {
  const [firstInitial = '', secondInitial = ''] = name
    .normalize('NFC')
    .trim()
    .replace(NAME_PREFIX, '')
    .split(/\s+/)
    .flatMap((word) => FIRST_CLUSTER.exec(word)?.[0] ?? []);
  const hasBangla = BANGLA_LETTER.test(firstInitial) || BANGLA_LETTER.test(secondInitial);
  return (hasBangla ? firstInitial : firstInitial + secondInitial).toUpperCase();
}

export function getAvatarTone(seed: string): Tone {
  const codeSum = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'green';
}
