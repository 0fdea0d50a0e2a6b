import * as z from "zod";
import type { User } from "@/shared/accounts";
import { HOUR_MS } from "@/shared/core/days";
import { instant } from "@/shared/core/fields";
import { conflict } from "@/shared/core/refusal";
import { maskAccountNumber } from "@/shared/core/bank-account";

export const PAYOUT_HOLD_HOURS = 48;

export const payoutAccountSchema = z.object({
  maskedNumber: z.string(),
  /** Null unless payouts are held now. */
  heldUntil: instant.nullable(),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export interface StoredPayoutAccount {
  iban: string;
  heldUntil: Date | null;
}

export function assertCanSetPayoutAccount({ emailConfirmed }: User): void {
  if (emailConfirmed) return;
  throw conflict("email_unconfirmed", {
    cs: "Než zadáte účet, potvrďte prosím svůj e-mail.",
    en: "Please confirm your e-mail before you add an account.",
  });
}

/** Replacing an account starts a hold, so that the owner has time to react to a hijacked session. */
export function replacePayoutAccount(
  previous: StoredPayoutAccount | undefined,
  iban: string,
  now: Date,
): StoredPayoutAccount {
  if (!previous) return { iban, heldUntil: null };
  if (previous.iban === iban) return previous;
  return { iban, heldUntil: new Date(now.getTime() + PAYOUT_HOLD_HOURS * HOUR_MS) };
}

export function presentPayoutAccount({ iban, heldUntil }: StoredPayoutAccount, now: Date): PayoutAccount {
  return {
    maskedNumber: maskAccountNumber(iban),
    heldUntil: heldUntil && heldUntil > now ? heldUntil.toISOString() : null,
  };
}
