import { formats } from "@/shared/core/format";
import type { Wording } from "@/shared/core/language";

export const WARNING_LTV_PCT = 80;
const MAX_LTV_PCT = 90;

/** The inclusive upper limits of the bands by which rate cards price a loan. */
export const LTV_BANDS = [60, 70, WARNING_LTV_PCT, MAX_LTV_PCT] as const;
type LtvBand = (typeof LTV_BANDS)[number];

export type LtvStatus = "ok" | "warning" | "blocked";

/** Rounded up to one decimal, so a loan just over a limit is never displayed as the limit itself. */
export function calculateLtvPct(amount: number, propertyValue: number): number {
  return Math.ceil((amount * 1000) / propertyValue) / 10;
}

/** By how much `amount` exceeds `limitPct` of `propertyValue`; 0 at or under the limit. */
export function calculateLtvExcess(amount: number, propertyValue: number, limitPct: number): number {
  return Math.max(0, amount - Math.floor((propertyValue * limitPct) / 100));
}

/** Returns null above `MAX_LTV_PCT`. */
export function getLtvBand(amount: number, propertyValue: number): LtvBand | null {
  return LTV_BANDS.find((band) => calculateLtvExcess(amount, propertyValue, band) === 0) ?? null;
}

export function getLtvStatus(amount: number, propertyValue: number): LtvStatus {
  const band = getLtvBand(amount, propertyValue);
  if (band === null) return "blocked";
  return band > WARNING_LTV_PCT ? "warning" : "ok";
}

export function findLtvProblem(amount: number, propertyValue: number): Wording | undefined {
  const excessCzk = calculateLtvExcess(amount, propertyValue, MAX_LTV_PCT);
  if (excessCzk === 0) return undefined;
  const { cs, en } = formats;
  return {
    cs: `Úvěr přesahuje ${cs.percent(MAX_LTV_PCT)} hodnoty nemovitosti. Potřebujete o ${cs.money(excessCzk)} více vlastních peněz.`,
    en: `The loan exceeds ${en.percent(MAX_LTV_PCT)} of the property’s value. You need ${en.money(excessCzk)} more deposit.`,
  };
}
