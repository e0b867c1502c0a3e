import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getPageIndex, getWindowRange, padWindow } from './rowWindow';

const rowIndexArbitrary = fc.nat(1_000_000);

it('covers 40 rows on each side of the first visible row', () => {
  fc.assert(
    fc.property(rowIndexArbitrary, (rowIndex) => {
      const { offset, limit } = getWindowRange(getPageIndex(rowIndex));

      expect(offset).toBeLessThanOrEqual(Math.max(rowIndex - 40, 0));
      expect(offset + limit).toBeGreaterThan(rowIndex + 40);
    })
  );
});

it('never loads more than 120 rows', () => {
  fc.assert(
    fc.property(rowIndexArbitrary, (rowIndex) => {
      expect(getWindowRange(getPageIndex(rowIndex)).limit).toBeLessThanOrEqual(120);
    })
  );
});

it('keeps each item at its index in the entire list', () => {
  expect(padWindow(['third', 'fourth'], 2)).toEqual([null, null, 'third', 'fourth']);
});
