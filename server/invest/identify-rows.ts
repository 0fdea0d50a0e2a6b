import { hash, randomUUID } from "node:crypto";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import { type BankMovementRow, bankMovements, bankStatements, type DayTally } from "@/drizzle/schema/invest";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";
import { found } from "@/shared/core/refusal";
import type { Statement, StatementRow } from "./parse-statement";

// Banks give a row no reliable id, so it is identified by its day, its content and its occurrence on that day.

export type IdentifiedRow = StatementRow &
  Pick<BankMovementRow, "id" | "statementId" | "fingerprint" | "occurrence">;

function createFingerprint({ posting, amountHaler, variableSymbol, counterpartyIban }: StatementRow): string {
  return hash("sha256", [posting, amountHaler, variableSymbol, counterpartyIban].join(), "base64url");
}

function getRowKey({
  bookedOn,
  fingerprint,
  occurrence,
}: Pick<IdentifiedRow, "bookedOn" | "fingerprint" | "occurrence">): string {
  return [bookedOn, fingerprint, occurrence].join();
}

async function saveStatement(
  { db }: Scope,
  { openingOn, closingOn, openingHaler, closingHaler }: Statement,
): Promise<number> {
  const period = { openingOn, closingOn, openingHaler, closingHaler };
  const [statement] = await db
    .insert(bankStatements)
    .values(period)
    .onConflictDoUpdate({
      target: [
        bankStatements.openingOn,
        bankStatements.closingOn,
        bankStatements.openingHaler,
        bankStatements.closingHaler,
      ],
      set: period,
    })
    .returning({ id: bankStatements.id });
  return found(statement).id;
}

/**
 * If the statement starts in the middle of a day, returns the tally of the part before it. Its opening balance
 * shows that: it equals the closing balance of an earlier statement, and differs from the day's opening balance.
 */
async function loadPrecedingTallies(
  { db }: Scope,
  statementId: number,
  statement: Statement,
): Promise<Map<Day, DayTally>> {
  const firstDay = statement.rows.map((row) => row.bookedOn).sort()[0] ?? statement.closingOn;
  const [previous] = await db
    .select({ tally: bankStatements.closingDayTally })
    .from(bankStatements)
    .where(
      and(
        lt(bankStatements.id, statementId),
        eq(bankStatements.closingOn, firstDay),
        eq(bankStatements.closingHaler, statement.openingHaler),
        sql`closing_day_tally ->> 'netHaler' <> '0'`,
        sql`closing_haler is distinct from (
          select closing_haler from bank_statements where closing_on < ${firstDay}
          order by closing_on desc, id desc limit 1)`,
      ),
    )
    .orderBy(desc(bankStatements.id))
    .limit(1);
  return new Map(previous?.tally ? [[firstDay, previous.tally]] : []);
}

/** Stores the statement and returns those of its rows that no earlier import has booked. */
export async function registerStatement(scope: Scope, statement: Statement): Promise<IdentifiedRow[]> {
  const { db } = scope;
  const statementId = await saveStatement(scope, statement);
  const tallies = await loadPrecedingTallies(scope, statementId, statement);

  const rows = statement.rows.map((row) => {
    const fingerprint = createFingerprint(row);
    const tally = tallies.get(row.bookedOn) ?? { netHaler: 0, totalRowCount: 0, rowCounts: {} };
    const occurrence = (tally.rowCounts[fingerprint] ?? 0) + 1;
    tally.rowCounts[fingerprint] = occurrence;
    tally.totalRowCount += 1;
    tally.netHaler += row.amountHaler;
    tallies.set(row.bookedOn, tally);
    return { ...row, id: randomUUID(), statementId, fingerprint, occurrence };
  });
  await db
    .update(bankStatements)
    .set({ closingDayTally: tallies.get(statement.closingOn) ?? null })
    .where(eq(bankStatements.id, statementId));

  const { bookedOn, fingerprint, occurrence } = bankMovements;
  const knownRows = await db
    .select({ bookedOn, fingerprint, occurrence })
    .from(bankMovements)
    .where(isAnyOf(bookedOn, [...tallies.keys()]));
  const knownKeys = new Set(knownRows.map(getRowKey));
  return rows.filter((row) => !knownKeys.has(getRowKey(row)));
}
