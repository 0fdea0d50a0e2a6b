import { hash, randomBytes, randomUUID } from "node:crypto";
import { and, eq, gt, isNull, lt, ne, or } from "drizzle-orm";
import { refreshTokens, sessions, type UserRow, users } from "@/drizzle/schema/accounts";
import type { Caller } from "@/server/core/route";
import { runInTransaction, type Scope, type Services } from "@/server/core/services";
import type { DueWork } from "@/server/core/subject";
import type { SignedIn } from "@/shared/accounts";
import { HOUR_MS } from "@/shared/core/days";
import { signedOut } from "@/shared/core/refusal";
import { signAccessToken } from "./access-tokens";
import { presentUser } from "./users";

const SESSION_MS = { client: 30 * 24 * HOUR_MS, adviser: 12 * HOUR_MS };
/** Longer than the app's timeout, so that a refresh whose reply was lost can be repeated. */
const RETRY_WINDOW_MS = 60_000;
const LONG_AGO = new Date(0);

function digest(refreshToken: string): string {
  return hash("sha256", refreshToken, "base64url");
}

async function issueTokens({ db, services }: Scope, user: UserRow, sessionId: string): Promise<SignedIn> {
  const refreshToken = randomBytes(32).toString("base64url");
  await db.insert(refreshTokens).values({ hash: digest(refreshToken), sessionId });
  const accessToken = signAccessToken(services.settings, { id: user.id, role: user.role, sessionId });
  return { accessToken, refreshToken, user: presentUser(user) };
}

export async function startSession(scope: Scope, user: UserRow): Promise<SignedIn> {
  const id = randomUUID();
  await scope.db
    .insert(sessions)
    .values({ id, userId: user.id, expiresAt: new Date(Date.now() + SESSION_MS[user.role]) });
  return issueTokens(scope, user, id);
}

export async function endSession({ db }: Scope, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endAllSessions({ db }: Scope, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function endOtherSessions({ db }: Scope, { id, sessionId }: Caller): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, id), ne(sessions.id, sessionId)));
}

async function rotate(scope: Scope, tokenHash: string): Promise<SignedIn | undefined> {
  const { db } = scope;
  const isPresented = eq(refreshTokens.hash, tokenHash);
  const [held] = await db
    .select({ sessionId: sessions.id, user: users })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isPresented, gt(sessions.expiresAt, new Date())))
    .for("update", { of: sessions });
  if (!held) return undefined;

  // Read after the lock, since a parallel refresh may just have used the token.
  const [token] = await db.select().from(refreshTokens).where(isPresented);
  const usedAt = token?.usedAt ?? new Date();
  if (Date.now() - usedAt.getTime() > RETRY_WINDOW_MS) return void (await endSession(scope, held.sessionId));

  await db.update(refreshTokens).set({ usedAt }).where(isPresented);
  const stillGood = or(isNull(refreshTokens.usedAt), gt(refreshTokens.usedAt, LONG_AGO));
  await db
    .update(refreshTokens)
    .set({ usedAt: LONG_AGO })
    .where(and(eq(refreshTokens.sessionId, held.sessionId), ne(refreshTokens.hash, tokenHash), stillGood));
  return issueTokens(scope, held.user, held.sessionId);
}

/** A token that is used again was probably stolen, so its session ends. That has to commit before we refuse. */
export async function refreshSession(services: Services, refreshToken: string): Promise<SignedIn> {
  const signedIn = await runInTransaction(services, (scope) => rotate(scope, digest(refreshToken)));
  if (!signedIn) throw signedOut();
  return signedIn;
}

export const forgetOldSessions: DueWork = async ({ database }) => {
  await database.db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
};
