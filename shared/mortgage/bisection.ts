/** Narrows an interval of 10,000 to below 1e-8. */
const ITERATION_COUNT = 40;

/** The value in [`min`, `max`] at which the monotonic predicate `isAbove` turns true. */
export function findThreshold(min: number, max: number, isAbove: (value: number) => boolean): number {
  let [low, high] = [min, max];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const middle = (low + high) / 2;
    if (isAbove(middle)) high = middle;
    else low = middle;
  }
  return high;
}
