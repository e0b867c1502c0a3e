import seedrandom from 'seedrandom';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** A reproducible source of random values for demo data, simulations and benchmarks. */
export function createSeededRandom(seed: string | number) {
  const nextFraction = seedrandom.alea(String(seed));
  /** Both bounds are inclusive. */
  const generateInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    generateInteger,
    nextBoolean: (probability: number) => nextFraction() < probability,
    nextId: () => UUID_TEMPLATE.replace(/x/g, () => generateInteger(0, 15).toString(16)),
    pickItem<Item>(items: readonly Item[]): Item {
      const item = items[generateInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
