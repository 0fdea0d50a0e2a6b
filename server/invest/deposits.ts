import { and, desc, eq, inArray, isNull, lte, sql } from "drizzle-orm";
import {
  type BankMovementRow,
  bankMovements,
  investInstructions,
  type InvestmentAccountRow,
  investmentAccounts,
  investTransactions,
} from "@/drizzle/schema/invest";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { type Notice, notifyUser, notifyAll } from "@/server/notifications";
import { cancelUnsentPayouts } from "@/server/payouts";
import { finishWork } from "@/server/queue";
import type { Day } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import { isRedemption } from "@/shared/invest/instructions";
import { mapAssetClasses } from "@/shared/invest/models";
import { PAYMENT_WORK_KIND } from "@/shared/invest/operations";
import { addInstructions, appendTransactions } from "./ledger";

interface Deposit {
  movementId: string;
  account: InvestmentAccountRow;
  amountHaler: number;
  date: Day;
}

function createDepositNotices({ movementId, account, amountHaler }: Deposit): Notice[] {
  if (!account.userId) return [];
  return [
    {
      userId: account.userId,
      key: `deposit:${movementId}`,
      topic: "invest",
      title: { cs: "Váš vklad dorazil", en: "Your deposit has arrived" },
      body: {
        cs: `Částku ${formats.cs.haler(amountHaler)} zainvestujeme za nejbližší ceny.`,
        en: `We will invest ${formats.en.haler(amountHaler)} at the next prices.`,
      },
      path: "/invest",
    },
  ];
}

export async function bookDeposits(scope: Scope, deposits: Deposit[]): Promise<void> {
  const openingAccountIds = deposits.flatMap(({ account }) =>
    account.status === "opening" ? account.id : [],
  );
  await scope.db
    .update(investmentAccounts)
    .set({ status: "active" })
    .where(isAnyOf(investmentAccounts.id, openingAccountIds));
  await appendTransactions(
    scope,
    deposits.map(({ account, amountHaler, date }) => ({
      accountId: account.id,
      type: "deposit",
      date,
      cashHaler: amountHaler,
    })),
  );
  await addInstructions(
    scope,
    deposits.map(({ movementId, account, amountHaler }) => ({
      id: movementId,
      accountId: account.id,
      instruction: { kind: "buy", amountHaler, modelId: account.modelId },
    })),
  );
  await notifyAll(scope, deposits.flatMap(createDepositNotices));
}

async function findPendingRedemptionDay({ db }: Scope, accountId: string): Promise<Day | undefined> {
  const rows = await db
    .select()
    .from(investInstructions)
    .where(and(eq(investInstructions.accountId, accountId), isNull(investInstructions.executedOn)))
    .orderBy(investInstructions.position);
  return rows.find((row) => isRedemption(row.instruction))?.instructedOn;
}

/** A deposit that is not invested yet is taken straight out of the cash. */
async function reverseDeposit(
  scope: Scope,
  accountId: string,
  { id, amountHaler }: BankMovementRow,
  date: Day,
): Promise<void> {
  const { db } = scope;
  const { rowCount: cancelledCount } = await db
    .delete(investInstructions)
    .where(and(eq(investInstructions.id, id), isNull(investInstructions.executedOn)));
  if (cancelledCount)
    return appendTransactions(scope, [{ accountId, type: "reversal", date, cashHaler: -amountHaler }]);

  const buys = await db
    .select()
    .from(investTransactions)
    .where(and(eq(investTransactions.accountId, accountId), eq(investTransactions.instructionId, id)));
  const boughtUnits = mapAssetClasses(
    (assetClass) => buys.find((buy) => buy.assetClass === assetClass)?.units ?? "0",
  );
  // Sharing a pending redemption's day makes the reversal trade before that redemption pays the units out.
  const instructedOn = await findPendingRedemptionDay(scope, accountId);
  return addInstructions(scope, [
    { accountId, instructedOn, instruction: { kind: "reverse", amountHaler, boughtUnits } },
  ]);
}

async function notifyOfReversal(
  scope: Scope,
  accountId: string,
  { id, amountHaler }: BankMovementRow,
): Promise<void> {
  const [account] = await scope.db
    .select()
    .from(investmentAccounts)
    .where(eq(investmentAccounts.id, accountId));
  if (!account?.userId) return;
  await notifyUser(scope, {
    userId: account.userId,
    key: `deposit-reversed:${id}`,
    topic: "invest",
    title: { cs: "Banka stornovala váš vklad", en: "The bank has reversed your deposit" },
    body: {
      cs: `Vklad ${formats.cs.haler(amountHaler)} proto z portfolia odečteme. Případnou ztrátu neseme my.`,
      en: `We are taking the deposit of ${formats.en.haler(amountHaler)} out of your portfolio. Any loss on it is ours.`,
    },
    path: "/invest",
  });
}

/** Undoes the latest credit that matches `reversal`, if there is one. */
async function reverseCredit(scope: Scope, reversal: BankMovementRow): Promise<void> {
  const { kind, isReversed, amountHaler, variableSymbol, counterpartyIban, bookedOn, id } = bankMovements;
  const [credit] = await scope.db
    .select()
    .from(bankMovements)
    .where(
      and(
        inArray(kind, ["deposit", "unmatched", "refunded", "operator"]),
        eq(isReversed, false),
        eq(amountHaler, -reversal.amountHaler),
        reversal.variableSymbol ? eq(variableSymbol, reversal.variableSymbol) : isNull(variableSymbol),
        // Either row may lack the account, in which case the comparison is null.
        sql`(${counterpartyIban} = ${reversal.counterpartyIban}) is not false`,
        lte(bookedOn, reversal.bookedOn),
      ),
    )
    .orderBy(desc(bookedOn))
    .limit(1);
  if (!credit) return;

  await scope.db
    .update(bankMovements)
    .set({ isReversed: true })
    .where(inArray(id, [credit.id, reversal.id]));
  if (credit.kind === "unmatched") await finishWork(scope, PAYMENT_WORK_KIND, credit.id);
  if (credit.kind === "deposit" && credit.accountId) {
    await reverseDeposit(scope, credit.accountId, credit, reversal.bookedOn);
    await notifyOfReversal(scope, credit.accountId, credit);
  }
}

/** Covers every reversed credit, since a refund that was already sent can come back and wait again. */
async function cancelReversedRefunds(scope: Scope): Promise<void> {
  const credits = await scope.db
    .select({ id: bankMovements.id })
    .from(bankMovements)
    .where(and(eq(bankMovements.kind, "refunded"), eq(bankMovements.isReversed, true)));
  await cancelUnsentPayouts(
    scope,
    credits.map((credit) => credit.id),
  );
}

/** Also retries earlier reversals, since a credit can be imported after its reversal when a gap is filled. */
export async function applyReversals(scope: Scope): Promise<void> {
  const reversals = await scope.db
    .select()
    .from(bankMovements)
    .where(and(eq(bankMovements.kind, "reversal"), eq(bankMovements.isReversed, false)))
    .orderBy(bankMovements.bookedOn);
  for (const reversal of reversals) await reverseCredit(scope, reversal);
  await cancelReversedRefunds(scope);
}
