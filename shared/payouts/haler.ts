export const HALER_PER_CZK = 100;

export function convertToHaler(amountCzk: number): number {
  return amountCzk * HALER_PER_CZK;
}

/** Halves round away from zero. The float division is safe, because a half is exactly representable. */
export function roundToCzk(amountHaler: number): number {
  // Adding 0 turns -0 into 0.
  return Math.sign(amountHaler) * Math.round(Math.abs(amountHaler) / HALER_PER_CZK) + 0;
}
