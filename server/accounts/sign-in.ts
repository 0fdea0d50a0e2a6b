import { type UserRow, users } from "@/drizzle/schema/accounts";
import { countAttempt } from "@/server/core/rate-limit";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { accountEndpoints, SignedIn } from "@/shared/accounts";
import { emailTaken, wrongLogin } from "@/shared/accounts/credentials";
import type { Day } from "@/shared/core/days";
import { brokenRule } from "@/shared/core/refusal";
import { withCode } from "./codes";
import { hashNewPassword, PASSWORD_FAILURES, passwordMatches } from "./passwords";
import { endAllSessions, startSession } from "./sessions";
import { findByEmail, saveUser } from "./users";

type Endpoints = typeof accountEndpoints;

async function createUser(
  { db, now }: Scope,
  values: Omit<typeof users.$inferInsert, "createdAt">,
): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ ...values, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!user) throw emailTaken();
  return user;
}

export async function signUp(call: Call<Endpoints["signUp"]>): Promise<SignedIn> {
  const { email, fullName, password } = call.body;
  const passwordHash = await hashNewPassword(password);
  return startSession(
    call,
    await createUser(call, { email, fullName, passwordHash, language: call.language }),
  );
}

export async function signInByPassword(call: Call<Endpoints["login"]>): Promise<SignedIn> {
  const takeAttemptBack = await countAttempt(call.services, PASSWORD_FAILURES, call.body.email);
  const user = await findByEmail(call, call.body.email);
  if (!(await passwordMatches(user?.passwordHash, call.body.password)) || !user) throw wrongLogin();
  await takeAttemptBack();
  return startSession(call, user);
}

/** An unconfirmed address may be a typo, and then its true holder must not get into a stranger's account. */
function requireBirthDate(user: UserRow, given: Day | null): void {
  if (!user.birthDate || user.birthDate === given) return;
  const wording = given
    ? {
        cs: "Datum narození nesouhlasí s údajem v účtu.",
        en: "The date of birth does not match the account.",
      }
    : {
        cs: "Tento e-mail ještě není potvrzený. Zadejte i své datum narození.",
        en: "This e-mail is not confirmed yet. Enter your date of birth too.",
      };
  throw brokenRule("birth_date_needed", wording, "birthDate");
}

/** The account of someone who has just shown that the address is theirs. */
async function claimAccount(call: Call<Endpoints["verifyCode"]>): Promise<UserRow> {
  const { email, birthDate } = call.body;
  const user = await findByEmail(call, email);
  if (!user)
    return createUser(call, { email, fullName: "", emailConfirmedAt: call.now, language: call.language });
  if (user.emailConfirmedAt) return user;
  requireBirthDate(user, birthDate);
  // Whoever set the password never showed that the address was theirs.
  await endAllSessions(call, user.id);
  return saveUser(call, user.id, { emailConfirmedAt: call.now, passwordHash: null });
}

export function signInByCode(call: Call<Endpoints["verifyCode"]>): Promise<SignedIn> {
  return withCode(call, { ...call.body, purpose: "signIn" }, async () =>
    startSession(call, await claimAccount(call)),
  );
}

export async function resetPassword(call: Call<Endpoints["resetPassword"]>): Promise<SignedIn> {
  const passwordHash = await hashNewPassword(call.body.password);
  return withCode(call, { ...call.body, purpose: "newPassword" }, async () => {
    const { id } = await claimAccount(call);
    await endAllSessions(call, id);
    return startSession(call, await saveUser(call, id, { passwordHash }));
  });
}
