import { sql } from "drizzle-orm";
import { bankMovements, type InvestmentAccountRow, investmentAccounts } from "@/drizzle/schema/invest";
import { cashbackSource } from "@/server/cashback";
import { insertRows, isAnyOf } from "@/server/core/bulk";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import {
  acquireExclusiveMoneyLock,
  getOperatorIban,
  reconcilePayouts,
  releasePayouts,
  settleLatePayouts,
} from "@/server/payouts";
import { addWorkItems } from "@/server/queue";
import { found } from "@/shared/core/refusal";
import { isAccountOpen, MIN_DEPOSIT_CZK, type operationsEndpoints } from "@/shared/invest";
import { MOVEMENT_KINDS, type MovementKind, type StatementReport } from "@/shared/invest/operations";
import { calculateTotal, convertToHaler } from "@/shared/payouts";
import { anonymiseLateMovements } from "./account-deletion";
import { applyReversals, bookDeposits } from "./deposits";
import { createFileError } from "./file-error";
import { type IdentifiedRow, registerStatement } from "./identify-rows";
import { parseStatements, type Statement } from "./parse-statement";
import { syncReturnedRefunds } from "./returned-refunds";
import { listCoveredPeriods, listGaps, listUnpaidPayouts } from "./statement-coverage";
import { buildPaymentWork } from "./unmatched-payments";

interface Movement extends IdentifiedRow {
  kind: MovementKind;
  account: InvestmentAccountRow | undefined;
}

function classifyRow(
  { services }: Scope,
  row: IdentifiedRow,
  account: InvestmentAccountRow | undefined,
): MovementKind {
  if (row.counterpartyIban === services.settings.CUSTODIAN_IBAN) return "custodian";
  if (row.posting === "creditReversal") return "reversal";
  if (row.posting === "debit") return "otherDebit";
  const isDeposit =
    row.posting === "credit" &&
    account &&
    isAccountOpen(account) &&
    row.amountHaler >= convertToHaler(MIN_DEPOSIT_CZK);
  return isDeposit ? "deposit" : "unmatched";
}

/** Returns the new movements. */
async function bookStatement(scope: Scope, statement: Statement): Promise<Movement[]> {
  const rows = await registerStatement(scope, statement);
  const payoutKinds = await reconcilePayouts(scope, cashbackSource, rows);
  const accounts = await scope.db
    .select()
    .from(investmentAccounts)
    .where(
      isAnyOf(
        investmentAccounts.variableSymbol,
        rows.flatMap((row) => row.variableSymbol ?? []),
      ),
    );
  const accountsBySymbol = new Map(accounts.map((account) => [account.variableSymbol, account]));
  const movements = rows.map((row): Movement => {
    const account = accountsBySymbol.get(row.variableSymbol ?? "");
    return { ...row, account, kind: payoutKinds.get(row.id) ?? classifyRow(scope, row, account) };
  });

  await insertRows(
    scope.db,
    bankMovements,
    movements.map(({ account, ...movement }) => ({ ...movement, accountId: account?.id })),
  );
  await anonymiseLateMovements(scope, [...payoutKinds.keys()]);
  await bookDeposits(
    scope,
    movements.flatMap(({ id, kind, account, amountHaler, bookedOn }) =>
      kind === "deposit" && account ? { movementId: id, account, amountHaler, date: bookedOn } : [],
    ),
  );
  await addWorkItems(
    scope,
    movements.flatMap(({ id, kind, account, amountHaler }) =>
      kind === "unmatched"
        ? buildPaymentWork(scope, { id, amountHaler, clientId: account?.userId ?? null })
        : [],
    ),
  );
  return movements;
}

async function bookStatements(scope: Scope, statements: Statement[]): Promise<StatementReport> {
  let movements: Movement[] = [];
  for (const statement of statements) movements = movements.concat(await bookStatement(scope, statement));

  const periods = await listCoveredPeriods(scope);
  const unpaidPayouts = await listUnpaidPayouts(scope, periods);
  await releasePayouts(scope, cashbackSource, unpaidPayouts, "unpaid");
  // These two cancel retries, so they follow every release.
  await settleLatePayouts(scope, cashbackSource);
  await applyReversals(scope);
  await syncReturnedRefunds(scope);

  const { openingOn, openingHaler } = found(statements[0]);
  const { closingOn, closingHaler } = found(statements.at(-1));
  return {
    openingOn,
    openingHaler,
    closingOn,
    closingHaler,
    knownRowCount: statements.flatMap((statement) => statement.rows).length - movements.length,
    kinds: MOVEMENT_KINDS.map((kind) => ({
      kind,
      ...calculateTotal(movements.filter((movement) => movement.kind === kind)),
    })).filter((total) => total.count > 0),
    unpaid: calculateTotal(unpaidPayouts),
    gaps: listGaps(periods),
  };
}

export async function importStatement(
  call: Call<typeof operationsEndpoints.importStatement>,
): Promise<StatementReport> {
  const { db, today } = call;
  const statements = parseStatements(found(call.files[0]).bytes, getOperatorIban(call));
  if (
    statements.some(({ closingOn, rows }) => closingOn > today || rows.some((row) => row.bookedOn > today))
  ) {
    throw createFileError({
      cs: "Výpis má datum v budoucnosti.",
      en: "The statement is dated in the future.",
    });
  }
  await acquireExclusiveMoneyLock(call);
  // A preview is an import that is rolled back, so the two can never disagree.
  await db.execute(sql`savepoint before_import`);
  const report = await bookStatements(call, statements);
  if (call.body.mode === "preview") await db.execute(sql`rollback to savepoint before_import`);
  return report;
}
