import { and, eq, gt, inArray, lte, or, sql } from "drizzle-orm";
import { bankStatements } from "@/drizzle/schema/invest";
import { type PayoutRow, payouts } from "@/drizzle/schema/payouts";
import type { Scope } from "@/server/core/services";
import { addDays } from "@/shared/core/days";
import { nextWorkingDay } from "@/shared/core/working-days";
import type { StatementGap, StatementPeriod } from "@/shared/invest/operations";

/** A payout counts as unpaid once statements reach this many days past its due date without its debit. */
const UNPAID_AFTER_DAYS = 7;

function isContinuous(previous: StatementPeriod, next: StatementPeriod): boolean {
  if (next.openingOn <= previous.closingOn) return true;
  return next.openingHaler === previous.closingHaler && next.openingOn <= nextWorkingDay(previous.closingOn);
}

/** The periods that imported statements cover without a gap, oldest first. */
export async function listCoveredPeriods({ db }: Scope): Promise<StatementPeriod[]> {
  const { id, openingOn, closingOn, openingHaler, closingHaler } = bankStatements;
  const statements = await db
    .select({ openingOn, closingOn, openingHaler, closingHaler })
    .from(bankStatements)
    .orderBy(openingOn, id);
  const periods: StatementPeriod[] = [];
  for (const statement of statements) {
    const period = periods.at(-1);
    if (!period || !isContinuous(period, statement)) {
      periods.push(statement);
    } else if (statement.closingOn >= period.closingOn) {
      period.closingOn = statement.closingOn;
      period.closingHaler = statement.closingHaler;
    }
  }
  return periods;
}

export function listGaps(periods: StatementPeriod[]): StatementGap[] {
  return periods.flatMap((period, index) => {
    const next = periods[index + 1];
    if (!next) return [];
    return {
      after: period.closingOn,
      before: next.openingOn,
      differenceHaler: next.openingHaler - period.closingHaler,
    };
  });
}

/** An unexplained debit that is large enough could be the payout without its symbol, so it blocks the verdict. */
export function listUnpaidPayouts({ db }: Scope, periods: StatementPeriod[]): Promise<PayoutRow[]> {
  const isCovered = or(
    ...periods.map(({ openingOn, closingOn }) =>
      and(gt(payouts.dueOn, openingOn), lte(payouts.dueOn, addDays(closingOn, -UNPAID_AFTER_DAYS))),
    ),
  );
  return db
    .select()
    .from(payouts)
    .where(
      and(
        inArray(payouts.status, ["ordered", "paid"]),
        eq(payouts.debitCount, 0),
        isCovered,
        sql`not exists (
          select from bank_movements
          where kind = 'otherDebit' and -amount_haler >= payouts.amount_haler
            and booked_on between payouts.due_on and payouts.due_on + ${UNPAID_AFTER_DAYS}::integer)`,
      ),
    );
}
