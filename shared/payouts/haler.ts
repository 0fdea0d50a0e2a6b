import { Decimal } from "decimal.js";
import { wholeCzk } from "@/shared/core/money";

export const HALER_PER_CZK = 100;

export function convertToHaler(amountCzk: number): number {
  return amountCzk * HALER_PER_CZK;
}

export function roundToCzk(amountHaler: number): number {
  return wholeCzk(new Decimal(amountHaler).div(HALER_PER_CZK));
}
