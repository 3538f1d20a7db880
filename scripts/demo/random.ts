export interface Random {
  /** From `low` to `high`, both included. */
  between: (low: number, high: number) => number;
  chance: (probability: number) => boolean;
  pick: <T>(list: readonly T[]) => T;
  uuid: () => string;
}

/** The same seed gives the same sequence on every machine (mulberry32). */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  const bits = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return (mixed ^ (mixed >>> 14)) >>> 0;
  };
  const between = (low: number, high: number): number => low + (bits() % (high - low + 1));
  const hex = (digits: number): string => bits().toString(16).padStart(8, '0').slice(0, digits);
  return {
    between,
    chance: (probability) => bits() < probability * 2 ** 32,
    pick: (list) => list[between(0, list.length - 1)]!,
    uuid: () => [hex(8), hex(4), `4${hex(3)}`, `8${hex(3)}`, hex(8) + hex(4)].join('-'),
  };
}
