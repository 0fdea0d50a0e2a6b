import { eq, type SQL, sql } from "drizzle-orm";
import { fundPrices } from "@/drizzle/schema/invest";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";
import type { Instruction } from "@/shared/invest/instructions";
import { mapAssetClasses } from "@/shared/invest/models";
import type { Prices, Units } from "@/shared/invest/trading";

// The fragments refer to the `investment_accounts` row in scope.

export const heldUnits = sql<Units>`(
  select json_object_agg(asset_class, units::text) from holdings where account_id = investment_accounts.id)`;

/** In the order in which they were given. */
export const pendingInstructions = sql<{ id: string; instructedOn: Day; instruction: Instruction }[]>`(
  select coalesce(json_agg(
    json_build_object('id', id, 'instructedOn', instructed_on, 'instruction', instruction) order by position), '[]')
  from invest_instructions where account_id = investment_accounts.id and executed_on is null)`;

/** Before the first prices every price is "0". No account holds units then. */
export async function loadPrices({ db }: Scope, date: Day | SQL): Promise<Prices> {
  const rows = await db.select().from(fundPrices).where(eq(fundPrices.date, date));
  return mapAssetClasses((assetClass) => rows.find((row) => row.assetClass === assetClass)?.price ?? "0");
}
