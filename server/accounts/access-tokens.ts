import { and, gt, sql } from "drizzle-orm";
import { createSigner, createVerifier } from "fast-jwt";
import { sessions } from "@/drizzle/schema/accounts";
import { batchLookups, isInBatch } from "@/server/core/batch";
import type { Authenticate, Caller } from "@/server/core/route";
import type { Services } from "@/server/core/services";
import type { Settings } from "@/server/core/settings";
import type { Role } from "@/shared/core/endpoint";
import { signedOut } from "@/shared/core/refusal";

const LIFETIME_MS = 15 * 60_000;

interface Claims {
  sub: string;
  sid: string;
  role: Role;
}

export function signAccessToken(settings: Settings, { id, sessionId, role }: Caller): string {
  const claims: Claims = { sub: id, sid: sessionId, role };
  return createSigner({ key: settings.AUTH_SECRET, algorithm: "HS256", expiresIn: LIFETIME_MS })(claims);
}

/** A token is valid only while its session exists. A role change deletes the sessions, so `role` is current. */
export function createAuthenticator({ settings, database }: Services): Authenticate {
  const verifyToken = createVerifier({ key: settings.AUTH_SECRET, algorithms: ["HS256"] });
  const activeSessionsQuery = database.db
    .select({ id: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(and(isInBatch(sessions.id), gt(sessions.expiresAt, sql`now()`)))
    .prepare("active_sessions");
  // Concurrent requests share one query, because its round trip is a large part of a read's CPU time.
  const findSessionUserId = batchLookups(async (ids: string[]) => {
    const rows = await activeSessionsQuery.execute({ ids });
    return new Map(rows.map(({ id, userId }) => [id, userId]));
  });

  function readClaims(token: string): Claims {
    try {
      return verifyToken(token) as Claims;
    } catch {
      throw signedOut();
    }
  }

  return async (token) => {
    const { sid, role } = readClaims(token);
    const userId = await findSessionUserId(sid);
    if (!userId) throw signedOut();
    return { id: userId, role, sessionId: sid };
  };
}
