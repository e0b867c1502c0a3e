import { createHash } from 'node:crypto';

/** Pseudorandom digits, determined by `seed`. */
export function deriveDigits(seed: string, digitCount: number): string {
  const hash = createHash('sha256').update(seed).digest('hex');
  return BigInt(`0x${hash}`).toString().slice(-digitCount);
}

/** An integer from `min` to `max`, both inclusive. */
export function deriveInteger(seed: string, min: number, max: number): number {
  return min + (Number(deriveDigits(seed, 12)) % (max - min + 1));
}

export function deriveChoice<Item>(seed: string, items: readonly [Item, ...Item[]]): Item {
  return items[deriveInteger(seed, 0, items.length - 1)] ?? items[0];
}
