import { and, eq, gt, lte, sql } from "drizzle-orm";
import { fundDividends, investmentAccounts, investTransactions } from "@/drizzle/schema/invest";
import type { Scope } from "@/server/core/services";
import { isAccountOpen } from "@/shared/invest";
import { calculateValueHaler } from "@/shared/invest/trading";
import { addInstructions, appendTransactions } from "./ledger";
import { latestPriceDate } from "./valuation";

async function bookDividend(scope: Scope, dividend: typeof fundDividends.$inferSelect): Promise<void> {
  const { assetClass, recordOn, payOn, amountPerUnit } = dividend;
  const { id, status, isClosing } = investmentAccounts;
  const units = sql<string>`sum(${investTransactions.units})`;
  const holders = await scope.db
    .select({ accountId: id, status, isClosing, units })
    .from(investTransactions)
    .innerJoin(investmentAccounts, eq(id, investTransactions.accountId))
    .where(and(eq(investTransactions.assetClass, assetClass), lte(investTransactions.date, recordOn)))
    .groupBy(id)
    .having(gt(units, 0));
  const payments = holders
    .map((holder) => ({ ...holder, amountHaler: calculateValueHaler(holder.units, amountPerUnit) }))
    .filter((payment) => payment.amountHaler > 0);

  await appendTransactions(
    scope,
    payments.map(({ accountId, amountHaler }) => ({
      accountId,
      type: "dividend",
      date: payOn,
      cashHaler: amountHaler,
      assetClass,
    })),
  );
  await addInstructions(
    scope,
    payments.map(({ accountId, amountHaler, ...account }) => ({
      accountId,
      // Closing again pays out a dividend that arrives after the account was closed.
      instruction: isAccountOpen(account) ? { kind: "reinvest", amountHaler, assetClass } : { kind: "close" },
    })),
  );
}

/** A dividend also waits for prices up to its record date, because until then the units on that date can change. */
export async function bookDueDividends(scope: Scope): Promise<void> {
  const dividends = await scope.db
    .update(fundDividends)
    .set({ isBooked: true })
    .where(
      and(
        eq(fundDividends.isBooked, false),
        lte(fundDividends.payOn, scope.today),
        lte(fundDividends.recordOn, latestPriceDate),
      ),
    )
    .returning();
  for (const dividend of dividends) await bookDividend(scope, dividend);
}
