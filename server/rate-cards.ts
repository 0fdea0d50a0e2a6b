import { mortgageCardSchema } from "@/shared/mortgage";
import type { Scope } from "./core/services";
import { importRateCards } from "./insurance";

/** Imports the insurance and mortgage rate cards in `directory`. Returns the card count. */
export function importAllRateCards(scope: Scope, directory: string): Promise<number> {
  return importRateCards(scope, directory, { mortgage: mortgageCardSchema });
}
