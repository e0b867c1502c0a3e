import { expect, test } from 'vitest';
import { toPoisha } from '@domain/money';
import { getAmountAxis } from './amountAxis';

test.each([
  [1, 10_00, 5],
  [500_00, 500_00, 5],
  [6_100_00, 8_000_00, 4],
  [13_097_00, 15_000_00, 3],
  [27_000_00, 30_000_00, 3],
])('a tallest bar of %i poisha gives an axis to %i in %i steps', (poisha, maximum, stepCount) => {
  expect(getAmountAxis([toPoisha(poisha)])).toEqual({ maximum, stepCount });
});
