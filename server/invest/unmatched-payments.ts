import { eq, sql } from "drizzle-orm";
import { type BankMovementRow, bankMovements, investmentAccounts } from "@/drizzle/schema/invest";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { acquireExclusiveMoneyLock, addPayouts } from "@/server/payouts";
import { finishWork, holdWork, readWork, type WorkCall } from "@/server/queue";
import { brokenRule, conflict, found } from "@/shared/core/refusal";
import { isAccountOpen, MIN_DEPOSIT_CZK, type operationsEndpoints } from "@/shared/invest";
import { PAYMENT_WORK_KIND, type UnmatchedPayment } from "@/shared/invest/operations";
import { convertToHaler } from "@/shared/payouts";
import { bookDeposits } from "./deposits";

async function loadMovement({ db }: Scope, id: string): Promise<BankMovementRow> {
  return found((await db.select().from(bankMovements).where(eq(bankMovements.id, id)))[0]);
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
  const movement = await loadMovement(call, (await readWork(call, PAYMENT_WORK_KIND)).recordId);
  const { kind, isReversed, bookedOn, amountHaler, variableSymbol, counterpartyIban, counterpartyName } =
    movement;
  return {
    kind,
    isReversed,
    bookedOn,
    amountHaler,
    variableSymbol,
    counterpartyIban,
    counterpartyName,
    reason: getUnmatchedReason(movement),
    suggestedSymbol: await findSuggestedSymbol(call, movement),
  };
}

/** The work item of a resolved or reversed payment is finished, so `holdWork` refuses a second resolution. */
async function lockPayment(call: WorkCall): Promise<BankMovementRow> {
  await acquireExclusiveMoneyLock(call);
  return loadMovement(call, (await holdWork(call, PAYMENT_WORK_KIND)).recordId);
}

async function resolvePayment(scope: Scope, id: string, changes: Partial<BankMovementRow>): Promise<void> {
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

export async function refundPayment(call: WorkCall): Promise<void> {
  const { id, amountHaler, counterpartyIban } = await lockPayment(call);
  if (!counterpartyIban || amountHaler === 0) {
    throw conflict("not_refundable", {
      cs: "Výpis neuvádí účet plátce nebo částku, proto platbu nelze vrátit.",
      en: "The statement gives no payer’s account or no amount, so this cannot be refunded.",
    });
  }
  await resolvePayment(call, id, { kind: "refunded" });
  await addPayouts(call, [{ kind: "refund", sourceId: id, amountHaler, iban: counterpartyIban }]);
}

export async function keepPayment(call: WorkCall): Promise<void> {
  const { id, accountId } = await lockPayment(call);
  if (accountId) {
    throw conflict("client_payment", {
      cs: "Platba nese symbol klienta. Přiřaďte ji, nebo ji vraťte.",
      en: "This payment carries a client’s symbol. Assign it or refund it.",
    });
  }
  await resolvePayment(call, id, { kind: "operator" });
}
