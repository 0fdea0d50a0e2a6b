/** Returns evenly spaced round values that span `min` to `max` in about four steps. */
export function getRoundTicks(min: number, max: number): number[] {
  const rawStep = (max - min || 1) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(rawStep));
  const step = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= rawStep) ?? 10);
  const first = Math.floor(min / step);
  const last = Math.max(first + 1, Math.ceil(max / step));
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}
