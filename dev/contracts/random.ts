export interface Random {
  between: (min: number, max: number) => number;
  /** A multiple of `step` from `min` to `max`. */
  integer: (min: number, max: number, step?: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
}

/** A linear congruential generator, so that one `seed` always gives the same documents. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    between: (min, max) => min + getFraction() * (max - min),
    integer: (min, max, step = 1) => min + step * Math.floor(getFraction() * ((max - min) / step + 1)),
    pick: (items) => items[Math.floor(getFraction() * items.length)] as never,
  };
}
