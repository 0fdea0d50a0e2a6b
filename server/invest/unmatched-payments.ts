import { and, eq, sql } from "drizzle-orm";
import { type BankMovementRow, bankMovements, investmentAccounts } from "@/drizzle/schema/invest";
import { payoutAccounts, payouts } from "@/drizzle/schema/payouts";
import type { WorkRow } from "@/drizzle/schema/queue";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { acquireExclusiveMoneyLock, addPayouts } from "@/server/payouts";
import { finishWork, holdWork, insertNote, type NewWork, readWork, type WorkCall } from "@/server/queue";
import { maskAccountNumber } from "@/shared/core/bank-account";
import { formats } from "@/shared/core/format";
import { brokenRule, conflict, found } from "@/shared/core/refusal";
import { nextWorkingDay } from "@/shared/core/working-days";
import { isAccountOpen, MIN_DEPOSIT_CZK, type operationsEndpoints } from "@/shared/invest";
import { PAYMENT_WORK_KIND, type UnmatchedPayment } from "@/shared/invest/operations";
import { convertToHaler } from "@/shared/payouts";
import { bookDeposits } from "./deposits";

type Payment = BankMovementRow & Pick<UnmatchedPayment, "isRefundReturned" | "canKeep">;

export function buildPaymentWork(
  { today }: Scope,
  { id, amountHaler, clientId }: { id: string; amountHaler: number; clientId: string | null },
): NewWork {
  const title = {
    cs: `Nespárovaná platba ${formats.cs.haler(amountHaler)}`,
    en: `Unmatched payment of ${formats.en.haler(amountHaler)}`,
  };
  return { kind: PAYMENT_WORK_KIND, recordId: id, clientId, title, dueOn: nextWorkingDay(today) };
}

async function loadPayment({ db }: Scope, { recordId, clientId }: WorkRow): Promise<Payment> {
  const movement = found((await db.select().from(bankMovements).where(eq(bankMovements.id, recordId)))[0]);
  const isReturnedRefund = and(eq(payouts.sourceId, recordId), eq(payouts.status, "returned"));
  const isRefundReturned = (await db.$count(payouts, isReturnedRefund)) > 0;
  // After a returned refund to a deleted client, nobody is left to ask for another account.
  const canKeep = !movement.accountId || (isRefundReturned && !clientId);
  return { ...movement, canKeep, isRefundReturned };
}

function getUnmatchedReason({ accountId, amountHaler }: BankMovementRow): UnmatchedPayment["reason"] {
  if (!accountId) return "unknownSymbol";
  return amountHaler < convertToHaler(MIN_DEPOSIT_CZK) ? "belowMinimum" : "closedAccount";
}

/** The account of the payment's own symbol, or else the only one that its bank account has deposited to. */
async function findSuggestedSymbol(
  { db }: Scope,
  { accountId, counterpartyIban }: BankMovementRow,
): Promise<string | null> {
  const isCandidate = accountId
    ? eq(investmentAccounts.id, accountId)
    : sql`id in (select account_id from bank_movements where kind = 'deposit' and counterparty_iban = ${counterpartyIban})`;
  const [account, otherAccount] = (await db.select().from(investmentAccounts).where(isCandidate)).filter(
    isAccountOpen,
  );
  return account && !otherAccount ? account.variableSymbol : null;
}

export async function getPayment(call: WorkCall): Promise<UnmatchedPayment> {
  const payment = await loadPayment(call, await readWork(call, PAYMENT_WORK_KIND));
  const { kind, isReversed, bookedOn, amountHaler, variableSymbol, counterpartyIban, counterpartyName } =
    payment;
  return {
    kind,
    isReversed,
    bookedOn,
    amountHaler,
    variableSymbol,
    counterpartyIban,
    counterpartyName,
    reason: getUnmatchedReason(payment),
    isRefundReturned: payment.isRefundReturned,
    canKeep: payment.canKeep,
    suggestedSymbol: await findSuggestedSymbol(call, payment),
  };
}

/** The work item of a resolved or reversed payment is finished, so `holdWork` refuses a second resolution. */
async function lockPayment(call: WorkCall): Promise<Payment> {
  await acquireExclusiveMoneyLock(call);
  return loadPayment(call, await holdWork(call, PAYMENT_WORK_KIND));
}

export async function resolvePayment(
  scope: Scope,
  id: string,
  changes: Partial<BankMovementRow>,
): Promise<void> {
  await scope.db.update(bankMovements).set(changes).where(eq(bankMovements.id, id));
  await finishWork(scope, PAYMENT_WORK_KIND, id);
}

export async function assignPayment(call: Call<typeof operationsEndpoints.assignPayment>): Promise<void> {
  const { id, amountHaler } = await lockPayment(call);
  const [account] = await call.db
    .select()
    .from(investmentAccounts)
    .where(eq(investmentAccounts.variableSymbol, call.body.variableSymbol));
  if (!account || !isAccountOpen(account)) {
    const wording = {
      cs: "Tento variabilní symbol nepatří k žádnému otevřenému účtu.",
      en: "No open account has this variable symbol.",
    };
    throw brokenRule("unknown_symbol", wording, "variableSymbol");
  }
  if (account.userId === call.user.id) {
    const wording = {
      cs: "Na váš vlastní účet musí platbu přiřadit jiný poradce.",
      en: "Another adviser has to assign a payment to your own account.",
    };
    throw brokenRule("own_account", wording, "variableSymbol");
  }
  await resolvePayment(call, id, { kind: "deposit", accountId: account.id });
  await bookDeposits(call, [{ movementId: id, account, amountHaler, date: call.today }]);
}

async function addRefund(scope: Scope, { id, amountHaler }: Payment, iban: string): Promise<void> {
  await resolvePayment(scope, id, { kind: "refunded" });
  await addPayouts(scope, [{ kind: "refund", sourceId: id, amountHaler, iban }]);
}

export async function refundPayment(call: WorkCall): Promise<void> {
  const payment = await lockPayment(call);
  const { amountHaler, counterpartyIban } = payment;
  if (!counterpartyIban || amountHaler === 0) {
    throw conflict("not_refundable", {
      cs: "Výpis neuvádí účet plátce nebo částku, proto platbu nelze vrátit.",
      en: "The statement gives no payer’s account or no amount, so this cannot be refunded.",
    });
  }
  await addRefund(call, payment, counterpartyIban);
}

/** An adviser chooses the account only after a refund came back, and must log how they verified it. */
export async function redirectRefund(call: Call<typeof operationsEndpoints.redirectRefund>): Promise<void> {
  const { iban, note } = call.body;
  const payment = await lockPayment(call);
  if (!payment.isRefundReturned) {
    throw conflict("refund_not_returned", {
      cs: "Platbu nejdříve vraťte na účet, ze kterého přišla.",
      en: "Refund the payment to the account that it came from first.",
    });
  }
  const isOwnAccount = and(eq(payoutAccounts.userId, call.user.id), eq(payoutAccounts.iban, iban));
  if (await call.db.$count(payoutAccounts, isOwnAccount)) {
    const wording = {
      cs: "Na váš vlastní účet musí platbu vrátit jiný poradce.",
      en: "Another adviser has to refund a payment to your own account.",
    };
    throw brokenRule("own_account", wording, "iban");
  }
  await insertNote(call, { text: `${maskAccountNumber(iban)}: ${note}` });
  await addRefund(call, payment, iban);
}

export async function keepPayment(call: WorkCall): Promise<void> {
  const { id, canKeep } = await lockPayment(call);
  if (!canKeep) {
    throw conflict("client_payment", {
      cs: "Platba nese symbol klienta. Přiřaďte ji, nebo ji vraťte.",
      en: "This payment carries a client’s symbol. Assign it or refund it.",
    });
  }
  await resolvePayment(call, id, { kind: "operator" });
}
