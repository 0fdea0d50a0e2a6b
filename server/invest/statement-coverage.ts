import { and, count, eq, gt, inArray, lte, not, or, sql } from "drizzle-orm";
import { bankMovements, bankStatements } from "@/drizzle/schema/invest";
import { type PayoutRow, payouts } from "@/drizzle/schema/payouts";
import type { Scope } from "@/server/core/services";
import { addDays } from "@/shared/core/days";
import { nextWorkingDay } from "@/shared/core/working-days";
import type { StatementGap, StatementPeriod } from "@/shared/invest/operations";

/** A payout counts as unpaid once statements reach this many days past its due date without its debit. */
export const UNPAID_AFTER_DAYS = 7;

interface CoveredPeriod extends StatementPeriod {
  /**
   * The closing balance less all movements booked up to it. It is the same for every statement unless a row is
   * missing between them. Null for a statement that holds only some of the known rows of its closing day.
   */
  unbookedHaler: number | null;
}

async function listStatements({ db }: Scope): Promise<CoveredPeriod[]> {
  const { bookedOn, amountHaler } = bankMovements;
  const days = await db
    .select({
      bookedOn,
      rowCount: count(),
      runningHaler: sql`sum(sum(${amountHaler})) over (order by ${bookedOn})`.mapWith(Number),
    })
    .from(bankMovements)
    .groupBy(bookedOn)
    .orderBy(bookedOn);
  const { id, openingOn, closingOn, openingHaler, closingHaler } = bankStatements;
  const statements = await db
    .select({
      period: { openingOn, closingOn, openingHaler, closingHaler },
      closingDayRowCount: sql<number>`coalesce((closing_day_tally ->> 'totalRowCount')::integer, 0)`,
    })
    .from(bankStatements)
    .orderBy(openingOn, id);
  return statements.map(({ period, closingDayRowCount }) => {
    const lastDay = days.findLast((day) => day.bookedOn <= period.closingOn);
    const isPartial = lastDay?.bookedOn === period.closingOn && closingDayRowCount < lastDay.rowCount;
    return {
      ...period,
      unbookedHaler: isPartial ? null : period.closingHaler - (lastDay?.runningHaler ?? 0),
    };
  });
}

/** The net amount of the rows that are missing between the two periods, or null if it is not known. */
function calculateMissingHaler(previous: CoveredPeriod, next: CoveredPeriod): number | null {
  if (previous.unbookedHaler === null || next.unbookedHaler === null) return null;
  return next.unbookedHaler - previous.unbookedHaler;
}

function isContinuous(previous: CoveredPeriod, next: CoveredPeriod): boolean {
  return next.openingOn <= nextWorkingDay(previous.closingOn) && !calculateMissingHaler(previous, next);
}

/** The periods that imported statements cover without a gap, oldest first. */
export async function listCoveredPeriods(scope: Scope): Promise<CoveredPeriod[]> {
  const periods: CoveredPeriod[] = [];
  for (const statement of await listStatements(scope)) {
    const period = periods.at(-1);
    if (!period || !isContinuous(period, statement)) {
      periods.push(statement);
      continue;
    }
    period.unbookedHaler ??= statement.unbookedHaler;
    if (statement.closingOn >= period.closingOn) {
      period.closingOn = statement.closingOn;
      period.closingHaler = statement.closingHaler;
    }
  }
  return periods;
}

export function listGaps(periods: CoveredPeriod[]): StatementGap[] {
  return periods.flatMap((period, index) => {
    const next = periods[index + 1];
    if (!next) return [];
    return {
      after: period.closingOn,
      before: next.openingOn,
      differenceHaler: calculateMissingHaler(period, next) ?? next.openingHaler - period.closingHaler,
    };
  });
}

// These fragments refer to the `payouts` row in scope.

const fileTotalHaler = sql`(
  select sum(amount_haler) from payouts as item where run_id = payouts.run_id and file_number = payouts.file_number)`;

const undebitedTotalHaler = sql`(
  select sum(amount_haler) from payouts where (status in ('ordered', 'paid') and debit_count = 0) or debit_count < 0)`;

/** A debit without the symbol could still be the payout, on its own or in one sum with other payouts. */
const hasPossibleDebit = sql`exists (
  select from bank_movements as debit
  where debit.kind = 'otherDebit'
    and debit.booked_on between payouts.due_on and payouts.due_on + ${UNPAID_AFTER_DAYS}::integer
    and (-debit.amount_haler = ${fileTotalHaler} or (
      (debit.counterparty_iban = payouts.iban) is not false
      and -debit.amount_haler between payouts.amount_haler and ${undebitedTotalHaler})))`;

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
        not(hasPossibleDebit),
      ),
    );
}
