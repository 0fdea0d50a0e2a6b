import { and, eq, gt, sql } from "drizzle-orm";
import { createSigner, createVerifier } from "fast-jwt";
import { sessions } from "@/drizzle/schema/accounts";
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

/** A token dies with its session. A change of role ends the user's sessions, so the claim can be trusted. */
export function authenticator({ settings, database }: Services): Authenticate {
  const verify = createVerifier({ key: settings.AUTH_SECRET, algorithms: ["HS256"] });
  const liveSession = database.db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(eq(sessions.id, sql.placeholder("id")), gt(sessions.expiresAt, sql`now()`)))
    .prepare("live_session");

  function readClaims(token: string): Claims {
    try {
      return verify(token) as Claims;
    } catch {
      throw signedOut();
    }
  }

  return async (token) => {
    const { sid, role } = readClaims(token);
    const [session] = await liveSession.execute({ id: sid });
    if (!session) throw signedOut();
    return { id: session.userId, role, sessionId: sid };
  };
}
