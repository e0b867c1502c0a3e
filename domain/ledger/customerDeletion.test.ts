import { expect, test } from 'vitest';
import { toPoisha } from '../money';
import { isConfirmationWord, requiresConfirmationWord } from './customerDeletion';

test.each(['DELETE', 'delete', ' Delete ', 'মুছুন', 'মুছুন\u200C'])(
  '%j confirms a deletion',
  (word) => {
    expect(isConfirmationWord(word)).toBe(true);
  }
);

test.each(['', 'del', 'delete it'])('%j does not confirm a deletion', (word) => {
  expect(isConfirmationWord(word)).toBe(false);
});

test.each([1, -1])('a balance of %i poisha needs the confirmation word', (balance) => {
  expect(requiresConfirmationWord(toPoisha(balance))).toBe(true);
});
