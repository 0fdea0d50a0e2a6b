import { createHmac, randomInt } from "node:crypto";
import { and, eq, gt, lt } from "drizzle-orm";
import { emailCodes } from "@/drizzle/schema/accounts";
import { queueMail } from "@/server/core/mail";
import { countAttempt, type Limit } from "@/server/core/rate-limit";
import type { Scope } from "@/server/core/services";
import type { DueWork } from "@/server/core/subject";
import { type CodePurpose, wrongCode } from "@/shared/accounts/credentials";
import type { Language, Wording } from "@/shared/core/language";

const LIFETIME_MS = 10 * 60_000;
const REQUESTS: Limit = { name: "code-requests", attempts: 6, minutes: 30 };
const FAILURES: Limit = { name: "code-failures", attempts: 6, minutes: 60 };

const SUBJECTS: Record<CodePurpose, Wording> = {
  signIn: { cs: "Kód pro přihlášení do Opory", en: "Your Opora sign-in code" },
  newPassword: { cs: "Kód pro nové heslo do Opory", en: "Your code for a new Opora password" },
  confirmEmail: { cs: "Potvrďte svůj e-mail v Opoře", en: "Confirm your e-mail for Opora" },
  reauthenticate: { cs: "Kód pro ověření, že jste to vy", en: "Your code to confirm that it is you" },
};

function letterText(code: string): Wording {
  return {
    cs: `Dobrý den,\n\nváš kód je ${code}. Platí deset minut a jen jednou.\n\nNikomu ho nesdělujte, ani našim poradcům. Pokud jste o něj nežádali, nemusíte dělat nic.\n\nOpora`,
    en: `Hello,\n\nYour code is ${code}. It works once, for ten minutes.\n\nTell it to nobody, not even our advisers. If you did not ask for it, you need do nothing.\n\nOpora`,
  };
}

function keyedHash({ services }: Scope, email: string, purpose: CodePurpose, code: string): string {
  return createHmac("sha256", services.settings.AUTH_SECRET)
    .update(`${purpose} ${email} ${code}`)
    .digest("base64url");
}

/** A new code replaces the last one of its purpose. */
export async function sendCode(
  scope: Scope,
  email: string,
  purpose: CodePurpose,
  language: Language,
): Promise<void> {
  await countAttempt(scope.services, REQUESTS, email);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = {
    hash: keyedHash(scope, email, purpose, code),
    expiresAt: new Date(Date.now() + LIFETIME_MS),
  };
  await scope.db
    .insert(emailCodes)
    .values({ email, purpose, ...fresh })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose], set: fresh });
  const mail = { to: email, subject: SUBJECTS[purpose][language], text: letterText(code)[language] };
  await queueMail(scope, mail, { dropAt: fresh.expiresAt });
}

/**
 * Uses a code up and then acts. If the act is refused, the attempt counts as a failure, and the rollback
 * leaves the code good for another try.
 */
export async function withCode<Result>(
  scope: Scope,
  { email, purpose, code }: { email: string; purpose: CodePurpose; code: string },
  act: () => Promise<Result>,
): Promise<Result> {
  const takeAttemptBack = await countAttempt(scope.services, FAILURES, email);
  const { rowCount } = await scope.db
    .delete(emailCodes)
    .where(
      and(
        eq(emailCodes.email, email),
        eq(emailCodes.hash, keyedHash(scope, email, purpose, code)),
        gt(emailCodes.expiresAt, new Date()),
      ),
    );
  if (!rowCount) throw wrongCode();
  const result = await act();
  await takeAttemptBack();
  return result;
}

export const forgetOldCodes: DueWork = async ({ database }) => {
  await database.db.delete(emailCodes).where(lt(emailCodes.expiresAt, new Date()));
};
