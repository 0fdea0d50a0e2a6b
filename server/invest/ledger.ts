import { sql } from "drizzle-orm";
import { investInstructions, investTransactions } from "@/drizzle/schema/invest";
import { buildInsert, insertRows } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";

export type NewTransaction = typeof investTransactions.$inferInsert;
type NewInstruction = Pick<typeof investInstructions.$inferInsert, "id" | "accountId" | "instruction"> & {
  /** Defaults to today. */
  instructedOn?: Day;
};

/** The only writer of the ledger, of holdings and of balances. One statement keeps them equal. */
export async function appendTransactions({ db }: Scope, transactions: NewTransaction[]): Promise<void> {
  if (transactions.length === 0) return;
  await db.execute(sql`
    with inserted as (${buildInsert(investTransactions, transactions)} returning *),
    updated_holdings as (
      update holdings set units = holdings.units + change.units
      from (select account_id, asset_class, sum(units) as units from inserted where units is not null group by 1, 2) as change
      where holdings.account_id = change.account_id and holdings.asset_class = change.asset_class
    )
    update investment_accounts
    set cash_haler = investment_accounts.cash_haler + change.cash_haler,
      deposited_haler = deposited_haler + coalesce(change.deposits_haler, 0),
      withdrawn_haler = withdrawn_haler - coalesce(change.withdrawals_haler, 0)
    from (
      select account_id, sum(cash_haler) as cash_haler,
        sum(cash_haler) filter (where type in ('deposit', 'reversal')) as deposits_haler,
        sum(cash_haler) filter (where type = 'withdrawal') as withdrawals_haler
      from inserted group by 1
    ) as change
    where id = change.account_id`);
}

/** No price can be dated after today, so an instruction never trades at a price that is already known. */
export function addInstructions({ db, today }: Scope, instructions: NewInstruction[]): Promise<void> {
  return insertRows(
    db,
    investInstructions,
    instructions.map((row) => ({ ...row, instructedOn: row.instructedOn ?? today })),
  );
}
