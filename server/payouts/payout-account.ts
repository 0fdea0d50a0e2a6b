import { randomUUID } from "node:crypto";
import { and, eq, isNull } from "drizzle-orm";
import { payoutAccounts, payouts } from "@/drizzle/schema/payouts";
import { loadUser, lockUser, reauthenticateUser } from "@/server/accounts";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { notifyUser } from "@/server/notifications";
import { formats } from "@/shared/core/format";
import type { Wording } from "@/shared/core/language";
import type { PayoutAccount, payoutEndpoints } from "@/shared/payouts";
import {
  assertCanSetPayoutAccount,
  presentPayoutAccount,
  replacePayoutAccount,
  type StoredPayoutAccount,
} from "@/shared/payouts/payout-account";
import type { CashbackSource } from "./cashback-source";
import { acquireSharedMoneyLock } from "./money-lock";
import { releasePayouts } from "./payout-status";

async function findStoredAccount({ db }: Scope, userId: string): Promise<StoredPayoutAccount | undefined> {
  const [account] = await db.select().from(payoutAccounts).where(eq(payoutAccounts.userId, userId));
  return account;
}

export async function findPayoutAccount(scope: Scope, userId: string): Promise<PayoutAccount | null> {
  const account = await findStoredAccount(scope, userId);
  return account ? presentPayoutAccount(account, scope.now) : null;
}

function describeAccountChange({ maskedNumber, heldUntil }: PayoutAccount): Wording {
  const holdText = heldUntil && {
    cs: ` Pro vaši bezpečnost nic neodešleme dříve než ${formats.cs.instant(heldUntil)}.`,
    en: ` For your safety we send nothing before ${formats.en.instant(heldUntil)}.`,
  };
  return {
    cs: `Peníze vám budeme posílat na účet ${maskedNumber}.${holdText ? holdText.cs : ""} Pokud jste to nebyli vy, ihned si změňte heslo a ozvěte se nám.`,
    en: `We will send your money to account ${maskedNumber}.${holdText ? holdText.en : ""} If this was not you, change your password at once and contact us.`,
  };
}

/** The open run holds a copy of the old account number, so the user's items leave it unless they are downloaded. */
async function removeFromOpenRun(scope: Scope, cashback: CashbackSource, userId: string): Promise<void> {
  const rows = await scope.db
    .select()
    .from(payouts)
    .where(and(eq(payouts.userId, userId), eq(payouts.status, "ordered"), isNull(payouts.dueOn)));
  await releasePayouts(scope, cashback, rows, "cancelled");
}

export async function setPayoutAccount(
  call: Call<typeof payoutEndpoints.setAccount>,
  cashback: CashbackSource,
): Promise<PayoutAccount> {
  const { db, user, body, now } = call;
  await acquireSharedMoneyLock(call);
  assertCanSetPayoutAccount(await loadUser(call, user.id));
  await reauthenticateUser(call, user.id, body);
  await lockUser(call, user.id);

  const stored = replacePayoutAccount(await findStoredAccount(call, user.id), body.iban, now);
  await db
    .insert(payoutAccounts)
    .values({ ...stored, userId: user.id })
    .onConflictDoUpdate({ target: payoutAccounts.userId, set: stored });

  const account = presentPayoutAccount(stored, now);
  if (account.heldUntil) await removeFromOpenRun(call, cashback, user.id);
  await notifyUser(
    call,
    {
      userId: user.id,
      key: `payout-account:${randomUUID()}`,
      topic: "payout",
      title: { cs: "Účet pro výplaty je nastavený", en: "Your payout account is set" },
      body: describeAccountChange(account),
      path: "/profile/payout-account",
    },
    { mail: true },
  );
  return account;
}
