import { and, eq, lt, sql } from "drizzle-orm";
import { investmentAccounts } from "@/drizzle/schema/invest";
import { runInTransaction, type Scope } from "@/server/core/services";
import type { DueWork } from "@/server/core/subject";
import { type Notice, notifyAll } from "@/server/notifications";
import { acquireExclusiveMoneyLock } from "@/server/payouts";
import { addDays, type Day, getMonthStart } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import { MODELS } from "@/shared/invest";
import { getFreeHoldings } from "@/shared/invest/instructions";
import { hasExcessiveDrift } from "@/shared/invest/trading";
import { bookDueDividends } from "./dividends";
import { addInstructions } from "./ledger";
import { heldUnits, loadPrices, pendingInstructions } from "./positions";
import { latestPriceDate } from "./valuation";

/** Allows for a weekend, the transfer and the statement. */
const PAYMENT_GRACE_DAYS = 5;

/** Checks each account once per calendar month. */
async function scheduleRebalances(scope: Scope): Promise<void> {
  const { id, modelId, status, isClosing, driftCheckedOn } = investmentAccounts;
  const firstDayOfMonth = getMonthStart(scope.today);
  const accounts = await scope.db
    .update(investmentAccounts)
    .set({ driftCheckedOn: scope.today })
    .where(and(eq(status, "active"), eq(isClosing, false), lt(driftCheckedOn, firstDayOfMonth)))
    .returning({ id, modelId, units: heldUnits, pending: pendingInstructions });
  if (accounts.length === 0) return;

  const prices = await loadPrices(scope, latestPriceDate);
  const driftedAccounts = accounts.filter((account) => {
    const instructions = account.pending.map((row) => row.instruction);
    if (instructions.some((instruction) => instruction.kind === "rebalance")) return false;
    const holdings = getFreeHoldings({ units: account.units, prices, pendingInstructions: instructions });
    return hasExcessiveDrift(holdings, MODELS[account.modelId].targetWeights);
  });
  await addInstructions(
    scope,
    driftedAccounts.map((account) => ({
      accountId: account.id,
      instruction: { kind: "rebalance", modelId: account.modelId },
    })),
  );
}

function createMissedPaymentNotice({
  userId,
  dueOn,
  amountCzk,
}: {
  userId: string;
  dueOn: Day;
  amountCzk: number;
}): Notice {
  return {
    userId,
    key: `recurring-missed:${dueOn}`,
    topic: "invest",
    title: { cs: "Pravidelný vklad zatím nedorazil", en: "Your recurring deposit has not arrived" },
    body: {
      cs: `Čekali jsme ${formats.cs.money(amountCzk)} k ${formats.cs.shortDay(dueOn)}. Zkontrolujte prosím trvalý příkaz ve své bance.`,
      en: `We expected ${formats.en.money(amountCzk)} on ${formats.en.day(dueOn)}. Please check the standing order at your bank.`,
    },
    path: "/invest/recurring",
  };
}

/** Each pass checks one month per account, so missed days are caught up. */
async function remindOfMissedPayments(scope: Scope): Promise<void> {
  const cutoffDay = addDays(scope.today, -PAYMENT_GRACE_DAYS);
  const checkedDueOn = sql`(recurring_due_on - interval '1 month')::date`;
  const deadline = sql`(${checkedDueOn} + ${PAYMENT_GRACE_DAYS}::integer)`;
  const payments = await scope.db
    .update(investmentAccounts)
    .set({ recurringDueOn: sql`recurring_due_on + interval '1 month'` })
    .where(lt(investmentAccounts.recurringDueOn, cutoffDay))
    .returning({
      userId: sql<string>`user_id`,
      amountCzk: sql<number>`recurring_czk`,
      dueOn: sql<Day>`${checkedDueOn}::text`,
      isPaid: sql<boolean>`exists (
        select from invest_transactions where account_id = investment_accounts.id and type = 'deposit'
          and date > ${deadline} - interval '1 month' and date <= ${deadline})`,
    });
  if (payments.length === 0) return;
  await notifyAll(scope, payments.filter((payment) => !payment.isPaid).map(createMissedPaymentNotice));
  await remindOfMissedPayments(scope);
}

export const runScheduledWork: DueWork = (services) =>
  runInTransaction(services, async (scope) => {
    await acquireExclusiveMoneyLock(scope);
    await bookDueDividends(scope);
    await scheduleRebalances(scope);
    await remindOfMissedPayments(scope);
  });
