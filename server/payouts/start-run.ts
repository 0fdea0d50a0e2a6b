import { randomUUID } from "node:crypto";
import { and, eq, isNull, lte, or, sql } from "drizzle-orm";
import { payoutAccounts, payoutRuns, payouts } from "@/drizzle/schema/payouts";
import { insertRows, isAnyOf } from "@/server/core/bulk";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { maskAccountNumber } from "@/shared/core/bank-account";
import { PAGE_SIZE } from "@/shared/core/endpoint";
import { sum } from "@/shared/core/money";
import { conflict, found } from "@/shared/core/refusal";
import {
  calculateTotal,
  convertToHaler,
  type payoutEndpoints,
  type PayoutKind,
  type RunOptions,
} from "@/shared/payouts";
import {
  MAX_ITEMS_PER_FILE,
  PAYOUT_KINDS,
  type PayoutRun,
  type RunPreview,
} from "@/shared/payouts/payout-run";
import type { CashbackClaim, CashbackSource } from "./cashback-source";
import { acquireExclusiveMoneyLock } from "./money-lock";
import { findOpenRun } from "./open-run";
import { getOperatorIban } from "./operator-account";

/** Either a waiting payout, with `symbol`, or a cashback balance, with `claim`. */
interface RunItem {
  kind: PayoutKind;
  userId: string | null;
  iban: string | null;
  amountHaler: number;
  recentHaler: number;
  symbol?: number;
  claim?: CashbackClaim;
}

async function listWaitingItems(
  scope: Scope,
  cashback: CashbackSource,
  options: RunOptions,
): Promise<RunItem[]> {
  const waitingPayouts = await scope.db.select().from(payouts).where(eq(payouts.status, "waiting"));
  const claims = await cashback.listClaims(scope, options);
  return [
    ...waitingPayouts.map((payout) => ({ ...payout, recentHaler: 0 })),
    ...claims.map((claim) => ({
      kind: "cashback" as const,
      userId: claim.userId,
      iban: null,
      amountHaler: convertToHaler(claim.amountCzk),
      recentHaler: convertToHaler(claim.recentCzk),
      claim,
    })),
  ];
}

/** An item is blocked while its user has no payout account or a held one. */
async function collectItems(
  scope: Scope,
  cashback: CashbackSource,
  options: RunOptions,
): Promise<{ payable: (RunItem & { iban: string })[]; blocked: RunItem[] }> {
  const waitingItems = await listWaitingItems(scope, cashback, options);
  const accounts = await scope.db
    .select()
    .from(payoutAccounts)
    .where(
      and(
        isAnyOf(
          payoutAccounts.userId,
          waitingItems.flatMap((item) => item.userId ?? []),
        ),
        or(isNull(payoutAccounts.heldUntil), lte(payoutAccounts.heldUntil, scope.now)),
      ),
    );
  const ibansByUser = new Map<string | null, string>(accounts.map(({ userId, iban }) => [userId, iban]));
  const items = waitingItems.map((item) => ({
    ...item,
    iban: item.iban ?? ibansByUser.get(item.userId) ?? null,
  }));
  return {
    payable: items.flatMap(({ iban, ...item }) => (iban ? { ...item, iban } : [])),
    blocked: items.filter((item) => !item.iban),
  };
}

export async function previewRun(
  scope: Scope,
  cashback: CashbackSource,
  options: RunOptions,
): Promise<RunPreview> {
  const { payable, blocked } = await collectItems(scope, cashback, options);
  return {
    total: calculateTotal(payable),
    kinds: PAYOUT_KINDS.map((kind) => ({
      kind,
      ...calculateTotal(payable.filter((item) => item.kind === kind)),
    })),
    blocked: calculateTotal(blocked),
    recentHaler: sum(payable.map((item) => item.recentHaler)),
    items: payable
      .toSorted((left, right) => right.recentHaler - left.recentHaler || right.amountHaler - left.amountHaler)
      .slice(0, PAGE_SIZE)
      .map(({ kind, iban, amountHaler, recentHaler }) => ({
        kind,
        maskedNumber: maskAccountNumber(iban),
        amountHaler,
        recentHaler,
      })),
  };
}

export async function startRun(
  call: Call<typeof payoutEndpoints.startRun>,
  cashback: CashbackSource,
): Promise<PayoutRun> {
  const { db, user, today } = call;
  // Throws if no file could be written for the run.
  getOperatorIban(call);
  await acquireExclusiveMoneyLock(call);
  if (await findOpenRun(call)) {
    throw conflict("run_open", {
      cs: "Jedna výplatní dávka už je rozpracovaná. Nejdříve ji dokončete.",
      en: "A payout run is already under way. Finish it first.",
    });
  }
  const { payable } = await collectItems(call, cashback, call.body);
  if (payable.length === 0) {
    throw conflict("nothing_to_pay", { cs: "Teď není co vyplatit.", en: "There is nothing to pay now." });
  }

  const runId = randomUUID();
  await db.insert(payoutRuns).values({ id: runId, adviserId: user.id, createdOn: today });
  const cashbackPayouts = payable
    .filter((item) => item.claim)
    .map(({ kind, userId, amountHaler }) => ({ kind, userId, amountHaler, runId }));
  await insertRows(db, payouts, cashbackPayouts);
  await db.execute(sql`
    update payouts
    set status = 'ordered',
      run_id = ${runId},
      file_number = numbered.item_index / ${MAX_ITEMS_PER_FILE} + 1,
      iban = coalesce(iban, (select iban from payout_accounts where user_id = payouts.user_id))
    from (
      select symbol, row_number() over (order by symbol) - 1 as item_index from payouts
      where run_id = ${runId} or ${isAnyOf(
        payouts.symbol,
        payable.flatMap((item) => item.symbol ?? []),
      )}
    ) as numbered
    where payouts.symbol = numbered.symbol`);
  await cashback.linkClaims(
    call,
    runId,
    payable.flatMap((item) => item.claim ?? []),
  );
  return found(await findOpenRun(call));
}
