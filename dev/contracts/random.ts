export interface Random {
  getNumber: (min: number, max: number) => number;
  /** A multiple of `step` from `min` to `max`. */
  getInteger: (min: number, max: number, step?: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A linear congruential generator, so that one `seed` always gives the same documents. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    getInteger: (min, max, step = 1) => min + step * Math.floor(getFraction() * ((max - min) / step + 1)),
    pickItem: (items) => items[Math.floor(getFraction() * items.length)] as never,
  };
}
