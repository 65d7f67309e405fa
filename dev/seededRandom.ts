/** The same "random" choices on every run, for sample data. */
export function seededRandom(seed: number) {
  // Park and Miller's minimal standard generator.
  const MODULUS = 2 ** 31 - 1;
  let state = ((seed * 7919) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  return {
    chance: (probability: number) => next() < probability,
    between: (least: number, most: number) => Math.round(least + next() * (most - least)),
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)] as Item,
  };
}
