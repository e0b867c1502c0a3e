import type { Poisha } from '../money';
import { toSearchKey } from './searchKey';

const CONFIRMATION_WORDS = ['delete', 'মুছুন'];

export function requiresConfirmationWord(balance: Poisha): boolean {
  return balance !== 0;
}

export function isConfirmationWord(input: string): boolean {
  return CONFIRMATION_WORDS.includes(toSearchKey(input));
}
